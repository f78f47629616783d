// Package attachment links blobs to the records that own them.
package attachment

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
)

// AttachBlobs gives blobIDs their owner. Each blob must be complete, uploaded by the actor and
// without an owner.
func AttachBlobs(ctx context.Context, tx *database.Tx, actor access.Actor, ownerType string, ownerID uuid.UUID, blobIDs []uuid.UUID) error {
	if len(blobIDs) == 0 {
		return nil
	}
	attachedIDs, err := tx.SetBlobOwner(ctx, dbgen.SetBlobOwnerParams{
		TenantID: actor.TenantID, UploaderID: actor.UserID, Ids: blobIDs, OwnerType: ownerType, OwnerID: ownerID,
	})
	if err != nil {
		return err
	}
	missingIDs := slices.DeleteFunc(slices.Clone(blobIDs), func(id uuid.UUID) bool { return slices.Contains(attachedIDs, id) })
	if len(missingIDs) == 0 {
		return nil
	}

	// Uploading again cannot help when the blob has another owner, so that is not blob_missing.
	isOwned, err := tx.HasOwnedBlob(ctx, dbgen.HasOwnedBlobParams{TenantID: actor.TenantID, Ids: missingIDs})
	if err != nil {
		return err
	}
	if isOwned {
		return apperror.New(apperror.CodeIDConflict, "a blob of %s %s belongs to another record", ownerType, ownerID)
	}
	return apperror.New(apperror.CodeBlobMissing, "%d blobs of %s %s are not uploaded", len(missingIDs), ownerType, ownerID).
		WithDetail("blobIds", missingIDs)
}

// ReleaseBlobs hands the blobs of ownerIDs to the cleanup job.
func ReleaseBlobs(ctx context.Context, tx *database.Tx, tenantID uuid.UUID, ownerType string, ownerIDs ...uuid.UUID) error {
	return tx.ClearBlobOwner(ctx, dbgen.ClearBlobOwnerParams{TenantID: tenantID, OwnerType: ownerType, OwnerIds: ownerIDs})
}
