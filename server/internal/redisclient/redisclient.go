// Package redisclient connects to Redis with timeouts that suit request handlers.
package redisclient

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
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

// SetLogger sends go-redis's own messages, which report connection failures, to logger. It applies to
// the whole process.
func SetLogger(logger *slog.Logger) {
	redis.SetLogger(redisLogger{logger})
}

type redisLogger struct{ logger *slog.Logger }

func (l redisLogger) Printf(ctx context.Context, format string, args ...any) {
	l.logger.WarnContext(ctx, fmt.Sprintf(format, args...))
}
