package apitest

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/internal/testsupport"
)

// User is a signed-in user. Each request carries a new access token, so the clock can be changed.
type User struct {
	*Client
	ID uuid.UUID
}

// CreateUser inserts a free user in UTC with a display name.
func (s *Server) CreateUser() *User {
	s.t.Helper()
	return s.CreateUserWith(testsupport.User{})
}

// CreateUserWith inserts a user with the given columns.
func (s *Server) CreateUserWith(columns testsupport.User) *User {
	s.t.Helper()
	return s.SignInAs(testsupport.CreateUser(s.t, s.Pool, columns).ID)
}

// SignInAs returns a client of this instance for an existing user.
func (s *Server) SignInAs(userID uuid.UUID) *User {
	client := *s.Client
	client.userID = userID
	return &User{Client: &client, ID: userID}
}

// RequestEmailCode asks for a sign-in code and reads it from the SMTP sink.
func (s *Server) RequestEmailCode(email string) string {
	s.t.Helper()
	s.Post("/auth/email/start", api.EmailStartRequest{Email: email}).RequireStatus(http.StatusNoContent)
	received, ok := s.StandIns.Mail.FindNewestCode(email)
	require.True(s.t, ok, "no message reached email=%s", email)
	return received.Code
}

// SignInByEmail signs in as the app does.
func (s *Server) SignInByEmail(email string) api.TokenPair {
	s.t.Helper()
	return Decode[api.TokenPair](s.Post("/auth/email/verify", api.EmailVerifyRequest{Email: email, Code: s.RequestEmailCode(email)}))
}
