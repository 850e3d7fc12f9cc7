package standin

import (
	"net/http/httptest"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"

	"witmark/server/internal/objectstore"
)

// S3Server keeps objects in memory. It does not check signatures.
type S3Server struct {
	*httptest.Server
	Config objectstore.Config
}

// StartS3Server listens on a free loopback port.
func StartS3Server() *S3Server {
	server := httptest.NewServer(gofakes3.New(s3mem.New(), gofakes3.WithAutoBucket(true)).Server())
	return &S3Server{Server: server, Config: objectstore.Config{
		EndpointURL: server.URL, Region: "us-east-1", Bucket: "witmark", AccessKeyID: "development", SecretAccessKey: "development",
	}}
}

// SetS3Variables writes config to the S3_ variables of environment.
func SetS3Variables(environment map[string]string, config objectstore.Config) {
	environment["S3_ENDPOINT_URL"] = config.EndpointURL
	environment["S3_BUCKET"] = config.Bucket
	environment["S3_ACCESS_KEY_ID"] = config.AccessKeyID
	environment["S3_SECRET_ACCESS_KEY"] = config.SecretAccessKey
}
