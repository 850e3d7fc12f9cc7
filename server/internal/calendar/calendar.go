// Package calendar converts between instants and local dates in IANA time zones.
//
// A date is a time.Time at midnight UTC, which is how pgx reads and writes a date column.
package calendar

import (
	"regexp"
	"sort"
	"sync"
	"time"
	_ "time/tzdata" // The production image has no zone files.

	"witmark/server/internal/apperror"
)

// zoneNamePattern excludes the file paths that time.LoadLocation also accepts, such as
// "localtime", "posix/UTC" and "Europe//Paris".
var zoneNamePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*){0,2}$`)

// zonesByName caches time.LoadLocation, which parses the zone file on every call.
var zonesByName sync.Map

// LoadZone returns the IANA time zone called name, or an invalid request error for "timezone".
func LoadZone(name string) (*time.Location, error) {
	if zone, ok := zonesByName.Load(name); ok {
		return zone.(*time.Location), nil
	}
	if name != "Local" && zoneNamePattern.MatchString(name) {
		if zone, err := time.LoadLocation(name); err == nil {
			zonesByName.Store(name, zone)
			return zone, nil
		}
	}
	return nil, apperror.NewInvalidField("timezone", "%q is not an IANA time zone", name)
}

// ValidateOptionalZone returns the error of LoadZone for a name that is present.
func ValidateOptionalZone(name *string) error {
	if name == nil {
		return nil
	}
	_, err := LoadZone(*name)
	return err
}

// ToLocalDate returns the calendar date of instant in zone.
func ToLocalDate(instant time.Time, zone *time.Location) time.Time {
	year, month, day := instant.In(zone).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// FindStartOfDate returns the first instant whose local date in zone is date or later.
//
// It searches instead of calling time.Date, because a daylight saving change can skip or repeat
// midnight, and time.Date leaves its result unspecified in both cases.
func FindStartOfDate(date time.Time, zone *time.Location) time.Time {
	const searchMinuteCount = 48 * 60
	earliest := date.Add(-24 * time.Hour)
	minuteCount := sort.Search(searchMinuteCount, func(minute int) bool {
		return !ToLocalDate(earliest.Add(time.Duration(minute)*time.Minute), zone).Before(date)
	})
	return earliest.Add(time.Duration(minuteCount) * time.Minute)
}

// FindNextReset returns the instant at which the local date of instant ends in zone.
func FindNextReset(instant time.Time, zone *time.Location) time.Time {
	return FindStartOfDate(ToLocalDate(instant, zone).AddDate(0, 0, 1), zone)
}
