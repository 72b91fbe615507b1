package assistant

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"zameel/internal/model"
)

// Beirut, Cairo, Havana and Santiago change to daylight saving time at midnight.
var zoneNames = []string{
	"UTC", "Asia/Riyadh", "Asia/Tehran", "Asia/Beirut", "Africa/Cairo", "America/Havana", "America/Santiago",
	"Pacific/Kiritimati", "Pacific/Pago_Pago",
}

func drawLocation(t *rapid.T) *time.Location {
	location, err := time.LoadLocation(rapid.SampledFrom(zoneNames).Draw(t, "zone"))
	require.NoError(t, err)
	return location
}

func TestEveryDateEndsWhereTheNextBegins(t *testing.T) {
	for _, zoneName := range zoneNames {
		location, err := time.LoadLocation(zoneName)
		require.NoError(t, err)
		for dayOfYear := 1; dayOfYear <= 365; dayOfYear++ {
			date := time.Date(2027, time.January, dayOfYear, 0, 0, 0, 0, time.UTC)

			end := getEndOfDate(date, location).In(location)

			assert.Equal(t, date.Day(), end.Add(-time.Second).Day(), "%s in %s", date, zoneName)
			assert.NotEqual(t, date.Day(), end.Day(), "%s in %s", date, zoneName)
		}
	}
}

func TestCountResetsOnlyForALaterDateAfterTheDayEnded(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		now := time.Date(2027, time.January, rapid.IntRange(1, 365).Draw(t, "dayOfYear"), 0, 0, 0, 0, time.UTC)
		usage := getCurrentUsage(model.AssistantUsage{}, drawLocation(t), now)
		for range 10 {
			usage.QuestionCount = DailyLimit
			now = now.Add(time.Duration(rapid.IntRange(0, 30*60).Draw(t, "minutes")) * time.Minute)

			next := getCurrentUsage(usage, drawLocation(t), now)

			if next.QuestionCount == 0 {
				require.True(t, next.Date.After(usage.Date))
				require.False(t, now.Before(usage.EndsAt))
			}
			require.True(t, next.EndsAt.After(now))
			usage = next
		}
	})
}
