package httpapi

import (
	"errors"
	"io"
	"net/http"
	"slices"
	"time"

	"sealsheet/server/internal/apperror"
)

const (
	// transferIdleTimeout ends a transfer that stalls. A slow one may take as long as it needs.
	transferIdleTimeout = time.Minute
	writeChunkBytes     = 64 << 10
)

// extendDeadlines moves the connection's deadlines forward while bytes move. Setting a deadline
// fails only on a closed connection, which the following read or write reports.
func extendDeadlines(idleTimeout time.Duration) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			controller := http.NewResponseController(w)
			if r.ContentLength != 0 {
				_ = controller.SetReadDeadline(time.Now().Add(idleTimeout))
				// The server inspects the body of its own request, so only a copy gets the wrapper.
				r = r.WithContext(r.Context())
				// Closing a body reads the rest of it, so that is left to the server, after the response.
				r.Body = io.NopCloser(&deadlineReader{body: r.Body, controller: controller, idleTimeout: idleTimeout})
			}
			next.ServeHTTP(&deadlineWriter{ResponseWriter: w, controller: controller, idleTimeout: idleTimeout}, r)
		})
	}
}

type deadlineReader struct {
	body        io.Reader
	controller  *http.ResponseController
	idleTimeout time.Duration
	err         error
}

func (r *deadlineReader) Read(buffer []byte) (int, error) {
	// After the end of the body, a new deadline would cancel a handler that is still working.
	if r.err != nil {
		return 0, r.err
	}
	_ = r.controller.SetReadDeadline(time.Now().Add(r.idleTimeout))
	byteCount, err := r.body.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		err = apperror.New(apperror.CodeRequestTimeout, "request body stalled or broke off").WithCause(err)
	}
	r.err = err
	return byteCount, err
}

type deadlineWriter struct {
	http.ResponseWriter
	controller  *http.ResponseController
	idleTimeout time.Duration
}

func (w *deadlineWriter) Write(content []byte) (int, error) {
	totalCount := 0
	for chunk := range slices.Chunk(content, writeChunkBytes) {
		_ = w.controller.SetWriteDeadline(time.Now().Add(w.idleTimeout))
		byteCount, err := w.ResponseWriter.Write(chunk)
		totalCount += byteCount
		if err != nil {
			return totalCount, err
		}
	}
	return totalCount, nil
}

func (w *deadlineWriter) Unwrap() http.ResponseWriter {
	return w.ResponseWriter
}
