package httpapi

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/go-chi/chi/v5"
	"github.com/stretchr/testify/assert"
)

func TestPanicIsLoggedButNotSent(t *testing.T) {
	t.Parallel()
	var log strings.Builder
	h := &handler{Services: Services{Logger: slog.New(slog.NewJSONHandler(&log, nil))}}
	router := chi.NewRouter()
	router.With(h.observeRequest).Get("/", func(http.ResponseWriter, *http.Request) { panic("internal detail") })
	response := httptest.NewRecorder()

	router.ServeHTTP(response, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/", nil))

	assert.Equal(t, http.StatusInternalServerError, response.Code)
	assert.JSONEq(t, `{"code": "internal_error", "message": "unexpected error; see the server log"}`, response.Body.String())
	assert.Contains(t, log.String(), "internal detail")
}
