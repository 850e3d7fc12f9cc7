package objectstore_test

import (
	"bytes"
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/apperror"
	"witmark/server/internal/objectstore"
	"witmark/server/internal/testsupport"
)

const key = "photos/example.jpg"

func newStoreWithObject(t *testing.T, config objectstore.Config, content []byte) *objectstore.Store {
	store, err := objectstore.NewStore(config)
	require.NoError(t, err)
	require.NoError(t, store.PutObject(t.Context(), key, "image/jpeg", content))
	return store
}

func TestLargeObjectIsReadBackUnchanged(t *testing.T) {
	// Above 16 MiB, minio-go would by default switch to a multipart upload.
	expected := make([]byte, 17<<20)
	_, err := rand.NewChaCha8([32]byte{}).Read(expected)
	require.NoError(t, err)

	actual, err := newStoreWithObject(t, apitest.NewBucket(t), expected).GetObject(t.Context(), key)

	require.NoError(t, err)
	require.True(t, bytes.Equal(expected, actual))
}

func TestDeletingAMissingObjectSucceeds(t *testing.T) {
	store := newStoreWithObject(t, apitest.NewBucket(t), []byte("content"))

	require.NoError(t, store.DeleteObject(t.Context(), "missing"))
}

func TestObjectIsDeletedWhenDue(t *testing.T) {
	t.Parallel()
	pool, store := testsupport.NewPool(t), newStoreWithObject(t, apitest.NewBucket(t), []byte("content"))
	require.NoError(t, objectstore.ScheduleDeletion(t.Context(), pool, key, testsupport.StartTime))

	require.NoError(t, store.DeleteDueObjects(t.Context(), pool, testsupport.StartTime))

	_, err := store.GetObject(t.Context(), key)
	require.Equal(t, api.ErrorCodeNotFound, apperror.GetCode(err))
}

func TestObjectIsKeptUntilDue(t *testing.T) {
	t.Parallel()
	pool, store := testsupport.NewPool(t), newStoreWithObject(t, apitest.NewBucket(t), []byte("content"))
	require.NoError(t, objectstore.ScheduleDeletion(t.Context(), pool, key, testsupport.StartTime.AddDate(0, 0, 1)))

	require.NoError(t, store.DeleteDueObjects(t.Context(), pool, testsupport.StartTime))

	_, err := store.GetObject(t.Context(), key)
	require.NoError(t, err)
}
