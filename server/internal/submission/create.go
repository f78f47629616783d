// Package submission holds the rules for storing, listing, revising and reviewing submissions.
package submission

import (
	"bytes"
	"cmp"
	"context"
	"crypto/sha256"
	"errors"
	"strconv"

	"github.com/google/uuid"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/attachment"
	"sealsheet/server/internal/changefeed"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
	"sealsheet/server/internal/envelope"
	"sealsheet/server/internal/sliceutil"
)

// errRefusalOutdated means that a grant or a version was committed just after the insert was refused.
var errRefusalOutdated error = apperror.New(apperror.CodeUnavailable, "the form changed while the submission was stored; send it again")

// Service stores and reads submissions.
type Service struct {
	DB   *database.DB
	Feed *changefeed.Feed
}

// CreateSubmission stores a submission once. A repetition succeeds, whatever has changed since.
func (service Service) CreateSubmission(ctx context.Context, actor access.Actor, request api.CreateSubmissionRequest) (api.SubmissionReceipt, error) {
	if err := validateRequest(request); err != nil {
		return api.SubmissionReceipt{}, err
	}
	params := dbgen.InsertSubmissionParams{
		TenantID: actor.TenantID, UserID: actor.UserID, ID: request.ID, RootID: request.ID,
		FormID: request.FormID, FormVersion: int32(request.FormVersion), SchemaNonce: request.SchemaNonce,
		Payload: request.Payload, Attachments: sliceutil.Unique(request.Attachments), ContentHash: hashContent(actor, request),
		RevisesID: request.RevisesID, TaskID: request.TaskID, CreatedAt: request.CreatedAt,
	}
	receipt, err := service.storeSubmission(ctx, actor, params)
	if errors.Is(err, errRefusalOutdated) {
		return service.storeSubmission(ctx, actor, params)
	}
	return receipt, err
}

func (service Service) storeSubmission(ctx context.Context, actor access.Actor, params dbgen.InsertSubmissionParams) (api.SubmissionReceipt, error) {
	if access.RequireActiveTenant(actor) != nil {
		return service.resolveRefusal(ctx, actor, params)
	}
	row, err := service.insertSubmission(ctx, actor, params)
	if database.IsNoRows(err) {
		return service.resolveRefusal(ctx, actor, params)
	}
	if err != nil {
		return api.SubmissionReceipt{}, err
	}
	service.Feed.Notify(actor.TenantID, api.TopicSubmissions)
	return api.SubmissionReceipt{ID: params.ID, RootID: row.RootID, ReceivedAt: row.ReceivedAt}, nil
}

func validateRequest(request api.CreateSubmissionRequest) error {
	if request.RevisesID != nil && *request.RevisesID == request.ID {
		return apperror.New(apperror.CodeInvalidRequest, "revisesId must differ from id")
	}
	// A time that JSON cannot represent in UTC would fail every list that holds the submission.
	if _, err := request.CreatedAt.UTC().MarshalText(); err != nil {
		return apperror.New(apperror.CodeInvalidRequest, "createdAt is outside the years 0 to 9999")
	}
	return envelope.Validate("payload", request.Payload)
}

// insertSubmission takes the cheapest path that the submission allows: one statement, a transaction
// for attachments, or the tenant's clock when it changes synced data.
func (service Service) insertSubmission(ctx context.Context, actor access.Actor, params dbgen.InsertSubmissionParams) (row dbgen.InsertSubmissionRow, err error) {
	switch {
	case params.TaskID != nil || params.RevisesID != nil:
		err = service.Feed.Write(ctx, actor.TenantID, func(tx *changefeed.Tx) error {
			row, err = insertRevision(ctx, tx, actor, params)
			return err
		})
	case len(params.Attachments) > 0:
		err = service.DB.InTransaction(ctx, func(tx *database.Tx) error {
			row, err = insertWithAttachments(ctx, tx, actor, params)
			return err
		})
	default:
		row, err = service.DB.InsertSubmission(ctx, params)
	}
	return row, err
}

func insertWithAttachments(ctx context.Context, tx *database.Tx, actor access.Actor, params dbgen.InsertSubmissionParams) (dbgen.InsertSubmissionRow, error) {
	row, err := tx.InsertSubmission(ctx, params)
	if err != nil {
		return row, err
	}
	return row, attachment.AttachBlobs(ctx, tx, actor, access.OwnerTypeSubmission, params.ID, params.Attachments)
}

// resolveRefusal finds out why a submission was not inserted. For a repetition it returns the receipt.
func (service Service) resolveRefusal(ctx context.Context, actor access.Actor, params dbgen.InsertSubmissionParams) (api.SubmissionReceipt, error) {
	header, err := service.DB.GetSubmissionHeader(ctx, dbgen.GetSubmissionHeaderParams{TenantID: actor.TenantID, ID: params.ID})
	switch {
	case database.IsNoRows(err):
		return api.SubmissionReceipt{}, service.getRefusalReason(ctx, actor, params)
	case err != nil:
		return api.SubmissionReceipt{}, err
	case !bytes.Equal(header.ContentHash, params.ContentHash):
		return api.SubmissionReceipt{}, apperror.New(apperror.CodeIDConflict, "submission %s exists with different content", params.ID)
	default:
		return api.SubmissionReceipt{ID: header.ID, RootID: header.RootID, ReceivedAt: header.ReceivedAt}, nil
	}
}

func (service Service) getRefusalReason(ctx context.Context, actor access.Actor, params dbgen.InsertSubmissionParams) error {
	if err := access.RequireActiveTenant(actor); err != nil {
		return err
	}
	canUse, err := access.CanUseForm(ctx, service.DB.Queries, actor.TenantID, actor.UserID, params.FormID)
	if err != nil {
		return err
	}
	if !canUse {
		return apperror.New(apperror.CodeFormUnavailable, "formId %s does not exist or the user may not use it", params.FormID)
	}
	version, err := service.DB.GetFormVersion(ctx, dbgen.GetFormVersionParams{
		TenantID: actor.TenantID, FormID: params.FormID, Version: params.FormVersion,
	})
	if database.IsNoRows(err) || (err == nil && params.SchemaNonce != nil && *params.SchemaNonce != version.SchemaNonce) {
		return apperror.New(apperror.CodeFormVersionMissing, "formVersion %d of formId %s does not exist or has another schema", params.FormVersion, params.FormID)
	}
	return cmp.Or(err, errRefusalOutdated)
}

// hashContent identifies a submission after its payload has been deleted.
func hashContent(actor access.Actor, request api.CreateSubmissionRequest) []byte {
	hash := sha256.New()
	for _, id := range append([]uuid.UUID{actor.UserID, request.FormID}, request.Attachments...) {
		hash.Write(id[:])
	}
	hash.Write(append([]byte(strconv.Itoa(request.FormVersion)), request.Payload...))
	return hash.Sum(nil)
}
