// Package portal serves the built web portal as a single-page application.
package portal

import (
	"fmt"
	"io/fs"
	"net/http"
	"net/url"
	"os"
	"path"
	"strings"

	"github.com/klauspost/compress/gzhttp"
)

// BasePath is the URL path under which the portal is served.
const BasePath = "/portal/"

const (
	indexFile = "index.html"
	// assetDirectory holds the files whose names contain a hash of their content.
	assetDirectory = "assets/"
)

// Pages that accept a single-use code.
const (
	InvitationPage    = "invitation"
	ResetPasswordPage = "reset-password"
	SignUpPage        = "sign-up"
)

// BuildCodeLink returns the absolute URL of a portal page with its code.
func BuildCodeLink(publicURL, page, code string) string {
	return strings.TrimSuffix(publicURL, "/") + BasePath + page + "?" + url.Values{"code": {code}}.Encode()
}

// NewHandler serves the files in directory. A path that is no file gets index.html, unless it is
// an asset. The content security policy admits one third party: the host of sentryDSN, if set.
func NewHandler(directory, publicURL, sentryDSN string) (http.Handler, error) {
	files := os.DirFS(directory)
	if !isRegularFile(files, indexFile) {
		return nil, fmt.Errorf("PORTAL_DIRECTORY %q has no %s", directory, indexFile)
	}
	policy, err := buildContentSecurityPolicy(publicURL, sentryDSN)
	if err != nil {
		return nil, err
	}
	return gzhttp.GzipHandler(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Content-Security-Policy", policy)
		w.Header().Set("Cross-Origin-Opener-Policy", "same-origin")
		serveFile(w, r, files)
	})), nil
}

func serveFile(w http.ResponseWriter, r *http.Request, files fs.FS) {
	name := strings.TrimPrefix(path.Clean(r.URL.Path), BasePath)
	isAsset := strings.HasPrefix(name, assetDirectory)
	exists := isRegularFile(files, name)
	switch {
	case isAsset && !exists:
		http.NotFound(w, r)
	case isAsset:
		w.Header().Set("Cache-Control", "public, max-age=31536000, immutable")
		http.ServeFileFS(w, r, files, name)
	case exists:
		w.Header().Set("Cache-Control", "no-cache")
		http.ServeFileFS(w, r, files, name)
	default:
		// Revalidating by date would keep a newer index.html in the browser after a rollback.
		w.Header().Set("Cache-Control", "no-store")
		http.ServeFileFS(w, r, files, indexFile)
	}
}

func isRegularFile(files fs.FS, name string) bool {
	info, err := fs.Stat(files, name)
	return err == nil && info.Mode().IsRegular()
}

func buildContentSecurityPolicy(publicURL, sentryDSN string) (string, error) {
	// Older browsers do not match 'self' against WebSocket URLs.
	webSocketOrigin := strings.Replace(strings.TrimSuffix(publicURL, "/"), "http", "ws", 1)
	connectSources := "'self' " + webSocketOrigin
	if sentryDSN != "" {
		parsed, err := url.Parse(sentryDSN)
		if err != nil {
			return "", fmt.Errorf("parse PORTAL_SENTRY_DSN: %w", err)
		}
		connectSources += " " + parsed.Scheme + "://" + parsed.Host
	}
	return strings.Join([]string{
		"default-src 'none'",
		"script-src 'self'",
		// react-native-web inserts its style sheet at run time.
		"style-src 'self' 'unsafe-inline'",
		"img-src 'self' data: blob:",
		"font-src 'self' data:",
		"worker-src 'self'",
		"manifest-src 'self'",
		"connect-src " + connectSources,
		"base-uri 'none'",
		"form-action 'none'",
		"frame-ancestors 'none'",
	}, "; "), nil
}
