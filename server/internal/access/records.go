package access

import (
	"context"

	"github.com/google/uuid"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/database/dbgen"
)

// The types of record that own blobs.
const (
	OwnerTypeSubmission = "submission"
	OwnerTypeFile       = "file"
)

// RequireSubmissionRead fails unless the actor sent the submission or may read those of its form.
func RequireSubmissionRead(ctx context.Context, queries *dbgen.Queries, actor Actor, submissionID uuid.UUID) error {
	header, err := queries.GetSubmissionHeader(ctx, dbgen.GetSubmissionHeaderParams{TenantID: actor.TenantID, ID: submissionID})
	switch {
	case err != nil:
		return ConvertNoRows(err)
	case header.IsDeleted:
		return NewNotFoundError()
	case header.UserID == actor.UserID:
		return nil
	default:
		return RequireView(ctx, queries, actor, api.TargetTypeSubmissions, header.FormID)
	}
}

// RequireFormVersionRead fails unless the actor sees the form or has submitted that version.
func RequireFormVersionRead(ctx context.Context, queries *dbgen.Queries, actor Actor, formID uuid.UUID, version int32) error {
	viewErr := RequireView(ctx, queries, actor, api.TargetTypeForm, formID)
	if !apperror.HasCode(viewErr, apperror.CodeNotFound) {
		return viewErr
	}
	hasSubmitted, err := queries.HasOwnSubmission(ctx, dbgen.HasOwnSubmissionParams{
		TenantID: actor.TenantID, UserID: actor.UserID, FormID: formID, FormVersion: version,
	})
	if err != nil || hasSubmitted {
		return err
	}
	return viewErr
}

// RequireBlobRead fails unless the actor may read the record that owns blob. Only its uploader may
// read a blob that has no owner yet.
func RequireBlobRead(ctx context.Context, queries *dbgen.Queries, actor Actor, blob dbgen.GetBlobRow) error {
	switch {
	case blob.OwnerID == nil && blob.UploaderID == actor.UserID:
		return nil
	case blob.OwnerID == nil:
		return NewNotFoundError()
	case *blob.OwnerType == OwnerTypeSubmission:
		return RequireSubmissionRead(ctx, queries, actor, *blob.OwnerID)
	}
	file, err := queries.GetFile(ctx, dbgen.GetFileParams{TenantID: actor.TenantID, ID: *blob.OwnerID})
	if err != nil {
		return ConvertNoRows(err)
	}
	return RequireView(ctx, queries, actor, api.TargetTypeFolder, file.FolderID)
}

// ListReadableFormIDs returns the forms whose submissions the actor may read. With formID it
// returns that form alone, or fails.
func ListReadableFormIDs(ctx context.Context, queries *dbgen.Queries, actor Actor, formID *uuid.UUID) ([]uuid.UUID, error) {
	if formID != nil {
		return []uuid.UUID{*formID}, RequireView(ctx, queries, actor, api.TargetTypeSubmissions, *formID)
	}
	return queries.ListReadableFormIDs(ctx, dbgen.ListReadableFormIDsParams{TenantID: actor.TenantID, UserID: actor.UserID})
}

// NeedsFormRestriction reports whether a list of submissions must be limited to ListReadableFormIDs.
// A list of the actor's own submissions need not be, nor an admin's list across all forms.
func NeedsFormRestriction(actor Actor, formID, submitterID *uuid.UUID) bool {
	isOwnList := submitterID != nil && *submitterID == actor.UserID
	return !isOwnList && (formID != nil || actor.Role != api.RoleAdmin)
}
