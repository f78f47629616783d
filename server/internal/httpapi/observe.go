package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/go-chi/chi/v5"
)

type observedResponseKey struct{}

// observedResponse records the outcome of a request for the log.
type observedResponse struct {
	http.ResponseWriter
	status int
	err    error
}

func (w *observedResponse) WriteHeader(status int) {
	w.status = status
	w.ResponseWriter.WriteHeader(status)
}

func (w *observedResponse) Write(content []byte) (int, error) {
	if w.status == 0 {
		w.status = http.StatusOK
	}
	return w.ResponseWriter.Write(content)
}

func (w *observedResponse) Unwrap() http.ResponseWriter {
	return w.ResponseWriter
}

// observeRequest turns a panic into a 500 and logs the request. The log holds the route pattern
// and never the URL, headers or body, which can contain codes, tokens and passwords.
func (h *handler) observeRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		startedAt := time.Now()
		observed := &observedResponse{ResponseWriter: w}
		r = r.WithContext(context.WithValue(r.Context(), observedResponseKey{}, observed))
		defer func() {
			if value := recover(); value != nil {
				WriteError(observed, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
			h.logRequest(r, observed, time.Since(startedAt))
		}()
		next.ServeHTTP(observed, r)
	})
}

func (h *handler) logRequest(r *http.Request, observed *observedResponse, duration time.Duration) {
	level := slog.LevelDebug
	switch {
	case observed.status >= http.StatusInternalServerError:
		level = slog.LevelError
	case observed.status >= http.StatusBadRequest:
		level = slog.LevelInfo
	}
	if !h.Logger.Enabled(r.Context(), level) {
		return
	}
	attributes := []any{
		"method", r.Method,
		"route", chi.RouteContext(r.Context()).RoutePattern(),
		"status", observed.status,
		"durationMs", duration.Milliseconds(),
	}
	if observed.err != nil {
		attributes = append(attributes, "error", observed.err.Error())
	}
	h.Logger.Log(r.Context(), level, "request", attributes...)
}
