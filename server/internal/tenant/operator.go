package tenant

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sealsheet/server/internal/blob"
	"sealsheet/server/internal/changefeed"
	"sealsheet/server/internal/credential"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
	"sealsheet/server/internal/portal"
)

const signUpLinkLifetime = 14 * 24 * time.Hour

// Activate ends a tenant's trial and keeps it writable from then on.
func Activate(ctx context.Context, db *database.DB, tenantID uuid.UUID) error {
	if _, err := getName(ctx, db, tenantID); err != nil {
		return err
	}
	if err := db.ActivateTenant(ctx, tenantID); err != nil {
		return err
	}
	return changefeed.NotifyNow(ctx, db, tenantID)
}

// ExtendTrial adds days to a running trial, or restarts an ended one from now. It returns the new end.
func ExtendTrial(ctx context.Context, db *database.DB, tenantID uuid.UUID, dayCount int32) (time.Time, error) {
	if _, err := getName(ctx, db, tenantID); err != nil {
		return time.Time{}, err
	}
	trialEndsAt, err := db.ExtendTenantTrial(ctx, dbgen.ExtendTenantTrialParams{ID: tenantID, DayCount: dayCount})
	if database.IsNoRows(err) {
		return time.Time{}, fmt.Errorf("tenant %s is active and has no trial to extend", tenantID)
	}
	if err != nil {
		return time.Time{}, err
	}
	return trialEndsAt, changefeed.NotifyNow(ctx, db, tenantID)
}

// SetStorageLimit sets the blob storage limit. A limit below the usage only refuses new uploads.
func SetStorageLimit(ctx context.Context, db *database.DB, tenantID uuid.UUID, limitBytes int64) error {
	if _, err := getName(ctx, db, tenantID); err != nil {
		return err
	}
	return db.SetTenantStorageLimit(ctx, dbgen.SetTenantStorageLimitParams{TenantID: tenantID, LimitBytes: limitBytes})
}

// Delete removes a tenant's rows and then its files, provided that confirmedName is its name.
func Delete(ctx context.Context, db *database.DB, blobs *blob.Service, tenantID uuid.UUID, confirmedName string) error {
	name, err := getName(ctx, db, tenantID)
	if err != nil {
		return err
	}
	if confirmedName != name {
		return fmt.Errorf("tenant %s is named %q, not %q; nothing was deleted", tenantID, name, confirmedName)
	}
	if err := db.DeleteTenant(ctx, tenantID); err != nil {
		return err
	}
	if err := blobs.DeleteTenantFiles(tenantID); err != nil {
		return fmt.Errorf("the rows are deleted, but the directory %s in BLOB_DIRECTORY remains: %w", tenantID, err)
	}
	return changefeed.NotifyNow(ctx, db, tenantID)
}

// CreateSignUpLink returns a link that creates one tenant while open sign-up is off.
func CreateSignUpLink(ctx context.Context, db *database.DB, publicURL string) (string, error) {
	code, codeHash := credential.GenerateCode()
	err := db.InsertSignUpCode(ctx, dbgen.InsertSignUpCodeParams{CodeHash: codeHash, ExpiresAt: time.Now().Add(signUpLinkLifetime)})
	return portal.BuildCodeLink(publicURL, portal.SignUpPage, code), err
}

func getName(ctx context.Context, db *database.DB, tenantID uuid.UUID) (string, error) {
	name, err := db.GetTenantName(ctx, tenantID)
	if database.IsNoRows(err) {
		return "", fmt.Errorf("tenant %s does not exist", tenantID)
	}
	return name, err
}
