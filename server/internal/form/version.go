package form

import (
	"cmp"
	"context"
	"strconv"

	"github.com/google/uuid"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/audit"
	"sealsheet/server/internal/changefeed"
	"sealsheet/server/internal/database/dbgen"
	"sealsheet/server/internal/envelope"
	"sealsheet/server/internal/record"
	"sealsheet/server/internal/sliceutil"
)

// PublishForm stores the next version and clears the draft.
func (service Service) PublishForm(ctx context.Context, actor access.Actor, formID uuid.UUID, request api.PublishFormRequest) (api.PublishedForm, error) {
	if err := cmp.Or(envelope.Validate("name", request.Name), envelope.Validate("schema", request.Schema)); err != nil {
		return api.PublishedForm{}, err
	}
	return changefeed.EditRecord(ctx, service.Feed, actor, func(tx *changefeed.Tx) (api.PublishedForm, error) {
		row, err := getManagedForm(ctx, tx.Tx, actor, formID)
		if err != nil {
			return api.PublishedForm{}, err
		}
		if err := requirePublishable(row, request); err != nil {
			return api.PublishedForm{}, err
		}
		version, err := insertVersion(ctx, tx, actor, formID, request)
		if err != nil {
			return api.PublishedForm{}, err
		}
		if err := tx.DeleteFormDraft(ctx, dbgen.DeleteFormDraftParams{TenantID: tx.TenantID, FormID: formID}); err != nil {
			return api.PublishedForm{}, err
		}
		row.Name, row.Status, row.Version, row.HasDraft = request.Name, string(api.FormStatusPublished), version.Version, false
		form, err := saveForm(ctx, tx, row)
		return api.PublishedForm{Form: form, FormVersion: record.ToFormVersion(version)}, err
	})
}

// ListVersions returns all versions of a form, oldest first.
func (service Service) ListVersions(ctx context.Context, actor access.Actor, formID uuid.UUID) (api.FormVersionList, error) {
	if err := access.RequireView(ctx, service.DB.Queries, actor, api.TargetTypeForm, formID); err != nil {
		return api.FormVersionList{}, err
	}
	rows, err := service.DB.ListFormVersions(ctx, dbgen.ListFormVersionsParams{TenantID: actor.TenantID, FormID: formID})
	return api.FormVersionList{FormVersions: sliceutil.Map(rows, record.ToFormVersion)}, err
}

// GetVersion returns one version with its form.
func (service Service) GetVersion(ctx context.Context, actor access.Actor, formID uuid.UUID, versionNumber int32) (api.PublishedForm, error) {
	if err := access.RequireFormVersionRead(ctx, service.DB.Queries, actor, formID, versionNumber); err != nil {
		return api.PublishedForm{}, err
	}
	version, err := service.DB.GetFormVersion(ctx, dbgen.GetFormVersionParams{TenantID: actor.TenantID, FormID: formID, Version: versionNumber})
	if err != nil {
		return api.PublishedForm{}, access.ConvertNoRows(err)
	}
	row, err := service.DB.GetForm(ctx, dbgen.GetFormParams{TenantID: actor.TenantID, ID: formID})
	return api.PublishedForm{Form: record.ToForm(row), FormVersion: record.ToFormVersion(version)}, err
}

func requirePublishable(row dbgen.Form, request api.PublishFormRequest) error {
	if isArchived(row) {
		return apperror.New(apperror.CodeInvalidState, "formId %s is archived", row.ID)
	}
	// The client has bound the schema to this number as associated data, so the server cannot choose it.
	if request.Version != int(row.Version)+1 {
		return apperror.New(apperror.CodeRevisionConflict, "the next version of formId %s is %d, not %d", row.ID, row.Version+1, request.Version)
	}
	return record.RequireRevision(row.ID, row.Revision, request.Revision)
}

func insertVersion(ctx context.Context, tx *changefeed.Tx, actor access.Actor, formID uuid.UUID, request api.PublishFormRequest) (dbgen.FormVersion, error) {
	version, err := tx.InsertFormVersion(ctx, dbgen.InsertFormVersionParams{
		TenantID: tx.TenantID, FormID: formID, Version: int32(request.Version), Schema: request.Schema, ChangedAt: tx.ChangedAt,
	})
	if err != nil {
		return version, err
	}
	err = tx.RecordChanges(ctx, changefeed.Change{
		RecordType: api.RecordTypeFormVersion, RecordID: version.ID, Audience: access.AudienceTarget,
		TargetType: api.TargetTypeForm, TargetID: formID, SizeBytes: len(version.Schema),
	})
	if err != nil {
		return version, err
	}
	return version, audit.Record(ctx, tx.Tx, actor, audit.Event{
		Action: api.AuditActionFormPublished, TargetType: "form", TargetID: formID,
		Details: map[string]string{"version": strconv.Itoa(request.Version)},
	})
}
