package submission

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"sealsheet/server/internal/apperror"
)

// cursor is the sort key of the last submission of an export page.
type cursor struct {
	receivedAt time.Time
	id         uuid.UUID
}

func formatCursor(position cursor) string {
	return position.receivedAt.UTC().Format(time.RFC3339Nano) + "_" + position.id.String()
}

func parseCursor(text string) (cursor, error) {
	timeText, idText, _ := strings.Cut(text, "_")
	receivedAt, timeErr := time.Parse(time.RFC3339Nano, timeText)
	id, idErr := uuid.Parse(idText)
	position := cursor{receivedAt: receivedAt, id: id}
	if timeErr != nil || idErr != nil || formatCursor(position) != text {
		return cursor{}, apperror.New(apperror.CodeInvalidRequest, "cursor is not the nextCursor of an earlier page")
	}
	return position, nil
}
