package dashboard

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/sliceutil"
)

func TestListDayStartsFollowsDaylightSavingTime(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		timeZone string
		now      string
		expected []string
	}{
		{"Europe/Berlin", "2027-03-29T10:00:00Z", []string{"2027-03-28T00:00:00+01:00", "2027-03-29T00:00:00+02:00"}},
		{"America/Santiago", "2024-09-09T15:00:00Z", []string{"2024-09-08T01:00:00-03:00", "2024-09-09T00:00:00-03:00"}},
		{"Pacific/Auckland", "2027-01-10T12:00:00Z", []string{"2027-01-10T00:00:00+13:00", "2027-01-11T00:00:00+13:00"}},
	} {
		location, err := time.LoadLocation(testCase.timeZone)
		require.NoError(t, err)
		now, err := time.Parse(time.RFC3339, testCase.now)
		require.NoError(t, err)

		actual := sliceutil.Map(listDayStarts(now.In(location), 2), func(start time.Time) string { return start.Format(time.RFC3339) })

		assert.Equal(t, testCase.expected, actual)
	}
}
