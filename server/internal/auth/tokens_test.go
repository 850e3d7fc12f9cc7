package auth_test

import (
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/internal/apperror"
	"witmark/server/internal/auth"
	"witmark/server/internal/testsupport"
)

func TestVerifyAccessTokenAcceptsOnlyItsOwnKindOfToken(t *testing.T) {
	secret := []byte("secret")
	cases := []struct {
		name         string
		method       jwt.SigningMethod
		key          any
		omittedClaim string
		expectedCode api.ErrorCode
	}{
		{"valid", jwt.SigningMethodHS256, secret, "", ""},
		{"another secret", jwt.SigningMethodHS256, []byte("other"), "", api.ErrorCodeUnauthorized},
		{"no signature", jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, "", api.ErrorCodeUnauthorized},
		{"no expiry", jwt.SigningMethodHS256, secret, "exp", api.ErrorCodeUnauthorized},
		{"no issuer", jwt.SigningMethodHS256, secret, "iss", api.ErrorCodeUnauthorized},
		{"no audience", jwt.SigningMethodHS256, secret, "aud", api.ErrorCodeUnauthorized},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			claims := jwt.MapClaims{"iss": "witmark", "aud": "access", "sub": uuid.NewString(), "exp": testsupport.StartTime.Unix() + 1}
			delete(claims, testCase.omittedClaim)
			token, err := jwt.NewWithClaims(testCase.method, claims).SignedString(testCase.key)
			require.NoError(t, err)

			_, err = auth.NewTokenIssuer(string(secret), testsupport.NewClock()).VerifyAccessToken(token)

			require.Equal(t, testCase.expectedCode, apperror.GetCode(err))
		})
	}
}
