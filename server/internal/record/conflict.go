package record

import (
	"github.com/google/uuid"

	"sealsheet/server/internal/apperror"
)

// RequireRevision fails unless the client edited the revision that is stored.
func RequireRevision(id uuid.UUID, storedRevision int32, requestRevision int) error {
	if int(storedRevision) != requestRevision {
		return apperror.New(apperror.CodeRevisionConflict, "id %s has revision %d, not %d", id, storedRevision, requestRevision)
	}
	return nil
}

// RequireSameContent decides a create request for an id that exists: a repetition succeeds, and
// anything else conflicts. Every envelope has a fresh nonce, so equal envelopes prove a repetition.
func RequireSameContent(id uuid.UUID, storedContent, requestContent string) error {
	if storedContent != requestContent {
		return apperror.New(apperror.CodeIDConflict, "id %s exists with different content", id)
	}
	return nil
}
