package portal_test

import (
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/portal"
)

const (
	indexContent = "<!doctype html><title>Sealsheet</title>"
	publicURL    = "https://forms.example.com"
)

func requestPath(t *testing.T, path, sentryDSN string) *httptest.ResponseRecorder {
	t.Helper()
	parentDirectory := t.TempDir()
	directory := filepath.Join(parentDirectory, "portal")
	require.NoError(t, os.MkdirAll(filepath.Join(directory, "assets"), 0o700))
	require.NoError(t, os.WriteFile(filepath.Join(parentDirectory, "private.txt"), []byte("private"), 0o600))
	require.NoError(t, os.WriteFile(filepath.Join(directory, "index.html"), []byte(indexContent), 0o600))
	require.NoError(t, os.WriteFile(filepath.Join(directory, "assets", "app-1a2b.js"), []byte(strings.Repeat("run();", 1000)), 0o600))
	handler, err := portal.NewHandler(directory, publicURL, sentryDSN)
	require.NoError(t, err)

	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, path, nil)
	request.Header.Set("Accept-Encoding", "gzip")
	response := httptest.NewRecorder()
	handler.ServeHTTP(response, request)
	return response
}

func TestApplicationRouteGetsUncachedIndex(t *testing.T) {
	t.Parallel()
	for _, path := range []string{"/portal/", "/portal/forms/42", "/portal/invitation?code=A"} {
		response := requestPath(t, path, "")

		assert.Equal(t, indexContent, response.Body.String(), path)
		assert.Equal(t, "no-store", response.Header().Get("Cache-Control"), path)
	}
}

func TestAssetIsCompressedAndImmutable(t *testing.T) {
	t.Parallel()
	response := requestPath(t, "/portal/assets/app-1a2b.js", "")

	assert.Equal(t, "gzip", response.Header().Get("Content-Encoding"))
	assert.Contains(t, response.Header().Get("Cache-Control"), "immutable")
}

func TestMissingAssetIsNotFound(t *testing.T) {
	t.Parallel()
	assert.Equal(t, http.StatusNotFound, requestPath(t, "/portal/assets/app-old.js", "").Code)
}

func TestFileOutsideDirectoryIsNotServed(t *testing.T) {
	t.Parallel()
	assert.NotContains(t, requestPath(t, "/portal/%2e%2e/private.txt", "").Body.String(), "private")
}

func TestPolicyAdmitsOnlySentryAsThirdParty(t *testing.T) {
	t.Parallel()
	policy := requestPath(t, "/portal/", "https://publickey@sentry.example.com/7").Header().Get("Content-Security-Policy")

	assert.Contains(t, policy, "default-src 'none';")
	assert.Contains(t, policy, "script-src 'self';")
	assert.Contains(t, policy, "connect-src 'self' wss://forms.example.com https://sentry.example.com;")
}

func TestDirectoryWithoutIndexIsRefused(t *testing.T) {
	t.Parallel()
	_, err := portal.NewHandler(t.TempDir(), publicURL, "")

	assert.ErrorContains(t, err, "PORTAL_DIRECTORY")
}
