//go:build s3server

// These tests need the S3 server of the TEST_S3_ variables, because the stand-in checks no signature.

package objectstore_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/apperror"
	"witmark/server/internal/objectstore"
)

func TestUnsignedRequestCannotReadAnObject(t *testing.T) {
	config := apitest.NewBucket(t)
	newStoreWithObject(t, config, []byte("content"))

	response, err := http.Get(config.EndpointURL + "/" + config.Bucket + "/" + key)

	require.NoError(t, err)
	defer response.Body.Close()
	require.Equal(t, http.StatusForbidden, response.StatusCode)
}

func TestWrongSecretKeyIsReportedAsAnOutage(t *testing.T) {
	config := apitest.NewBucket(t)
	newStoreWithObject(t, config, []byte("content"))
	config.SecretAccessKey = "wrong"
	store, err := objectstore.NewStore(config)
	require.NoError(t, err)

	_, err = store.GetObject(t.Context(), key)

	require.Equal(t, api.ErrorCodeServiceUnavailable, apperror.GetCode(err))
}
