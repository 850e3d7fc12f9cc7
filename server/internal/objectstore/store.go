// Package objectstore keeps users' files in a private bucket of an S3-compatible store.
package objectstore

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net/url"
	"time"

	"github.com/minio/minio-go/v7"
	"github.com/minio/minio-go/v7/pkg/credentials"

	"witmark/server/api"
	"witmark/server/internal/apperror"
)

const (
	operationTimeout = 5 * time.Second
	maxAttemptCount  = 2
)

// Config names the bucket, which must exist.
type Config struct {
	EndpointURL     string `env:"ENDPOINT_URL,notEmpty"`
	Region          string `env:"REGION" envDefault:"us-east-1"`
	Bucket          string `env:"BUCKET,notEmpty"`
	AccessKeyID     string `env:"ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"SECRET_ACCESS_KEY,notEmpty"`
}

// Store reads and writes whole objects. Failures are service_unavailable errors.
type Store struct {
	client *minio.Client
	bucket string
}

// NewStore validates config without connecting.
func NewStore(config Config) (*Store, error) {
	client, err := NewClient(config)
	return &Store{client: client, bucket: config.Bucket}, err
}

// NewClient returns an S3 client for the endpoint of config.
func NewClient(config Config) (*minio.Client, error) {
	endpoint, err := url.Parse(config.EndpointURL)
	if err != nil || (endpoint.Scheme != "https" && endpoint.Scheme != "http") {
		return nil, errors.New("S3_ENDPOINT_URL must have the form https://host[:port]")
	}
	client, err := minio.New(endpoint.Host, &minio.Options{
		Creds:      credentials.NewStaticV4(config.AccessKeyID, config.SecretAccessKey, ""),
		Secure:     endpoint.Scheme == "https",
		Region:     config.Region,
		MaxRetries: maxAttemptCount,
	})
	if err != nil {
		return nil, fmt.Errorf("create client for S3_ENDPOINT_URL: %w", err)
	}
	return client, nil
}

// PutObject stores content under key.
func (s *Store) PutObject(ctx context.Context, key, contentType string, content []byte) error {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	// Content-MD5 protects the content on every store; chunked signatures are not universal.
	options := minio.PutObjectOptions{ContentType: contentType, SendContentMd5: true, DisableContentSha256: true, DisableMultipart: true}
	_, err := s.client.PutObject(ctx, s.bucket, key, bytes.NewReader(content), int64(len(content)), options)
	return convertError(err)
}

// GetObject returns the content of key, or a not_found error.
func (s *Store) GetObject(ctx context.Context, key string) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	object, err := s.client.GetObject(ctx, s.bucket, key, minio.GetObjectOptions{})
	if err != nil {
		return nil, convertError(err)
	}
	defer object.Close()
	content, err := io.ReadAll(object)
	return content, convertError(err)
}

// DeleteObject deletes key. Deleting a missing object succeeds.
func (s *Store) DeleteObject(ctx context.Context, key string) error {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	return convertError(s.client.RemoveObject(ctx, s.bucket, key, minio.RemoveObjectOptions{}))
}

func convertError(err error) error {
	switch {
	case err == nil:
		return nil
	case minio.ToErrorResponse(err).Code == minio.NoSuchKey:
		return apperror.New(api.ErrorCodeNotFound, "the file does not exist")
	default:
		return apperror.NewUnavailable("file storage", err)
	}
}
