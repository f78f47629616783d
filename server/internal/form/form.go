// Package form holds the rules for forms, their drafts and their immutable versions.
package form

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/audit"
	"sealsheet/server/internal/changefeed"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
	"sealsheet/server/internal/envelope"
	"sealsheet/server/internal/record"
)

// Service edits forms. Clients list them through sync.
type Service struct {
	DB   *database.DB
	Feed *changefeed.Feed
}

// CreateForm stores a form that has a draft and no version.
func (service Service) CreateForm(ctx context.Context, actor access.Actor, request api.CreateFormRequest) (api.Form, error) {
	err := cmp.Or(access.RequireAdmin(actor), envelope.Validate("name", request.Name), envelope.Validate("draftSchema", request.DraftSchema))
	if err != nil {
		return api.Form{}, err
	}
	return changefeed.EditRecord(ctx, service.Feed, actor, func(tx *changefeed.Tx) (api.Form, error) {
		existing, err := tx.GetForm(ctx, dbgen.GetFormParams{TenantID: tx.TenantID, ID: request.ID})
		if !database.IsNoRows(err) {
			return record.ToForm(existing), cmp.Or(err, record.RequireSameContent(request.ID, existing.Name, request.Name))
		}
		row, err := tx.InsertForm(ctx, dbgen.InsertFormParams{
			TenantID: tx.TenantID, ID: request.ID, Name: request.Name, TemplateID: request.TemplateID, ChangedAt: tx.ChangedAt,
		})
		if err != nil {
			return api.Form{}, err
		}
		if err := tx.UpsertFormDraft(ctx, dbgen.UpsertFormDraftParams{TenantID: tx.TenantID, FormID: row.ID, Name: request.Name, Schema: request.DraftSchema}); err != nil {
			return api.Form{}, err
		}
		if err := tx.RefreshTargetAccess(ctx, row.ID); err != nil {
			return api.Form{}, err
		}
		return record.ToForm(row), recordFormChange(ctx, tx, row)
	})
}

// ArchiveForm withdraws a form from the phones. Its versions still accept submissions.
func (service Service) ArchiveForm(ctx context.Context, actor access.Actor, formID uuid.UUID) (api.Form, error) {
	return changefeed.EditRecord(ctx, service.Feed, actor, func(tx *changefeed.Tx) (api.Form, error) {
		row, err := getManagedForm(ctx, tx.Tx, actor, formID)
		if err != nil || isArchived(row) {
			return record.ToForm(row), err
		}
		return changeStatus(ctx, tx, actor, row, api.FormStatusArchived, api.AuditActionFormArchived)
	})
}

// RestoreForm gives an archived form its earlier status.
func (service Service) RestoreForm(ctx context.Context, actor access.Actor, formID uuid.UUID) (api.Form, error) {
	return changefeed.EditRecord(ctx, service.Feed, actor, func(tx *changefeed.Tx) (api.Form, error) {
		row, err := getManagedForm(ctx, tx.Tx, actor, formID)
		if err != nil || !isArchived(row) {
			return record.ToForm(row), err
		}
		status := api.FormStatusPublished
		if row.Version == 0 {
			status = api.FormStatusDraft
		}
		return changeStatus(ctx, tx, actor, row, status, api.AuditActionFormRestored)
	})
}

// DeleteForm deletes a form that has no version, and so cannot have submissions.
func (service Service) DeleteForm(ctx context.Context, actor access.Actor, formID uuid.UUID) error {
	return service.Feed.Edit(ctx, actor, func(tx *changefeed.Tx) error {
		row, err := getManagedForm(ctx, tx.Tx, actor, formID)
		if err != nil {
			return err
		}
		if row.Version > 0 {
			return apperror.New(apperror.CodeInvalidState, "formId %s has been published and can only be archived", formID)
		}
		if err := tx.DeleteForm(ctx, dbgen.DeleteFormParams{TenantID: tx.TenantID, ID: formID}); err != nil {
			return err
		}
		if err := tx.RecordTargetDeletions(ctx, api.TargetTypeForm, formID); err != nil {
			return err
		}
		return audit.Record(ctx, tx.Tx, actor, audit.Event{Action: api.AuditActionFormDeleted, TargetType: "form", TargetID: formID})
	})
}

func changeStatus(ctx context.Context, tx *changefeed.Tx, actor access.Actor, row dbgen.Form, status api.FormStatus, action api.AuditAction) (api.Form, error) {
	if err := audit.Record(ctx, tx.Tx, actor, audit.Event{Action: action, TargetType: "form", TargetID: row.ID}); err != nil {
		return api.Form{}, err
	}
	row.Status = string(status)
	return saveForm(ctx, tx, row)
}

func getManagedForm(ctx context.Context, tx *database.Tx, actor access.Actor, formID uuid.UUID) (dbgen.Form, error) {
	if err := access.RequireManage(ctx, tx.Queries, actor, api.TargetTypeForm, formID); err != nil {
		return dbgen.Form{}, err
	}
	return tx.GetForm(ctx, dbgen.GetFormParams{TenantID: actor.TenantID, ID: formID})
}

func saveForm(ctx context.Context, tx *changefeed.Tx, row dbgen.Form) (api.Form, error) {
	saved, err := tx.UpdateForm(ctx, dbgen.UpdateFormParams{
		TenantID: tx.TenantID, ID: row.ID, Name: row.Name, Status: row.Status, Version: row.Version,
		HasDraft: row.HasDraft, ChangedAt: tx.ChangedAt,
	})
	if err != nil {
		return api.Form{}, err
	}
	return record.ToForm(saved), recordFormChange(ctx, tx, saved)
}

func recordFormChange(ctx context.Context, tx *changefeed.Tx, row dbgen.Form) error {
	audience := access.AudienceTarget
	if row.Version == 0 {
		audience = access.AudienceManagers
	}
	return tx.RecordChanges(ctx, changefeed.Change{
		RecordType: api.RecordTypeForm, RecordID: row.ID, Audience: audience,
		TargetType: api.TargetTypeForm, TargetID: row.ID, SizeBytes: len(row.Name),
	})
}

func isArchived(row dbgen.Form) bool {
	return row.Status == string(api.FormStatusArchived)
}
