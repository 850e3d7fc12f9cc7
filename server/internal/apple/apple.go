// Package apple is the client of Sign in with Apple.
package apple

import (
	"context"
	"crypto/ecdsa"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"

	"witmark/server/api"
	"witmark/server/internal/apperror"
	"witmark/server/internal/clock"
	"witmark/server/internal/mail"
)

const (
	requestTimeout       = 3 * time.Second
	clientSecretLifetime = 5 * time.Minute
)

var errNotConfigured = apperror.NewUnavailable("Apple sign-in", errors.New("APPLE_CLIENT_ID is not set"))

// Config identifies the app to Apple. An empty ClientID disables Apple sign-in.
type Config struct {
	IssuerURL string `env:"ISSUER_URL" envDefault:"https://appleid.apple.com"`
	// ClientID is the app's bundle identifier.
	ClientID string `env:"CLIENT_ID"`
	TeamID   string `env:"TEAM_ID"`
	KeyID    string `env:"KEY_ID"`
	// PrivateKey is the PEM content of the key's .p8 file.
	PrivateKey string `env:"PRIVATE_KEY"`
}

// Identity is the content of a valid identity token.
type Identity struct {
	Subject string
	// VerifiedEmail is normalized, and nil unless Apple has verified it.
	VerifiedEmail *string
}

// Client verifies identity tokens, and obtains and revokes refresh tokens.
type Client struct {
	config     Config
	clock      clock.Clock
	httpClient *http.Client
	verifier   *oidc.IDTokenVerifier
	privateKey *ecdsa.PrivateKey
}

// NewClient makes no request, so the server starts while Apple is unreachable.
func NewClient(config Config, clock clock.Clock) (*Client, error) {
	client := &Client{config: config, clock: clock, httpClient: &http.Client{Timeout: requestTimeout}}
	if config.ClientID == "" {
		return client, nil
	}
	if config.TeamID == "" || config.KeyID == "" {
		return nil, errors.New("APPLE_CLIENT_ID requires APPLE_TEAM_ID and APPLE_KEY_ID")
	}
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(config.PrivateKey))
	if err != nil {
		return nil, fmt.Errorf("parse APPLE_PRIVATE_KEY: %w", err)
	}
	keySet := oidc.NewRemoteKeySet(oidc.ClientContext(context.Background(), client.httpClient), config.IssuerURL+"/auth/keys")
	client.privateKey = privateKey
	client.verifier = oidc.NewVerifier(config.IssuerURL, keySet, &oidc.Config{ClientID: config.ClientID, Now: clock.Now})
	return client, nil
}

// VerifyIdentityToken checks the signature, issuer, audience, expiry and nonce of identityToken.
func (c *Client) VerifyIdentityToken(ctx context.Context, identityToken, rawNonce string) (Identity, error) {
	if c.config.ClientID == "" {
		return Identity{}, errNotConfigured
	}
	token, err := c.verifier.Verify(ctx, identityToken)
	// go-oidc has no error type for a failed key download.
	if err != nil && strings.HasPrefix(err.Error(), "failed to verify signature: fetching keys") {
		return Identity{}, apperror.NewUnavailable("Apple sign-in", err)
	}
	if err != nil {
		return Identity{}, newInvalidTokenError(err)
	}
	nonceHash := sha256.Sum256([]byte(rawNonce))
	if token.Nonce != hex.EncodeToString(nonceHash[:]) {
		return Identity{}, newInvalidTokenError(errors.New("the nonce claim is not the SHA-256 of nonce"))
	}
	return readIdentity(token)
}

func readIdentity(token *oidc.IDToken) (Identity, error) {
	var claims struct {
		Email string `json:"email"`
		// Apple sends a boolean or a string.
		EmailVerified any `json:"email_verified"`
	}
	if err := token.Claims(&claims); err != nil {
		return Identity{}, newInvalidTokenError(err)
	}
	if token.Subject == "" {
		return Identity{}, newInvalidTokenError(errors.New("the sub claim is empty"))
	}
	identity := Identity{Subject: token.Subject}
	isVerified := claims.EmailVerified == true || claims.EmailVerified == "true"
	if email, err := mail.NormalizeAddress(claims.Email); err == nil && isVerified {
		identity.VerifiedEmail = &email
	}
	return identity, nil
}

func newInvalidTokenError(cause error) error {
	return &apperror.Error{Code: api.ErrorCodeAppleTokenInvalid, Message: "identityToken: verification failed", Cause: cause}
}

// ExchangeCode returns the refresh token for a single-use authorization code.
func (c *Client) ExchangeCode(ctx context.Context, authorizationCode string) (string, error) {
	clientSecret, err := c.signClientSecret()
	if err != nil {
		return "", err
	}
	oauthConfig := oauth2.Config{
		ClientID:     c.config.ClientID,
		ClientSecret: clientSecret,
		Endpoint:     oauth2.Endpoint{TokenURL: c.config.IssuerURL + "/auth/token", AuthStyle: oauth2.AuthStyleInParams},
	}
	token, err := oauthConfig.Exchange(oidc.ClientContext(ctx, c.httpClient), authorizationCode)
	if err != nil {
		return "", fmt.Errorf("exchange Apple authorization code: %w", err)
	}
	return token.RefreshToken, nil
}

// RevokeToken ends the user's authorization of the app at Apple.
func (c *Client) RevokeToken(ctx context.Context, refreshToken string) error {
	clientSecret, err := c.signClientSecret()
	if err != nil {
		return err
	}
	form := url.Values{
		"client_id":       {c.config.ClientID},
		"client_secret":   {clientSecret},
		"token":           {refreshToken},
		"token_type_hint": {"refresh_token"},
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.config.IssuerURL+"/auth/revoke", strings.NewReader(form.Encode()))
	if err != nil {
		return fmt.Errorf("create Apple revocation request: %w", err)
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := c.httpClient.Do(request)
	if err != nil {
		return fmt.Errorf("revoke Apple token: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("revoke Apple token: status=%d", response.StatusCode)
	}
	return nil
}

func (c *Client) signClientSecret() (string, error) {
	if c.config.ClientID == "" {
		return "", errNotConfigured
	}
	now := c.clock.Now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": c.config.TeamID,
		"sub": c.config.ClientID,
		"aud": c.config.IssuerURL,
		"iat": now.Unix(),
		"exp": now.Add(clientSecretLifetime).Unix(),
	})
	token.Header["kid"] = c.config.KeyID
	clientSecret, err := token.SignedString(c.privateKey)
	if err != nil {
		return "", fmt.Errorf("sign Apple client secret: %w", err)
	}
	return clientSecret, nil
}
