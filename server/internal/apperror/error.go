// Package apperror defines the errors that the API reports to clients.
package apperror

import (
	"errors"
	"fmt"
)

// Error is a failure with a stable code. Message and Details are sent to the client and may be
// logged, so they never hold a password, token, code or record content.
type Error struct {
	Code    Code
	Message string
	Details map[string]any
	cause   error
}

// New returns an Error with a formatted message.
func New(code Code, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// WithDetail adds a machine-readable value for the client and returns e.
func (e *Error) WithDetail(name string, value any) *Error {
	if e.Details == nil {
		e.Details = map[string]any{}
	}
	e.Details[name] = value
	return e
}

// WithCause records the underlying error, which is logged but not sent, and returns e.
func (e *Error) WithCause(cause error) *Error {
	e.cause = cause
	return e
}

func (e *Error) Error() string {
	if e.cause != nil {
		return fmt.Sprintf("%s: %s: %v", e.Code, e.Message, e.cause)
	}
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

func (e *Error) Unwrap() error {
	return e.cause
}

// HasCode reports whether err is or wraps an Error with code.
func HasCode(err error, code Code) bool {
	var appError *Error
	return errors.As(err, &appError) && appError.Code == code
}
