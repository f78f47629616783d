// Package contact holds the rules for contact groups and their contacts.
package contact

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/audit"
	"sealsheet/server/internal/changefeed"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
	"sealsheet/server/internal/envelope"
	"sealsheet/server/internal/record"
)

// Service edits the contact book. Clients read it through sync.
type Service struct {
	Feed *changefeed.Feed
}

// CreateGroup stores a contact group.
func (service Service) CreateGroup(ctx context.Context, actor access.Actor, request api.CreateContactGroupRequest) (api.ContactGroup, error) {
	if err := cmp.Or(access.RequireAdmin(actor), envelope.Validate("name", request.Name)); err != nil {
		return api.ContactGroup{}, err
	}
	return changefeed.EditRecord(ctx, service.Feed, actor, func(tx *changefeed.Tx) (api.ContactGroup, error) {
		existing, err := tx.GetContactGroup(ctx, dbgen.GetContactGroupParams{TenantID: tx.TenantID, ID: request.ID})
		if !database.IsNoRows(err) {
			return record.ToContactGroup(existing), cmp.Or(err, record.RequireSameContent(request.ID, existing.Name, request.Name))
		}
		row, err := tx.InsertContactGroup(ctx, dbgen.InsertContactGroupParams{
			TenantID: tx.TenantID, ID: request.ID, Name: request.Name, ChangedAt: tx.ChangedAt,
		})
		if err != nil {
			return api.ContactGroup{}, err
		}
		if err := tx.RefreshTargetAccess(ctx, row.ID); err != nil {
			return api.ContactGroup{}, err
		}
		return recordGroupChange(ctx, tx, row)
	})
}

// UpdateGroup renames a contact group.
func (service Service) UpdateGroup(ctx context.Context, actor access.Actor, groupID uuid.UUID, request api.UpdateContactGroupRequest) (api.ContactGroup, error) {
	if err := envelope.Validate("name", request.Name); err != nil {
		return api.ContactGroup{}, err
	}
	return changefeed.EditRecord(ctx, service.Feed, actor, func(tx *changefeed.Tx) (api.ContactGroup, error) {
		if err := requireManage(ctx, tx, actor, groupID); err != nil {
			return api.ContactGroup{}, err
		}
		row, err := tx.GetContactGroup(ctx, dbgen.GetContactGroupParams{TenantID: tx.TenantID, ID: groupID})
		if err := cmp.Or(err, record.RequireRevision(groupID, row.Revision, request.Revision)); err != nil {
			return api.ContactGroup{}, err
		}
		row, err = tx.UpdateContactGroup(ctx, dbgen.UpdateContactGroupParams{
			TenantID: tx.TenantID, ID: groupID, Name: request.Name, ChangedAt: tx.ChangedAt,
		})
		if err != nil {
			return api.ContactGroup{}, err
		}
		return recordGroupChange(ctx, tx, row)
	})
}

// DeleteGroup deletes a contact group with its contacts.
func (service Service) DeleteGroup(ctx context.Context, actor access.Actor, groupID uuid.UUID) error {
	return service.Feed.Edit(ctx, actor, func(tx *changefeed.Tx) error {
		if err := requireManage(ctx, tx, actor, groupID); err != nil {
			return err
		}
		if err := tx.DeleteContactGroup(ctx, dbgen.DeleteContactGroupParams{TenantID: tx.TenantID, ID: groupID}); err != nil {
			return err
		}
		if err := tx.RecordTargetDeletions(ctx, api.TargetTypeContactGroup, groupID); err != nil {
			return err
		}
		return audit.Record(ctx, tx.Tx, actor, audit.Event{Action: api.AuditActionContactGroupDeleted, TargetType: "contactGroup", TargetID: groupID})
	})
}

func requireManage(ctx context.Context, tx *changefeed.Tx, actor access.Actor, groupIDs ...uuid.UUID) error {
	return access.RequireManage(ctx, tx.Queries, actor, api.TargetTypeContactGroup, groupIDs...)
}

func recordGroupChange(ctx context.Context, tx *changefeed.Tx, row dbgen.ContactGroup) (api.ContactGroup, error) {
	return record.ToContactGroup(row), tx.RecordChanges(ctx, changefeed.Change{
		RecordType: api.RecordTypeContactGroup, RecordID: row.ID, Audience: access.AudienceTarget,
		TargetType: api.TargetTypeContactGroup, TargetID: row.ID, SizeBytes: len(row.Name),
	})
}
