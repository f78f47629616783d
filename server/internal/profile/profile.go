// Package profile stores the encrypted address and logo that a tenant prints on its reports.
package profile

import (
	"context"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/changefeed"
	"sealsheet/server/internal/database/dbgen"
	"sealsheet/server/internal/envelope"
	"sealsheet/server/internal/record"
)

// Service edits tenant profiles. Clients read them through sync.
type Service struct {
	Feed *changefeed.Feed
}

// UpdateProfile creates or replaces the profile of the actor's tenant.
func (service Service) UpdateProfile(ctx context.Context, actor access.Actor, request api.UpdateTenantProfileRequest) (api.TenantProfile, error) {
	if err := access.RequireAdmin(actor); err != nil {
		return api.TenantProfile{}, err
	}
	if err := envelope.Validate("payload", request.Payload); err != nil {
		return api.TenantProfile{}, err
	}
	return changefeed.EditRecord(ctx, service.Feed, actor, func(tx *changefeed.Tx) (api.TenantProfile, error) {
		revision, err := tx.GetProfileRevision(ctx, tx.TenantID)
		if err != nil {
			return api.TenantProfile{}, err
		}
		if err := record.RequireRevision(tx.TenantID, revision, request.Revision); err != nil {
			return api.TenantProfile{}, err
		}
		row, err := tx.UpsertProfile(ctx, dbgen.UpsertProfileParams{TenantID: tx.TenantID, Payload: request.Payload, ChangedAt: tx.ChangedAt})
		if err != nil {
			return api.TenantProfile{}, err
		}
		return record.ToProfile(row), tx.RecordChanges(ctx, changefeed.Change{
			RecordType: api.RecordTypeTenantProfile, RecordID: tx.TenantID, Audience: access.AudienceTenant, SizeBytes: len(row.Payload),
		})
	})
}
