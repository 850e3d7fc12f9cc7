package standin

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"crypto/sha256"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"fmt"
	"maps"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/coreos/go-oidc/v3/oidc/oidctest"
	"github.com/golang-jwt/jwt/v5"

	"witmark/server/internal/apple"
	"witmark/server/internal/clock"
)

const (
	signingKeyID          = "development"
	identityTokenLifetime = 10 * time.Minute
)

// getSigningKey shares one key among a process's issuers, because generating it is slow.
var getSigningKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })

// AppleIssuer serves the key, token and revocation endpoints of Sign in with Apple.
type AppleIssuer struct {
	*httptest.Server
	Config apple.Config

	clock      clock.Clock
	signingKey *rsa.PrivateKey
	clientKey  *ecdsa.PrivateKey

	mutex                  sync.Mutex
	subjectsByCode         map[string]string
	subjectsByRefreshToken map[string]string
	revokedSubjects        []string
}

// StartAppleIssuer listens on a free loopback port.
func StartAppleIssuer(clock clock.Clock) (*AppleIssuer, error) {
	signingKey, err := getSigningKey()
	if err != nil {
		return nil, fmt.Errorf("generate signing key: %w", err)
	}
	clientKey, clientKeyPEM, err := generateClientKey()
	if err != nil {
		return nil, fmt.Errorf("generate client key: %w", err)
	}
	issuer := &AppleIssuer{
		clock: clock, signingKey: signingKey, clientKey: clientKey,
		subjectsByCode: map[string]string{}, subjectsByRefreshToken: map[string]string{},
	}
	publicKey := oidctest.PublicKey{PublicKey: signingKey.Public(), KeyID: signingKeyID, Algorithm: oidc.RS256}
	mux := http.NewServeMux()
	mux.Handle("GET /auth/keys", http.StripPrefix("/auth", &oidctest.Server{PublicKeys: []oidctest.PublicKey{publicKey}}))
	mux.HandleFunc("POST /auth/token", issuer.requireClientSecret(issuer.exchangeCode))
	mux.HandleFunc("POST /auth/revoke", issuer.requireClientSecret(issuer.revokeToken))
	issuer.Server = httptest.NewServer(mux)
	issuer.Config = apple.Config{IssuerURL: issuer.URL, ClientID: "test.witmark.app", TeamID: "TEAM", KeyID: "KEY", PrivateKey: clientKeyPEM}
	return issuer, nil
}

// IssueIdentityToken signs a valid token for subject. extraClaims add to or replace its claims.
func (i *AppleIssuer) IssueIdentityToken(subject, rawNonce string, extraClaims map[string]any) (string, error) {
	claims := jwt.MapClaims{
		"iss":   i.Config.IssuerURL,
		"aud":   i.Config.ClientID,
		"sub":   subject,
		"exp":   i.clock.Now().Add(identityTokenLifetime).Unix(),
		"nonce": fmt.Sprintf("%x", sha256.Sum256([]byte(rawNonce))),
	}
	maps.Copy(claims, extraClaims)
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, claims)
	token.Header["kid"] = signingKeyID
	return token.SignedString(i.signingKey)
}

// IssueAuthorizationCode returns a single-use code for subject.
func (i *AppleIssuer) IssueAuthorizationCode(subject string) string {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	code := rand.Text()
	i.subjectsByCode[code] = subject
	return code
}

// ListRevokedSubjects returns the subject of each revoked refresh token.
func (i *AppleIssuer) ListRevokedSubjects() []string {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return slices.Clone(i.revokedSubjects)
}

func (i *AppleIssuer) requireClientSecret(next http.HandlerFunc) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		_, err := jwt.Parse(request.PostFormValue("client_secret"),
			func(*jwt.Token) (any, error) { return i.clientKey.Public(), nil },
			jwt.WithIssuer(i.Config.TeamID), jwt.WithSubject(i.Config.ClientID), jwt.WithAudience(i.Config.IssuerURL),
			jwt.WithExpirationRequired(), jwt.WithTimeFunc(i.clock.Now))
		if err != nil || request.PostFormValue("client_id") != i.Config.ClientID {
			http.Error(writer, `{"error":"invalid_client"}`, http.StatusBadRequest)
			return
		}
		next(writer, request)
	}
}

func (i *AppleIssuer) exchangeCode(writer http.ResponseWriter, request *http.Request) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	code := request.PostFormValue("code")
	subject, ok := i.subjectsByCode[code]
	if !ok || request.PostFormValue("grant_type") != "authorization_code" {
		http.Error(writer, `{"error":"invalid_grant"}`, http.StatusBadRequest)
		return
	}
	delete(i.subjectsByCode, code)
	refreshToken := rand.Text()
	i.subjectsByRefreshToken[refreshToken] = subject
	writer.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(writer).Encode(map[string]string{"access_token": rand.Text(), "token_type": "Bearer", "refresh_token": refreshToken})
}

func (i *AppleIssuer) revokeToken(_ http.ResponseWriter, request *http.Request) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	refreshToken := request.PostFormValue("token")
	if subject, ok := i.subjectsByRefreshToken[refreshToken]; ok {
		delete(i.subjectsByRefreshToken, refreshToken)
		i.revokedSubjects = append(i.revokedSubjects, subject)
	}
}

// generateClientKey returns a key in the format of the .p8 file that Apple gives a developer.
func generateClientKey() (key *ecdsa.PrivateKey, keyPEM string, err error) {
	key, err = ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	if err != nil {
		return nil, "", err
	}
	encoded, err := x509.MarshalPKCS8PrivateKey(key)
	return key, string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: encoded})), err
}
