package submission

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/changefeed"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
	"sealsheet/server/internal/task"
)

// insertRevision stores a submission that corrects another or belongs to a task.
func insertRevision(ctx context.Context, tx *changefeed.Tx, actor access.Actor, params dbgen.InsertSubmissionParams) (row dbgen.InsertSubmissionRow, err error) {
	if params.RootID, params.TaskID, err = resolveRoot(ctx, tx, params); err != nil {
		return row, err
	}
	if row, err = insertWithAttachments(ctx, tx.Tx, actor, params); err != nil {
		return row, err
	}
	if params.RootID == params.ID {
		return row, nil
	}
	// Corrections that arrived before this submission took its id as their root.
	movedIDs, err := tx.UpdateRevisionRoots(ctx, dbgen.UpdateRevisionRootsParams{
		TenantID: tx.TenantID, FormID: params.FormID, UserID: params.UserID, OldRootID: params.ID, NewRootID: params.RootID,
	})
	if err != nil {
		return row, err
	}
	if _, err := recordReviewChanges(ctx, tx, movedIDs); err != nil {
		return row, err
	}
	return row, refreshCurrentRevision(ctx, tx, params.FormID, params.RootID)
}

// resolveRoot returns the root and the task of a new revision. A link that would supersede the work
// of another user without a shared task is dropped, and the submission is stored on its own.
func resolveRoot(ctx context.Context, tx *changefeed.Tx, params dbgen.InsertSubmissionParams) (rootID uuid.UUID, taskID *uuid.UUID, err error) {
	if params.RevisesID != nil {
		original, err := tx.GetSubmissionHeader(ctx, dbgen.GetSubmissionHeaderParams{TenantID: tx.TenantID, ID: *params.RevisesID})
		if err == nil && (original.UserID != params.UserID || original.FormID != params.FormID) {
			err = access.NewNotFoundError()
		}
		if !database.IsNoRows(err) {
			return original.RootID, original.TaskID, err
		}
	}
	if params.TaskID != nil {
		row, err := tx.GetTask(ctx, dbgen.GetTaskParams{TenantID: tx.TenantID, ID: *params.TaskID})
		if err == nil && row.FormID == params.FormID && task.WasAssignedTo(row, params.UserID) {
			return row.ID, &row.ID, nil
		}
		if !database.IsNoRows(err) {
			return params.ID, nil, err
		}
	}
	return resolveUnknownRoot(ctx, tx, params)
}

// resolveUnknownRoot handles a task or an original that a restore has lost, or that arrives later.
func resolveUnknownRoot(ctx context.Context, tx *changefeed.Tx, params dbgen.InsertSubmissionParams) (rootID uuid.UUID, taskID *uuid.UUID, err error) {
	rootID = *cmp.Or(params.TaskID, params.RevisesID)
	isTaken, err := tx.IsRootTaken(ctx, dbgen.IsRootTakenParams{TenantID: tx.TenantID, RootID: rootID, UserID: params.UserID})
	if err != nil || isTaken {
		return params.ID, nil, err
	}
	return rootID, params.TaskID, nil
}

// refreshCurrentRevision marks one submission of a root as current, and links the root's task to it.
func refreshCurrentRevision(ctx context.Context, tx *changefeed.Tx, formID, rootID uuid.UUID) error {
	revisions, err := tx.ListRevisions(ctx, dbgen.ListRevisionsParams{TenantID: tx.TenantID, FormID: formID, RootID: rootID})
	if err != nil {
		return err
	}
	if len(revisions) == 0 {
		return task.SetSubmission(ctx, tx, formID, rootID, nil)
	}
	currentID := selectCurrentID(revisions)
	var changedIDs []uuid.UUID
	for _, revision := range revisions {
		if revision.IsCurrent != (revision.ID == currentID) {
			changedIDs = append(changedIDs, revision.ID)
		}
	}
	if err := tx.UpdateCurrentRevision(ctx, dbgen.UpdateCurrentRevisionParams{TenantID: tx.TenantID, Ids: changedIDs, CurrentID: currentID}); err != nil {
		return err
	}
	if _, err := recordReviewChanges(ctx, tx, changedIDs); err != nil {
		return err
	}
	return task.SetSubmission(ctx, tx, formID, rootID, &currentID)
}

// selectCurrentID returns the last received revision, passing over one that was received after its
// own correction.
func selectCurrentID(revisions []dbgen.ListRevisionsRow) uuid.UUID {
	isCorrected := map[uuid.UUID]bool{}
	for _, revision := range revisions {
		if revision.RevisesID != nil {
			isCorrected[*revision.RevisesID] = true
		}
	}
	for _, revision := range slices.Backward(revisions) {
		if !isCorrected[revision.ID] {
			return revision.ID
		}
	}
	return revisions[len(revisions)-1].ID
}
