package auth

import (
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"witmark/server/api"
	"witmark/server/internal/apperror"
	"witmark/server/internal/clock"
)

const (
	accessTokenLifetime  = 15 * time.Minute
	refreshTokenLifetime = 90 * 24 * time.Hour

	issuerName      = "witmark"
	accessAudience  = "access"
	refreshAudience = "refresh"
)

// AccessClaims is the content of a valid access token.
type AccessClaims struct {
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// refreshClaims links a refresh token to its session and to the token that was exchanged for it.
type refreshClaims struct {
	jwt.RegisteredClaims
	SessionID     uuid.UUID `json:"session_id"`
	TokenID       uuid.UUID `json:"token_id"`
	PredecessorID uuid.UUID `json:"predecessor_id"`
}

// TokenIssuer signs and verifies JSON Web Tokens with the server's secret.
type TokenIssuer struct {
	secret []byte
	clock  clock.Clock
}

// NewTokenIssuer returns an issuer whose tokens are valid on every instance with the same secret.
func NewTokenIssuer(secret string, clock clock.Clock) *TokenIssuer {
	return &TokenIssuer{secret: []byte(secret), clock: clock}
}

// IssueAccessToken returns a token that authenticates userID for accessTokenLifetime.
func (i *TokenIssuer) IssueAccessToken(userID uuid.UUID) (string, error) {
	return i.signToken(i.newClaims(userID, accessAudience, accessTokenLifetime))
}

// VerifyAccessToken returns the claims of token, or an unauthorized error. It does not check that
// the user still exists.
func (i *TokenIssuer) VerifyAccessToken(token string) (AccessClaims, error) {
	var claims jwt.RegisteredClaims
	if err := i.parseToken(token, accessAudience, &claims); err != nil {
		return AccessClaims{}, err
	}
	userID, err := uuid.Parse(claims.Subject)
	if err != nil {
		return AccessClaims{}, fmt.Errorf("parse subject of access token: %w", err)
	}
	return AccessClaims{UserID: userID, ExpiresAt: claims.ExpiresAt.Time}, nil
}

func (i *TokenIssuer) issueTokenPair(userID, sessionID, predecessorID uuid.UUID) (api.TokenPair, error) {
	accessToken, err := i.IssueAccessToken(userID)
	if err != nil {
		return api.TokenPair{}, err
	}
	refreshToken, err := i.signToken(refreshClaims{
		RegisteredClaims: i.newClaims(userID, refreshAudience, refreshTokenLifetime),
		SessionID:        sessionID,
		TokenID:          uuid.New(),
		PredecessorID:    predecessorID,
	})
	return api.TokenPair{AccessToken: accessToken, RefreshToken: refreshToken, UserID: userID}, err
}

func (i *TokenIssuer) verifyRefreshToken(token string) (refreshClaims, error) {
	var claims refreshClaims
	err := i.parseToken(token, refreshAudience, &claims)
	return claims, err
}

// hashEmailCode is keyed, because an unkeyed hash of six digits is reversed in a million guesses.
// Its input contains spaces, so it never equals the signing input of a token.
func (i *TokenIssuer) hashEmailCode(email, code string) []byte {
	mac := hmac.New(sha256.New, i.secret)
	mac.Write([]byte("email_code " + email + " " + code))
	return mac.Sum(nil)
}

func (i *TokenIssuer) newClaims(userID uuid.UUID, audience string, lifetime time.Duration) jwt.RegisteredClaims {
	return jwt.RegisteredClaims{
		Issuer:    issuerName,
		Subject:   userID.String(),
		Audience:  jwt.ClaimStrings{audience},
		ExpiresAt: jwt.NewNumericDate(i.clock.Now().Add(lifetime)),
	}
}

func (i *TokenIssuer) signToken(claims jwt.Claims) (string, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(i.secret)
	if err != nil {
		return "", fmt.Errorf("sign token: %w", err)
	}
	return token, nil
}

func (i *TokenIssuer) parseToken(token, audience string, claims jwt.Claims) error {
	_, err := jwt.ParseWithClaims(token, claims, func(*jwt.Token) (any, error) { return i.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithIssuer(issuerName),
		jwt.WithAudience(audience),
		jwt.WithExpirationRequired(),
		jwt.WithStrictDecoding(),
		jwt.WithTimeFunc(i.clock.Now))
	if err != nil {
		return apperror.New(api.ErrorCodeUnauthorized, "the %s token is invalid or expired", audience)
	}
	return nil
}
