package apitest

import (
	"context"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/minio/minio-go/v7"
	"github.com/stretchr/testify/require"

	"witmark/server/dev/standin"
	"witmark/server/internal/objectstore"
)

// NewBucket creates an empty bucket for one test. It is on the S3 server of TEST_S3_ENDPOINT_URL,
// TEST_S3_ACCESS_KEY_ID and TEST_S3_SECRET_ACCESS_KEY if they are set, and otherwise on a stand-in.
func NewBucket(t testing.TB) objectstore.Config {
	t.Helper()
	if os.Getenv("TEST_S3_ENDPOINT_URL") == "" {
		server := standin.StartS3Server()
		t.Cleanup(server.Close)
		return server.Config
	}
	config := objectstore.Config{
		EndpointURL:     os.Getenv("TEST_S3_ENDPOINT_URL"),
		Region:          "us-east-1",
		Bucket:          "witmark-test-" + uuid.NewString(),
		AccessKeyID:     os.Getenv("TEST_S3_ACCESS_KEY_ID"),
		SecretAccessKey: os.Getenv("TEST_S3_SECRET_ACCESS_KEY"),
	}
	client, err := objectstore.NewClient(config)
	require.NoError(t, err)
	require.NoError(t, client.MakeBucket(t.Context(), config.Bucket, minio.MakeBucketOptions{}))
	t.Cleanup(func() {
		ctx := context.Background()
		objects := client.ListObjects(ctx, config.Bucket, minio.ListObjectsOptions{Recursive: true})
		for failure := range client.RemoveObjects(ctx, config.Bucket, objects, minio.RemoveObjectsOptions{}) {
			require.NoError(t, failure.Err)
		}
		require.NoError(t, client.RemoveBucket(ctx, config.Bucket))
	})
	return config
}

// WithBucket makes the server store its files in the bucket of config.
func WithBucket(config objectstore.Config) Option {
	return func(setup *Setup) { standin.SetS3Variables(setup.Environment, config) }
}
