package calendar_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"witmark/server/internal/calendar"
	"witmark/server/internal/testsupport"
)

func TestLoadZoneRefusesNamesOutsideTheIANADatabase(t *testing.T) {
	for _, name := range []string{"", "Local", "localtime", "posix/UTC", "Europe//Paris", "../etc/passwd", "Mars/Olympus", "Europe", "+02:00"} {
		_, err := calendar.LoadZone(name)
		require.ErrorContains(t, err, "timezone", "name=%q", name)
	}
}

func TestLoadZoneAcceptsEveryFormOfIANAName(t *testing.T) {
	for _, name := range []string{"UTC", "Asia/Calcutta", "Etc/GMT+12", "America/Port-au-Prince", "America/Argentina/Buenos_Aires"} {
		zone, err := calendar.LoadZone(name)
		require.NoError(t, err)
		require.Equal(t, name, zone.String())
	}
}

func TestFindNextReset(t *testing.T) {
	cases := []struct{ name, zone, instant, expected string }{
		{"at midnight", "UTC", "2027-01-08T00:00:00Z", "2027-01-09T00:00:00Z"},
		{"45-minute offset", "Asia/Kathmandu", "2027-01-08T12:00:00+05:45", "2027-01-09T00:00:00+05:45"},
		{"23-hour day", "America/New_York", "2027-03-14T00:00:00-05:00", "2027-03-15T00:00:00-04:00"},
		{"25-hour day", "America/New_York", "2027-11-07T00:00:00-04:00", "2027-11-08T00:00:00-05:00"},
		{"skipped midnight", "America/Santiago", "2027-09-04T23:30:00-04:00", "2027-09-05T01:00:00-03:00"},
		{"repeated midnight", "America/Havana", "2024-11-02T12:00:00-04:00", "2024-11-03T00:00:00-04:00"},
		{"skipped date", "Pacific/Apia", "2011-12-29T12:00:00-10:00", "2011-12-31T00:00:00+14:00"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			zone, err := calendar.LoadZone(testCase.zone)
			require.NoError(t, err)

			actual := calendar.FindNextReset(testsupport.ParseTime(t, testCase.instant), zone)

			require.Equal(t, testsupport.ParseTime(t, testCase.expected), actual)
		})
	}
}

func TestLocalDateChangesExactlyAtTheNextReset(t *testing.T) {
	zoneNames := []string{"America/Santiago", "America/Nuuk", "Africa/Cairo", "Australia/Lord_Howe", "Pacific/Kiritimati", "Etc/GMT+12"}
	rapid.Check(t, func(t *rapid.T) {
		zone, err := calendar.LoadZone(rapid.SampledFrom(zoneNames).Draw(t, "zone"))
		require.NoError(t, err)
		instant := time.Unix(rapid.Int64Range(1_700_000_000, 2_100_000_000).Draw(t, "unixSeconds"), 0)
		date := calendar.ToLocalDate(instant, zone)

		reset := calendar.FindNextReset(instant, zone)

		require.Equal(t, date, calendar.ToLocalDate(reset.Add(-time.Nanosecond), zone))
		require.Equal(t, date.AddDate(0, 0, 1), calendar.ToLocalDate(reset, zone))
	})
}
