package changefeed

import (
	"context"
	"time"

	"github.com/google/uuid"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
)

// Tx is a transaction that changes synced data or permissions. It holds the lock on the tenant's
// clock, so no other Tx of the tenant runs beside it, and commit order equals timestamp order.
type Tx struct {
	*database.Tx
	TenantID  uuid.UUID
	ChangedAt time.Time
}

// Change describes a created or updated record to the feed.
type Change struct {
	RecordType api.RecordType
	RecordID   uuid.UUID
	Audience   access.Audience
	// TargetType and TargetID name the form, folder or contact group whose levels apply.
	TargetType api.TargetType
	TargetID   uuid.UUID
	// UserID is the assignee or the submitter.
	UserID uuid.UUID
	// SizeBytes is the length of the record's envelopes, which bounds sync pages.
	SizeBytes int
}

// Write advances the tenant's clock, calls run in the same transaction, and notifies clients after
// the commit.
func (feed *Feed) Write(ctx context.Context, tenantID uuid.UUID, run func(tx *Tx) error) error {
	return feed.db.InTransaction(ctx, func(tx *database.Tx) error {
		changedAt, err := tx.AdvanceClock(ctx, tenantID)
		if err != nil {
			return access.ConvertNoRows(err)
		}
		tx.AfterCommit(func() { feed.Notify(tenantID, api.TopicSync) })
		return run(&Tx{Tx: tx, TenantID: tenantID, ChangedAt: changedAt})
	})
}

// Edit is Write for a change that an ended trial refuses.
func (feed *Feed) Edit(ctx context.Context, actor access.Actor, run func(tx *Tx) error) error {
	if err := access.RequireActiveTenant(actor); err != nil {
		return err
	}
	return feed.Write(ctx, actor.TenantID, run)
}

// EditRecord is Edit for a change that returns the stored record.
func EditRecord[T any](ctx context.Context, feed *Feed, actor access.Actor, run func(tx *Tx) (T, error)) (T, error) {
	var result T
	err := feed.Edit(ctx, actor, func(tx *Tx) (err error) {
		result, err = run(tx)
		return err
	})
	return result, err
}

// RecordChanges makes the next sync deliver the records to their audience, and revoke them for others.
func (tx *Tx) RecordChanges(ctx context.Context, changes ...Change) error {
	params := dbgen.UpsertSyncEntriesParams{TenantID: tx.TenantID, ChangedAt: tx.ChangedAt}
	for _, change := range changes {
		params.RecordTypes = append(params.RecordTypes, string(change.RecordType))
		params.RecordIds = append(params.RecordIds, change.RecordID)
		params.Audiences = append(params.Audiences, string(change.Audience))
		params.TargetTypes = append(params.TargetTypes, string(change.TargetType))
		params.TargetIds = append(params.TargetIds, change.TargetID)
		params.UserIds = append(params.UserIds, change.UserID)
		params.Sizes = append(params.Sizes, int32(change.SizeBytes))
	}
	return tx.UpsertSyncEntries(ctx, params)
}

// RecordDeletions makes the next sync revoke the records.
func (tx *Tx) RecordDeletions(ctx context.Context, recordType api.RecordType, recordIDs ...uuid.UUID) error {
	return tx.MarkSyncEntriesDeleted(ctx, dbgen.MarkSyncEntriesDeletedParams{
		TenantID: tx.TenantID, RecordType: string(recordType), RecordIds: recordIDs, ChangedAt: tx.ChangedAt,
	})
}

// RecordTargetDeletions revokes forms, folders or contact groups with all their records, and deletes
// the permissions on them.
func (tx *Tx) RecordTargetDeletions(ctx context.Context, targetType api.TargetType, targetIDs ...uuid.UUID) error {
	err := tx.MarkTargetSyncEntriesDeleted(ctx, dbgen.MarkTargetSyncEntriesDeletedParams{
		TenantID: tx.TenantID, TargetType: string(targetType), TargetIds: targetIDs, ChangedAt: tx.ChangedAt,
	})
	if err != nil {
		return err
	}
	return tx.RevokeTargetAccess(ctx, dbgen.RevokeTargetAccessParams{
		TenantID: tx.TenantID, TargetType: string(targetType), TargetIds: targetIDs, ChangedAt: tx.ChangedAt,
	})
}

// RefreshUserAccess recomputes the levels of users who are new, or whose role or groups changed.
func (tx *Tx) RefreshUserAccess(ctx context.Context, userIDs ...uuid.UUID) error {
	if len(userIDs) == 0 {
		return nil
	}
	return tx.RefreshAccess(ctx, dbgen.RefreshAccessParams{TenantID: tx.TenantID, UserIds: userIDs, ChangedAt: tx.ChangedAt})
}

// RefreshTargetAccess recomputes the levels on a target, and on its subfolders, after it was created
// or moved or its permissions changed.
func (tx *Tx) RefreshTargetAccess(ctx context.Context, targetID uuid.UUID) error {
	return tx.RefreshAccess(ctx, dbgen.RefreshAccessParams{TenantID: tx.TenantID, TargetID: &targetID, ChangedAt: tx.ChangedAt})
}
