package httpapi

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const testIdleTimeout = time.Second

// sendBody returns the status of a handler that reads the body and then works for workDuration.
func sendBody(t *testing.T, workDuration time.Duration, writeBody func(body io.WriteCloser)) int {
	t.Helper()
	server := httptest.NewServer(extendDeadlines(testIdleTimeout)(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if _, err := io.Copy(io.Discard, r.Body); err != nil {
			WriteError(w, r, err)
			return
		}
		select {
		case <-time.After(workDuration):
		case <-r.Context().Done():
			WriteError(w, r, r.Context().Err())
		}
	})))
	defer server.Close()
	reader, writer := io.Pipe()
	defer writer.Close()
	go writeBody(writer)
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPut, server.URL, reader)
	require.NoError(t, err)
	response, err := server.Client().Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}

func TestSlowUploadOutlastsIdleTimeout(t *testing.T) {
	t.Parallel()
	actual := sendBody(t, 0, func(body io.WriteCloser) {
		defer body.Close()
		for range 40 {
			_, _ = io.WriteString(body, "bytes")
			time.Sleep(testIdleTimeout / 20)
		}
	})

	assert.Equal(t, http.StatusOK, actual)
}

func TestStalledUploadTimesOut(t *testing.T) {
	t.Parallel()
	actual := sendBody(t, 0, func(body io.WriteCloser) { _, _ = io.WriteString(body, "bytes") })

	assert.Equal(t, http.StatusRequestTimeout, actual)
}

func TestHandlerOutlastsIdleTimeout(t *testing.T) {
	t.Parallel()
	actual := sendBody(t, 2*testIdleTimeout, func(body io.WriteCloser) {
		_, _ = io.WriteString(body, "bytes")
		_ = body.Close()
	})

	assert.Equal(t, http.StatusOK, actual)
}
