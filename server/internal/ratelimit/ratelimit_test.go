package ratelimit_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/internal/apperror"
	"witmark/server/internal/ratelimit"
	"witmark/server/internal/testsupport"
)

var rule = ratelimit.Rule{Name: "example", Count: 2, Period: time.Hour}

func newExhaustedLimiter(t *testing.T, subject string) *ratelimit.Limiter {
	limiter := ratelimit.NewLimiter(testsupport.NewRedis(t))
	for range rule.Count {
		require.NoError(t, limiter.Consume(t.Context(), rule, subject))
	}
	return limiter
}

func TestConsumeRefusesEventsPastTheCount(t *testing.T) {
	err := newExhaustedLimiter(t, "first").Consume(t.Context(), rule, "first")

	require.Equal(t, api.ErrorCodeRateLimited, apperror.GetCode(err))
}

func TestSubjectsHaveSeparateCounters(t *testing.T) {
	require.NoError(t, newExhaustedLimiter(t, "first").Consume(t.Context(), rule, "second"))
}

func TestCheckRefusesAnExhaustedSubject(t *testing.T) {
	err := newExhaustedLimiter(t, "first").Check(t.Context(), rule, "first")

	require.Equal(t, api.ErrorCodeRateLimited, apperror.GetCode(err))
}

func TestCheckCountsNoEvent(t *testing.T) {
	limiter := ratelimit.NewLimiter(testsupport.NewRedis(t))

	for range rule.Count + 1 {
		require.NoError(t, limiter.Check(t.Context(), rule, "first"))
	}
}
