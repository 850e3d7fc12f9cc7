package apitest

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"time"

	"github.com/minio/minio-go/v7"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/internal/objectstore"
	"witmark/server/internal/testsupport"
)

// WaitUntil polls condition, and fails the test if it does not become true.
func (s *Server) WaitUntil(condition func() bool) {
	s.t.Helper()
	testsupport.WaitUntil(s.t, condition)
}

// NewAppleSignInRequest returns what the app sends after Apple has authenticated subject.
func (s *Server) NewAppleSignInRequest(subject string, extraClaims map[string]any) api.AppleSignInRequest {
	s.t.Helper()
	const nonce = "raw-nonce"
	identityToken, err := s.StandIns.Apple.IssueIdentityToken(subject, nonce, extraClaims)
	require.NoError(s.t, err)
	return api.AppleSignInRequest{
		IdentityToken: identityToken, Nonce: nonce, AuthorizationCode: new(s.StandIns.Apple.IssueAuthorizationCode(subject)),
	}
}

// IssueReceipt returns a receipt of a subscription that expires after remainingDuration.
func (s *Server) IssueReceipt(originalTransactionID string, remainingDuration time.Duration) api.EntitlementRequest {
	s.t.Helper()
	receipt, err := s.StandIns.Receipts.IssueReceipt(originalTransactionID, "monthly", s.Clock.Now().Add(remainingDuration))
	require.NoError(s.t, err)
	return api.EntitlementRequest{Receipt: receipt}
}

// ListObjectKeys returns the keys in the server's bucket.
func (s *Server) ListObjectKeys() []string {
	s.t.Helper()
	client, err := objectstore.NewClient(s.Config.S3)
	require.NoError(s.t, err)
	var keys []string
	for object := range client.ListObjectsIter(s.t.Context(), s.Config.S3.Bucket, minio.ListObjectsOptions{Recursive: true}) {
		require.NoError(s.t, object.Err)
		keys = append(keys, object.Key)
	}
	return keys
}

// UploadPhoto sends content as the profile photo.
func (u *User) UploadPhoto(content []byte) *Response {
	u.t.Helper()
	return u.Send(http.MethodPut, "/me/photo", content, Header{"Content-Type", "image/png"})
}

// UploadValidPhoto sends a small PNG image as the profile photo.
func (u *User) UploadValidPhoto() *Response {
	u.t.Helper()
	var content bytes.Buffer
	require.NoError(u.t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 8, 8))))
	return u.UploadPhoto(content.Bytes())
}

// ExportData requests an export, and returns its status once the job has processed it.
func (u *User) ExportData() api.DataExportStatus {
	u.t.Helper()
	status := Decode[api.DataExport](u.Post("/me/export", nil)).Status
	u.server.WaitUntil(func() bool {
		status = Decode[api.DataExport](u.Get("/me/export")).Status
		return status != api.DataExportStatusPending
	})
	return status
}
