// Package task holds the rules for forms that the office assigns to a user.
package task

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/changefeed"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
	"sealsheet/server/internal/envelope"
	"sealsheet/server/internal/record"
	"sealsheet/server/internal/sliceutil"
)

// Service edits tasks. Clients list them through sync.
type Service struct {
	DB   *database.DB
	Feed *changefeed.Feed
}

// ListAssignees returns the active users who may use a form.
func (service Service) ListAssignees(ctx context.Context, actor access.Actor, formID uuid.UUID) (api.UserNameList, error) {
	if err := access.RequireManage(ctx, service.DB.Queries, actor, api.TargetTypeSubmissions, formID); err != nil {
		return api.UserNameList{}, err
	}
	rows, err := service.DB.ListAssignees(ctx, dbgen.ListAssigneesParams{TenantID: actor.TenantID, FormID: formID})
	return api.UserNameList{Users: sliceutil.Map(rows, func(row dbgen.ListAssigneesRow) api.UserName {
		return api.UserName{ID: row.ID, DisplayName: row.DisplayName}
	})}, err
}

// CreateTask assigns a published form to a user who may use it.
func (service Service) CreateTask(ctx context.Context, actor access.Actor, request api.CreateTaskRequest) (api.Task, error) {
	if err := envelope.Validate("payload", request.Payload); err != nil {
		return api.Task{}, err
	}
	return changefeed.EditRecord(ctx, service.Feed, actor, func(tx *changefeed.Tx) (api.Task, error) {
		if err := access.RequireManage(ctx, tx.Queries, actor, api.TargetTypeSubmissions, request.FormID); err != nil {
			return api.Task{}, err
		}
		existing, err := tx.GetTask(ctx, dbgen.GetTaskParams{TenantID: tx.TenantID, ID: request.ID})
		switch {
		case database.IsNoRows(err):
			err = insertTask(ctx, tx, request)
		case err == nil:
			err = record.RequireSameContent(request.ID, existing.FormID.String()+existing.Payload, request.FormID.String()+request.Payload)
		}
		if err != nil {
			return api.Task{}, err
		}
		return recordTaskChange(ctx, tx, request.ID)
	})
}

// UpdateTask edits or reassigns an open task.
func (service Service) UpdateTask(ctx context.Context, actor access.Actor, taskID uuid.UUID, request api.UpdateTaskRequest) (api.Task, error) {
	if err := envelope.Validate("payload", request.Payload); err != nil {
		return api.Task{}, err
	}
	return changefeed.EditRecord(ctx, service.Feed, actor, func(tx *changefeed.Tx) (api.Task, error) {
		row, err := getOpenTask(ctx, tx, actor, taskID)
		if err := cmp.Or(err, record.RequireRevision(taskID, row.Revision, request.Revision)); err != nil {
			return api.Task{}, err
		}
		if request.AssigneeID != row.AssigneeID {
			if err := requireAssignee(ctx, tx, row.FormID, request.AssigneeID); err != nil {
				return api.Task{}, err
			}
			row.FormerAssigneeIds = sliceutil.Unique(append(row.FormerAssigneeIds, row.AssigneeID))
		}
		row.AssigneeID, row.DueTime, row.Payload = request.AssigneeID, request.DueTime, request.Payload
		row.DueDate = pgtype.Date{Time: request.DueDate.Time, Valid: true}
		return saveTask(ctx, tx, row)
	})
}

// CancelTask removes an open task from the assignee's list. Work captured for it is still accepted.
func (service Service) CancelTask(ctx context.Context, actor access.Actor, taskID uuid.UUID) (api.Task, error) {
	return changefeed.EditRecord(ctx, service.Feed, actor, func(tx *changefeed.Tx) (api.Task, error) {
		row, err := getOpenTask(ctx, tx, actor, taskID)
		if err != nil {
			return api.Task{}, err
		}
		row.Status = string(api.TaskStatusCancelled)
		return saveTask(ctx, tx, row)
	})
}

// WasAssignedTo reports whether userID is or ever was the assignee.
func WasAssignedTo(row dbgen.Task, userID uuid.UUID) bool {
	return row.AssigneeID == userID || slices.Contains(row.FormerAssigneeIds, userID)
}

// SetSubmission links the task taskID of formID, if there is one, to its current submission, and
// marks an open task as done. submissionID is nil once all its submissions are deleted.
func SetSubmission(ctx context.Context, tx *changefeed.Tx, formID, taskID uuid.UUID, submissionID *uuid.UUID) error {
	row, err := tx.GetTask(ctx, dbgen.GetTaskParams{TenantID: tx.TenantID, ID: taskID})
	if database.IsNoRows(err) || (err == nil && row.FormID != formID) {
		return nil
	}
	if err != nil {
		return err
	}
	row.SubmissionID = submissionID
	if isOpen(row) && submissionID != nil {
		row.Status, row.CompletedAt = string(api.TaskStatusDone), &tx.ChangedAt
	}
	_, err = saveTask(ctx, tx, row)
	return err
}

func insertTask(ctx context.Context, tx *changefeed.Tx, request api.CreateTaskRequest) error {
	form, err := tx.GetForm(ctx, dbgen.GetFormParams{TenantID: tx.TenantID, ID: request.FormID})
	if err != nil {
		return err
	}
	if form.Status != string(api.FormStatusPublished) {
		return apperror.New(apperror.CodeInvalidState, "formId %s has the status %s, not published", form.ID, form.Status)
	}
	if err := requireAssignee(ctx, tx, request.FormID, request.AssigneeID); err != nil {
		return err
	}
	return tx.InsertTask(ctx, dbgen.InsertTaskParams{
		TenantID: tx.TenantID, ID: request.ID, FormID: request.FormID, AssigneeID: request.AssigneeID,
		DueDate: pgtype.Date{Time: request.DueDate.Time, Valid: true}, DueTime: request.DueTime,
		Payload: request.Payload, ChangedAt: tx.ChangedAt,
	})
}

func requireAssignee(ctx context.Context, tx *changefeed.Tx, formID, assigneeID uuid.UUID) error {
	assignees, err := tx.ListAssignees(ctx, dbgen.ListAssigneesParams{TenantID: tx.TenantID, FormID: formID})
	if err == nil && !slices.ContainsFunc(assignees, func(row dbgen.ListAssigneesRow) bool { return row.ID == assigneeID }) {
		return apperror.New(apperror.CodeAssigneeNotPermitted, "assigneeId %s may not use formId %s", assigneeID, formID)
	}
	return err
}

func getOpenTask(ctx context.Context, tx *changefeed.Tx, actor access.Actor, taskID uuid.UUID) (dbgen.Task, error) {
	row, err := tx.GetTask(ctx, dbgen.GetTaskParams{TenantID: tx.TenantID, ID: taskID})
	if err != nil {
		return row, access.ConvertNoRows(err)
	}
	if err := access.RequireManage(ctx, tx.Queries, actor, api.TargetTypeSubmissions, row.FormID); err != nil {
		return row, err
	}
	if !isOpen(row) {
		return row, apperror.New(apperror.CodeInvalidState, "taskId %s has the status %s, not open", taskID, row.Status)
	}
	return row, nil
}

func isOpen(row dbgen.Task) bool {
	return row.Status == string(api.TaskStatusOpen)
}
