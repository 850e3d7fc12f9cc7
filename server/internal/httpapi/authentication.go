package httpapi

import (
	"context"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"witmark/server/api"
	"witmark/server/internal/apperror"
	"witmark/server/internal/auth"
)

const userIDKey = "user_id"

// authenticateRequests requires an access token on every operation that is not public. It reads no
// database row: an operation's own query, or else writeErrors, detects a deleted user.
func authenticateRequests(routes contractRoutes, tokens *auth.TokenIssuer) gin.HandlerFunc {
	return func(c *gin.Context) {
		route := routes.findRoute(c)
		if route == nil || isPublic(route.Operation) {
			return
		}
		scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
		if !strings.EqualFold(scheme, "Bearer") {
			abortWithError(c, apperror.New(api.ErrorCodeUnauthorized, "the Authorization header has no bearer token"))
			return
		}
		claims, err := tokens.VerifyAccessToken(token)
		if err != nil {
			abortWithError(c, err)
			return
		}
		c.Set(userIDKey, claims.UserID)
	}
}

func isPublic(operation *openapi3.Operation) bool {
	return operation.Security != nil && len(*operation.Security) == 0
}

// getUserID returns the authenticated user. It panics in a public operation.
func getUserID(ctx context.Context) uuid.UUID {
	return ctx.Value(userIDKey).(uuid.UUID)
}

// getClientIP returns the peer's address, or the address that a trusted proxy reports.
func getClientIP(ctx context.Context) string {
	return ctx.Value(gin.ContextKey).(*gin.Context).ClientIP()
}
