// Package redisclient connects to Redis with timeouts that suit request handlers.
package redisclient

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/redis/go-redis/v9"
)

// Connect opens a client that honors context deadlines, and checks that Redis answers.
func Connect(ctx context.Context, redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		// The parser's error quotes the URL, password included.
		return nil, errors.New("expected the form redis://[user:password@]host:port[/database]")
	}
	options.ContextTimeoutEnabled = true
	options.DialTimeout = time.Second
	client := redis.NewClient(options)
	if err := client.Ping(ctx).Err(); err != nil {
		return nil, errors.Join(fmt.Errorf("ping Redis: %w", err), client.Close())
	}
	return client, nil
}
