package apperror

import "net/http"

// Code identifies an error to clients. The ErrorCode schema in api/openapi.yaml describes each one.
type Code string

// The catalogue of error codes.
const (
	CodeInvalidRequest       Code = "invalid_request"
	CodeInvalidEnvelope      Code = "invalid_envelope"
	CodeInvalidPassword      Code = "invalid_password"
	CodeInvalidCode          Code = "invalid_code"
	CodeInvalidCredentials   Code = "invalid_credentials"
	CodeSessionExpired       Code = "session_expired"
	CodeSessionRevoked       Code = "session_revoked"
	CodeForbidden            Code = "forbidden"
	CodeWrongPassword        Code = "wrong_password"
	CodeTrialEnded           Code = "trial_ended"
	CodeSignUpClosed         Code = "sign_up_closed"
	CodeNotFound             Code = "not_found"
	CodeFormUnavailable      Code = "form_unavailable"
	CodeMethodNotAllowed     Code = "method_not_allowed"
	CodeRequestTimeout       Code = "request_timeout"
	CodeRevisionConflict     Code = "revision_conflict"
	CodeIDConflict           Code = "id_conflict"
	CodeInvalidState         Code = "invalid_state"
	CodeEmailTaken           Code = "email_taken"
	CodeNameTaken            Code = "name_taken"
	CodeLastAdmin            Code = "last_admin"
	CodeFormVersionMissing   Code = "form_version_missing"
	CodeBlobMissing          Code = "blob_missing"
	CodeBlobOffsetMismatch   Code = "blob_offset_mismatch"
	CodeFolderCycle          Code = "folder_cycle"
	CodeFolderTooDeep        Code = "folder_too_deep"
	CodeAssigneeNotPermitted Code = "assignee_not_permitted"
	CodePayloadTooLarge      Code = "payload_too_large"
	CodeStorageLimitReached  Code = "storage_limit_reached"
	CodeRangeNotSatisfiable  Code = "range_not_satisfiable"
	CodeRateLimited          Code = "rate_limited"
	CodeInternalError        Code = "internal_error"
	CodeUnavailable          Code = "unavailable"
	CodeStorageFull          Code = "storage_full"
)

var httpStatusByCode = map[Code]int{
	CodeInvalidRequest:       http.StatusBadRequest,
	CodeInvalidEnvelope:      http.StatusBadRequest,
	CodeInvalidPassword:      http.StatusBadRequest,
	CodeInvalidCode:          http.StatusBadRequest,
	CodeInvalidCredentials:   http.StatusUnauthorized,
	CodeSessionExpired:       http.StatusUnauthorized,
	CodeSessionRevoked:       http.StatusUnauthorized,
	CodeForbidden:            http.StatusForbidden,
	CodeWrongPassword:        http.StatusForbidden,
	CodeTrialEnded:           http.StatusForbidden,
	CodeSignUpClosed:         http.StatusForbidden,
	CodeNotFound:             http.StatusNotFound,
	CodeFormUnavailable:      http.StatusNotFound,
	CodeMethodNotAllowed:     http.StatusMethodNotAllowed,
	CodeRequestTimeout:       http.StatusRequestTimeout,
	CodeRevisionConflict:     http.StatusConflict,
	CodeIDConflict:           http.StatusConflict,
	CodeInvalidState:         http.StatusConflict,
	CodeEmailTaken:           http.StatusConflict,
	CodeNameTaken:            http.StatusConflict,
	CodeLastAdmin:            http.StatusConflict,
	CodeFormVersionMissing:   http.StatusConflict,
	CodeBlobMissing:          http.StatusConflict,
	CodeBlobOffsetMismatch:   http.StatusConflict,
	CodeFolderCycle:          http.StatusConflict,
	CodeFolderTooDeep:        http.StatusConflict,
	CodeAssigneeNotPermitted: http.StatusConflict,
	CodePayloadTooLarge:      http.StatusRequestEntityTooLarge,
	CodeStorageLimitReached:  http.StatusRequestEntityTooLarge,
	CodeRangeNotSatisfiable:  http.StatusRequestedRangeNotSatisfiable,
	CodeRateLimited:          http.StatusTooManyRequests,
	CodeInternalError:        http.StatusInternalServerError,
	CodeUnavailable:          http.StatusServiceUnavailable,
	CodeStorageFull:          http.StatusInsufficientStorage,
}

// HTTPStatus returns the status of a response that carries c, or 0 if c is not in the catalogue.
func (c Code) HTTPStatus() int {
	return httpStatusByCode[c]
}
