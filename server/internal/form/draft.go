package form

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/changefeed"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
	"sealsheet/server/internal/envelope"
	"sealsheet/server/internal/record"
)

// GetDraft returns what the editor opens: the form, its unpublished name and schema, and its latest version.
func (service Service) GetDraft(ctx context.Context, actor access.Actor, formID uuid.UUID) (api.FormDraft, error) {
	var draft api.FormDraft
	err := service.DB.InSnapshot(ctx, func(tx *database.Tx) error {
		row, err := getManagedForm(ctx, tx, actor, formID)
		if err != nil {
			return err
		}
		draft.Form = record.ToForm(row)
		if row.HasDraft {
			stored, err := tx.GetFormDraft(ctx, dbgen.GetFormDraftParams{TenantID: actor.TenantID, FormID: formID})
			if err != nil {
				return err
			}
			draft.DraftName, draft.DraftSchema = &stored.Name, &stored.Schema
		}
		if row.Version == 0 {
			return nil
		}
		version, err := tx.GetFormVersion(ctx, dbgen.GetFormVersionParams{TenantID: actor.TenantID, FormID: formID, Version: row.Version})
		draft.LatestVersion = new(record.ToFormVersion(version))
		return err
	})
	return draft, err
}

// SaveDraft stores the unpublished name and schema. A form that has a version keeps its name.
func (service Service) SaveDraft(ctx context.Context, actor access.Actor, formID uuid.UUID, request api.SaveFormDraftRequest) (api.Form, error) {
	if err := cmp.Or(envelope.Validate("name", request.Name), envelope.Validate("draftSchema", request.DraftSchema)); err != nil {
		return api.Form{}, err
	}
	return changefeed.EditRecord(ctx, service.Feed, actor, func(tx *changefeed.Tx) (api.Form, error) {
		row, err := getManagedForm(ctx, tx.Tx, actor, formID)
		if err != nil {
			return api.Form{}, err
		}
		if err := record.RequireRevision(formID, row.Revision, request.Revision); err != nil {
			return api.Form{}, err
		}
		if err := tx.UpsertFormDraft(ctx, dbgen.UpsertFormDraftParams{TenantID: tx.TenantID, FormID: formID, Name: request.Name, Schema: request.DraftSchema}); err != nil {
			return api.Form{}, err
		}
		if row.Version == 0 {
			row.Name = request.Name
		}
		row.HasDraft = true
		return saveForm(ctx, tx, row)
	})
}
