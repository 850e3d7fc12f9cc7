package httpapi

import (
	"context"

	"witmark/server/internal/auth"
)

// AuthHandlers implements the operations tagged "auth".
type AuthHandlers struct {
	Auth *auth.Service
}

func (h AuthHandlers) StartEmailSignIn(ctx context.Context, request StartEmailSignInRequestObject) (StartEmailSignInResponseObject, error) {
	return StartEmailSignIn204Response{}, h.Auth.SendEmailCode(ctx, getClientIP(ctx), request.Body.Email)
}

func (h AuthHandlers) VerifyEmailCode(ctx context.Context, request VerifyEmailCodeRequestObject) (VerifyEmailCodeResponseObject, error) {
	tokens, err := h.Auth.VerifyEmailCode(ctx, getClientIP(ctx), *request.Body)
	return VerifyEmailCode200JSONResponse{IssuedTokensJSONResponse(tokens)}, err
}

func (h AuthHandlers) SignInWithApple(ctx context.Context, request SignInWithAppleRequestObject) (SignInWithAppleResponseObject, error) {
	tokens, err := h.Auth.SignInWithApple(ctx, getClientIP(ctx), *request.Body)
	return SignInWithApple200JSONResponse{IssuedTokensJSONResponse(tokens)}, err
}

func (h AuthHandlers) RefreshTokens(ctx context.Context, request RefreshTokensRequestObject) (RefreshTokensResponseObject, error) {
	tokens, err := h.Auth.RefreshSession(ctx, request.Body.RefreshToken)
	return RefreshTokens200JSONResponse{IssuedTokensJSONResponse(tokens)}, err
}

func (h AuthHandlers) SignOut(ctx context.Context, request SignOutRequestObject) (SignOutResponseObject, error) {
	return SignOut204Response{}, h.Auth.RevokeSession(ctx, request.Body.RefreshToken)
}
