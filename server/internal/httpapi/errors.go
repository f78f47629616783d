package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"maps"
	"net/http"
	"strconv"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/ratelimit"
)

// maxDiscardedBodyBytes covers one part of a blob and the largest JSON body.
const maxDiscardedBodyBytes = 16 << 20

// WriteError sends err as the contract's Error schema. An unexpected error is logged, never sent.
func WriteError(w http.ResponseWriter, r *http.Request, err error) {
	if observed, ok := r.Context().Value(observedResponseKey{}).(*observedResponse); ok {
		observed.err = err
		if observed.status != 0 {
			return // Writing the response is what failed.
		}
	}
	appError := classifyError(err)
	status := appError.Code.HTTPStatus()
	if seconds, ok := appError.Details[ratelimit.RetryAfterDetail]; ok {
		w.Header().Set("Retry-After", fmt.Sprint(seconds))
	}
	if status == http.StatusUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	body := map[string]any{"code": appError.Code, "message": appError.Message}
	maps.Copy(body, appError.Details)

	// A client that is still sending would see a reset connection instead of the refusal. So the
	// response goes out at once, and the rest of a body of bounded size is then discarded.
	isDiscarding := r.ContentLength > 0 && r.ContentLength <= maxDiscardedBodyBytes && appError.Code != apperror.CodePayloadTooLarge
	controller := http.NewResponseController(w)
	if !isDiscarding || controller.EnableFullDuplex() != nil {
		if r.ContentLength != 0 {
			w.Header().Set("Connection", "close")
		}
		WriteJSON(w, status, body)
		return
	}
	WriteJSON(w, status, body)
	if controller.Flush() == nil {
		_, _ = io.Copy(io.Discard, r.Body)
	}
}

// WriteJSON sends body with its length. A failed write means that the client has gone.
func WriteJSON(w http.ResponseWriter, status int, body any) {
	encoded, err := json.Marshal(body)
	if err != nil {
		panic(fmt.Errorf("encode the response body %T: %w", body, err))
	}
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("Content-Length", strconv.Itoa(len(encoded)))
	w.WriteHeader(status)
	_, _ = w.Write(encoded)
}

func classifyError(err error) *apperror.Error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(apperror.CodePayloadTooLarge, "request body exceeds the limit of %d bytes", sizeError.Limit)
	}
	switch {
	case errors.Is(err, context.Canceled):
		return apperror.New(apperror.CodeRequestTimeout, "the client closed the connection")
	case database.IsInvalidValue(err):
		return apperror.New(apperror.CodeInvalidRequest, "a value is out of range or contains a NUL character")
	case database.IsDiskFull(err):
		return apperror.New(apperror.CodeStorageFull, "the disk of the database is full")
	case database.IsUnavailable(err):
		return apperror.New(apperror.CodeUnavailable, "the database is unavailable; retry later")
	default:
		return apperror.New(apperror.CodeInternalError, "unexpected error; see the server log")
	}
}

// writeDecodingError drops the decoder's message, which can quote the input.
func writeDecodingError(w http.ResponseWriter, r *http.Request, err error) {
	subject := "a value in the JSON body"
	if formatError, ok := errors.AsType[*api.InvalidParamFormatError](err); ok {
		subject = "parameter " + formatError.ParamName
	}
	WriteError(w, r, apperror.New(apperror.CodeInvalidRequest, "%s has an invalid format", subject))
}
