package dailylimit_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"witmark/server/internal/calendar"
	"witmark/server/internal/dailylimit"
	"witmark/server/internal/player"
	"witmark/server/internal/testsupport"
)

func drawDuration(t *rapid.T, maxHours int, label string) time.Duration {
	return time.Duration(rapid.IntRange(0, maxHours).Draw(t, label)) * time.Hour
}

func TestEachDateAllowsExactlyTenOpensInAnyMixOfZones(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		var usage dailylimit.Usage
		now := testsupport.StartTime
		openCountByDate := map[time.Time]int{}

		for range 100 {
			now = now.Add(drawDuration(t, 2, "elapsedHours"))
			zone := time.FixedZone("", rapid.IntRange(-12, 14).Draw(t, "offsetHours")*60*60)
			date := calendar.ToLocalDate(now, zone)
			openCountByDate[date]++

			_, err := usage.ChargeOpen(player.Player{}, dailylimit.Open{OpenedAt: now, ReceivedAt: now, Zone: zone})

			require.Equal(t, openCountByDate[date] <= 10, err == nil)
		}
	})
}

func TestClaimingEarlierTimesAtMostDoublesADaysOpens(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		var usage dailylimit.Usage
		now := testsupport.StartTime
		formerMember := player.Player{MembershipExpiresAt: new(now.Add(-drawDuration(t, 200, "lapsedHours")))}

		acceptedCount := 0
		for range 60 {
			open := dailylimit.Open{OpenedAt: now.Add(-drawDuration(t, 200, "ageHours")), ReceivedAt: now, Zone: time.UTC}
			if _, err := usage.ChargeOpen(formerMember, open); err == nil {
				acceptedCount++
			}
		}

		require.LessOrEqual(t, acceptedCount, 20)
	})
}
