package submission

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sealsheet/server/internal/apperror"
)

func FuzzParseCursor(f *testing.F) {
	for _, seed := range []string{formatCursor(cursor{receivedAt: time.UnixMicro(1799574000123456), id: uuid.Max}), "", "_", "2027_x"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		position, err := parseCursor(text)
		if err != nil {
			assert.True(t, apperror.HasCode(err, apperror.CodeInvalidRequest))
			return
		}
		assert.Equal(t, text, formatCursor(position))
	})
}
