package httpapi

import (
	"io"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"

	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/blob"
)

func (h *handler) uploadBlob(w http.ResponseWriter, r *http.Request) {
	blobID, err := ParseBlobID(r)
	if err != nil {
		WriteError(w, r, err)
		return
	}
	partRange, err := blob.ParseRange(r.Header.Get("Content-Range"), r.ContentLength)
	if err != nil {
		WriteError(w, r, err)
		return
	}
	status, err := h.Blobs.Upload(r.Context(), getActor(r.Context()), blobID, partRange, r.Body)
	if err != nil {
		WriteError(w, r, err)
		return
	}
	WriteJSON(w, http.StatusOK, status)
}

func (h *handler) downloadBlob(w http.ResponseWriter, r *http.Request) {
	blobID, err := ParseBlobID(r)
	if err != nil {
		WriteError(w, r, err)
		return
	}
	file, err := h.Blobs.OpenBlob(r.Context(), getActor(r.Context()), blobID)
	if err != nil {
		WriteError(w, r, err)
		return
	}
	defer file.Close()
	ServeBlob(w, r, file)
}

// ParseBlobID returns the id in the path of a blob route.
func ParseBlobID(r *http.Request) (uuid.UUID, error) {
	blobID, err := uuid.Parse(chi.URLParam(r, "id"))
	if err != nil {
		return uuid.Nil, apperror.New(apperror.CodeInvalidRequest, "parameter id is not a UUID")
	}
	return blobID, nil
}

// ServeBlob sends content, or the requested range of it.
func ServeBlob(w http.ResponseWriter, r *http.Request, content io.ReadSeeker) {
	w.Header().Set("Content-Type", "application/octet-stream")
	w.Header().Set("Content-Disposition", "attachment")
	http.ServeContent(&rangeErrorWriter{ResponseWriter: w, request: r}, r, "", time.Time{}, content)
}

// rangeErrorWriter replaces the plain-text 416 response of http.ServeContent with the contract's.
type rangeErrorWriter struct {
	http.ResponseWriter
	request    *http.Request
	isReplaced bool
}

func (w *rangeErrorWriter) WriteHeader(status int) {
	if status != http.StatusRequestedRangeNotSatisfiable {
		w.ResponseWriter.WriteHeader(status)
		return
	}
	w.isReplaced = true
	WriteError(w.ResponseWriter, w.request, apperror.New(apperror.CodeRangeNotSatisfiable, "Range is malformed or outside the blob"))
}

func (w *rangeErrorWriter) Write(content []byte) (int, error) {
	if w.isReplaced {
		return len(content), nil
	}
	return w.ResponseWriter.Write(content)
}
