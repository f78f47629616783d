package task

import (
	"context"

	"github.com/google/uuid"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/changefeed"
	"sealsheet/server/internal/database/dbgen"
	"sealsheet/server/internal/record"
)

func saveTask(ctx context.Context, tx *changefeed.Tx, row dbgen.Task) (api.Task, error) {
	err := tx.UpdateTask(ctx, dbgen.UpdateTaskParams{
		TenantID: tx.TenantID, ID: row.ID, AssigneeID: row.AssigneeID, FormerAssigneeIds: row.FormerAssigneeIds,
		DueDate: row.DueDate, DueTime: row.DueTime, Payload: row.Payload, Status: row.Status,
		SubmissionID: row.SubmissionID, CompletedAt: row.CompletedAt, ChangedAt: tx.ChangedAt,
	})
	if err != nil {
		return api.Task{}, err
	}
	return recordTaskChange(ctx, tx, row.ID)
}

// recordTaskChange announces the stored task and returns it. The assignee receives it only while it is open.
func recordTaskChange(ctx context.Context, tx *changefeed.Tx, taskID uuid.UUID) (api.Task, error) {
	rows, err := tx.ListTasksByID(ctx, dbgen.ListTasksByIDParams{TenantID: tx.TenantID, Ids: []uuid.UUID{taskID}})
	if err != nil {
		return api.Task{}, err
	}
	row := rows[0]
	change := changefeed.Change{
		RecordType: api.RecordTypeTask, RecordID: taskID, Audience: access.AudienceAssignee,
		TargetType: api.TargetTypeForm, TargetID: row.Task.FormID, SizeBytes: len(row.Task.Payload),
	}
	if isOpen(row.Task) {
		change.UserID = row.Task.AssigneeID
	}
	return record.ToTask(row), tx.RecordChanges(ctx, change)
}
