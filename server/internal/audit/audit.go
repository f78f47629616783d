// Package audit records who did what in a tenant, and lists it for admins.
package audit

import (
	"context"
	"encoding/json"
	"math"
	"strconv"

	"github.com/google/uuid"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
)

const defaultPageSize = 50

// Event describes one action. It holds ids and account data, never ciphertext or a decrypted value.
type Event struct {
	Action     api.AuditAction
	TargetType string
	TargetID   uuid.UUID
	Details    map[string]string
}

// Record stores event in the transaction that performs the action.
// It reads only the TenantID and UserID of actor.
func Record(ctx context.Context, tx *database.Tx, actor access.Actor, event Event) error {
	if event.Details == nil {
		event.Details = map[string]string{}
	}
	details, err := json.Marshal(event.Details)
	if err != nil {
		return err
	}
	return tx.InsertAuditEvent(ctx, dbgen.InsertAuditEventParams{
		TenantID:   actor.TenantID,
		ActorID:    actor.UserID,
		Action:     string(event.Action),
		TargetType: event.TargetType,
		TargetID:   event.TargetID,
		Details:    details,
	})
}

// ListEvents returns one page of the tenant's events, newest first.
func ListEvents(ctx context.Context, db *database.DB, actor access.Actor, params api.ListAuditEventsParams) (api.AuditEventPage, error) {
	page := api.AuditEventPage{Events: []api.AuditEvent{}}
	if err := access.RequireAdmin(actor); err != nil {
		return page, err
	}
	beforeID, err := parseCursor(params.Cursor)
	if err != nil {
		return page, err
	}
	pageSize := defaultPageSize
	if params.Limit != nil {
		pageSize = *params.Limit
	}
	rows, err := db.ListAuditEvents(ctx, dbgen.ListAuditEventsParams{
		TenantID: actor.TenantID,
		BeforeID: beforeID,
		Action:   (*string)(params.Action),
		ActorID:  params.ActorID,
		RowLimit: int32(pageSize) + 1,
	})
	if err != nil {
		return page, err
	}
	if len(rows) > pageSize {
		rows = rows[:pageSize]
		page.NextCursor = new(strconv.FormatInt(rows[pageSize-1].ID, 10))
	}
	for _, row := range rows {
		event := api.AuditEvent{
			ID:         strconv.FormatInt(row.ID, 10),
			Action:     api.AuditAction(row.Action),
			ActorID:    &row.ActorID,
			ActorName:  row.ActorName,
			TargetType: &row.TargetType,
			TargetID:   &row.TargetID,
			CreatedAt:  row.CreatedAt,
		}
		if err := json.Unmarshal(row.Details, &event.Details); err != nil {
			return page, err
		}
		page.Events = append(page.Events, event)
	}
	return page, nil
}

func parseCursor(cursor *string) (int64, error) {
	if cursor == nil {
		return math.MaxInt64, nil
	}
	beforeID, err := strconv.ParseInt(*cursor, 10, 64)
	if err != nil {
		return 0, apperror.New(apperror.CodeInvalidRequest, "cursor is not the nextCursor of an earlier page")
	}
	return beforeID, nil
}
