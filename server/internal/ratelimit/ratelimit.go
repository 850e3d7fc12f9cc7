// Package ratelimit limits request rates across server instances, through Redis.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"witmark/server/internal/apperror"
)

const redisTimeout = 2 * time.Second

// Rule allows each subject a burst of Count events, refilled evenly over Period.
type Rule struct {
	// Name is part of the Redis key and of the error message.
	Name   string
	Count  int
	Period time.Duration
}

// Limiter applies rules to subjects such as a user id or an IP address.
type Limiter struct {
	limiter   *redis_rate.Limiter
	keyPrefix string
}

// NewLimiter returns a Limiter whose counters are shared by every instance with the same keyPrefix.
func NewLimiter(client *redis.Client, keyPrefix string) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(client), keyPrefix: keyPrefix}
}

// Consume counts one event. It returns a rate limit error if subject has none left, and a service
// unavailable error if Redis does not answer.
func (l *Limiter) Consume(ctx context.Context, rule Rule, subject string) error {
	result, err := l.countEvents(ctx, rule, subject, 1)
	if err != nil {
		return err
	}
	if result.Allowed == 0 {
		return apperror.NewRateLimited(rule.Name, result.RetryAfter)
	}
	return nil
}

// Check returns the error that Consume would return, without counting an event.
func (l *Limiter) Check(ctx context.Context, rule Rule, subject string) error {
	result, err := l.countEvents(ctx, rule, subject, 0)
	if err != nil {
		return err
	}
	if result.Remaining == 0 {
		return apperror.NewRateLimited(rule.Name, rule.Period/time.Duration(rule.Count))
	}
	return nil
}

func (l *Limiter) countEvents(ctx context.Context, rule Rule, subject string, eventCount int) (*redis_rate.Result, error) {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	limit := redis_rate.Limit{Rate: rule.Count, Burst: rule.Count, Period: rule.Period}
	// Hashing keeps e-mail and IP addresses out of the key names.
	key := fmt.Sprintf("%s:%s:%x", l.keyPrefix, rule.Name, sha256.Sum256([]byte(subject)))
	result, err := l.limiter.AllowN(ctx, key, limit, eventCount)
	if err != nil {
		return nil, apperror.NewUnavailable("the rate limiter", err)
	}
	return result, nil
}
