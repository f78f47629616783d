package blob_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/blob"
)

func TestLimitFitsAnEncryptedDocumentOf500MB(t *testing.T) {
	t.Parallel()
	_, err := blob.ParseRange("", 3+500*(12+1024*1024+16))

	assert.NoError(t, err)
}

func TestInvalidRangesAreRefused(t *testing.T) {
	t.Parallel()
	for contentRange, expected := range map[string]apperror.Code{
		"bytes 0-99/*":                       apperror.CodeInvalidRequest,
		"bytes=0-99/1000":                    apperror.CodeInvalidRequest,
		"bytes -1-98/1000":                   apperror.CodeInvalidRequest,
		"bytes 0-100/1000":                   apperror.CodeInvalidRequest,
		"bytes 901-1000/1000":                apperror.CodeInvalidRequest,
		"bytes 0-99/99999999999999999999999": apperror.CodeInvalidRequest,
		"bytes 0-99/999999999999":            apperror.CodePayloadTooLarge,
	} {
		_, err := blob.ParseRange(contentRange, 100)

		assert.True(t, apperror.HasCode(err, expected), "%s: %v", contentRange, err)
	}
}

func FuzzParseRange(f *testing.F) {
	f.Add("", int64(100))
	f.Add("", int64(-1))
	f.Add("bytes 100-199/1000", int64(100))
	f.Add("bytes 5-4/1000", int64(0))
	f.Fuzz(func(t *testing.T, contentRange string, contentLength int64) {
		actual, err := blob.ParseRange(contentRange, contentLength)
		if err != nil {
			require.ErrorAs(t, err, new(*apperror.Error))
			return
		}
		assert.Equal(t, contentLength, actual.Length)
		assert.Positive(t, actual.Length)
		assert.GreaterOrEqual(t, actual.Start, int64(0))
		assert.LessOrEqual(t, actual.End(), actual.TotalBytes)
		assert.LessOrEqual(t, actual.TotalBytes, blob.MaxBlobBytes)
	})
}
