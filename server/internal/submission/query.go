package submission

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/database"
)

const (
	finalCondition   = "is_current AND review_state <> 'returned'"
	pendingCondition = "is_current AND review_state = 'pending'"
	sizeExpression   = "octet_length(payload) + coalesce(octet_length(review_comment), 0)"
)

// Filter holds the filters that the list, the export and the counts share.
type Filter = api.CountSubmissionsParams

// query is a WHERE clause over submissions. It names only the filters in use, which lets PostgreSQL
// choose an index for them; a static query with optional parameters would not.
type query struct {
	conditions []string
	arguments  pgx.StrictNamedArgs
}

// listEntry locates a submission in a list, without its content.
type listEntry struct {
	ID         uuid.UUID
	ReceivedAt time.Time
	SizeBytes  int
}

// newQuery selects the submissions that match filter and that the actor may read.
func newQuery(ctx context.Context, tx *database.Tx, actor access.Actor, filter Filter) (*query, error) {
	q := &query{arguments: pgx.StrictNamedArgs{}}
	addFilter(q, "tenant_id = @tenant_id AND NOT is_deleted", "tenant_id", &actor.TenantID)
	if access.NeedsFormRestriction(actor, filter.FormID, filter.UserID) {
		formIDs, err := access.ListReadableFormIDs(ctx, tx.Queries, actor, filter.FormID)
		if err != nil {
			return nil, err
		}
		addFilter(q, "form_id = ANY (@form_ids)", "form_ids", &formIDs)
	}
	addFilter(q, "form_id = @form_id", "form_id", filter.FormID)
	addFilter(q, "user_id = @user_id", "user_id", filter.UserID)
	addFilter(q, "review_state = @review_state", "review_state", (*string)(filter.ReviewState))
	addFilter(q, "received_at >= @received_from", "received_from", filter.ReceivedFrom)
	addFilter(q, "received_at < @received_before", "received_before", filter.ReceivedBefore)
	addFilter(q, "is_current = @is_current", "is_current", filter.IsCurrent)
	return q, nil
}

// addFilter adds condition, which refers to value as @name, unless value is nil.
func addFilter[T any](q *query, condition, name string, value *T) {
	if value != nil {
		q.conditions = append(q.conditions, condition)
		q.arguments[name] = *value
	}
}

func (q *query) addRoot(rootID *uuid.UUID) {
	// The comparisons of id with root_id let the primary key and the partial index find the rows.
	addFilter(q, "((id = @root_id AND root_id = id) OR (root_id = @root_id AND root_id <> id))", "root_id", rootID)
}

func (q *query) addFinal() {
	q.conditions = append(q.conditions, finalCondition)
}

func (q *query) addCursor(after cursor, order *api.SortOrder) {
	operator := "<"
	if isOldestFirst(order) {
		operator = ">"
	}
	addFilter(q, "(received_at, id) "+operator+" (@after_time, @after_id)", "after_time", &after.receivedAt)
	q.arguments["after_id"] = after.id
}

func (q *query) listEntries(ctx context.Context, tx *database.Tx, order *api.SortOrder, offset, limit int) ([]listEntry, error) {
	direction := "DESC"
	if isOldestFirst(order) {
		direction = "ASC"
	}
	statement := fmt.Sprintf(
		"SELECT id, received_at, %s FROM submissions WHERE %s ORDER BY received_at %s, id %[3]s OFFSET %d LIMIT %d",
		sizeExpression, strings.Join(q.conditions, " AND "), direction, offset, limit,
	)
	rows, err := tx.Pgx.Query(ctx, statement, pgx.QueryExecModeCacheDescribe, q.arguments)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowToStructByPos[listEntry])
}

func (q *query) countRows(ctx context.Context, tx *database.Tx) (counts api.SubmissionCounts, err error) {
	statement := fmt.Sprintf(
		"SELECT count(*), count(*) FILTER (WHERE %s), count(*) FILTER (WHERE %s) FROM submissions WHERE %s",
		finalCondition, pendingCondition, strings.Join(q.conditions, " AND "),
	)
	err = tx.Pgx.QueryRow(ctx, statement, pgx.QueryExecModeCacheDescribe, q.arguments).
		Scan(&counts.TotalCount, &counts.FinalCount, &counts.PendingCount)
	return counts, err
}

func isOldestFirst(order *api.SortOrder) bool {
	return order != nil && *order == api.SortOrderOldest
}
