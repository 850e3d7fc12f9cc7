package testsupport

import (
	"cmp"
	"context"
	"crypto/rand"
	"os"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"

	"witmark/server/internal/redisclient"
)

// GetRedisURL returns REDIS_URL, or the local default.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379")
}

// NewRedis returns a client and a unique prefix for keys, queues and channels. Keys that contain
// the prefix are deleted when the test ends.
func NewRedis(t testing.TB) (client *redis.Client, prefix string) {
	t.Helper()
	client, err := redisclient.Connect(t.Context(), GetRedisURL())
	require.NoError(t, err)
	prefix = "witmark_test_" + rand.Text()
	t.Cleanup(func() {
		DeleteRedisKeys(client, prefix)
		_ = client.Close()
	})
	return client, prefix
}

// DeleteRedisKeys deletes the keys that contain prefix, and its job queue.
func DeleteRedisKeys(client *redis.Client, prefix string) {
	ctx := context.Background()
	keys := client.Scan(ctx, 0, "*"+prefix+"*", 1000).Iterator()
	for keys.Next(ctx) {
		client.Del(ctx, keys.Val())
	}
	client.SRem(ctx, "asynq:queues", prefix)
}
