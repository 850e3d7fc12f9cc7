// Package httpapi serves api/openapi.yaml with Gin. Handlers only translate between the generated
// request and response types and the domain packages.
package httpapi

//go:generate go tool -modfile=../../tools/go.mod oapi-codegen -config oapi-codegen.yaml ../../api/openapi.yaml

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"

	"witmark/server/api"
	"witmark/server/internal/apperror"
	"witmark/server/internal/auth"
)

// handlerTimeout is below the app's 10-second timeout, so that the app receives the error.
const handlerTimeout = 8 * time.Second

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// Handlers implements every operation of the contract.
type Handlers struct {
	HealthHandlers
	AuthHandlers
	AccountHandlers
	PlayHandlers
	GuildHandlers
	LiveHandler
}

// Options holds the dependencies of the middleware.
type Options struct {
	Pool    *pgxpool.Pool
	Tokens  *auth.TokenIssuer
	Logger  *slog.Logger
	Metrics prometheus.Registerer
	// TrustedProxies lists the addresses and CIDR ranges whose X-Forwarded-For header is used.
	TrustedProxies []string
}

// NewRouter returns the HTTP handler of the API.
func NewRouter(handlers Handlers, options Options) (*gin.Engine, error) {
	routes, err := loadContractRoutes()
	if err != nil {
		return nil, err
	}
	router := gin.New()
	router.ContextWithFallback = true
	router.RedirectTrailingSlash = false
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(
		logRequests(options.Logger),
		measureRequests(options.Metrics),
		setResponseHeaders,
		writeErrors(options.Pool),
		gin.CustomRecoveryWithWriter(nil, abortWithPanic),
		authenticateRequests(routes, options.Tokens),
		validateRequests(routes),
	)
	router.NoRoute(func(c *gin.Context) {
		abortWithError(c, apperror.New(api.ErrorCodeNotFound, "no operation has this method and path"))
	})

	server := NewStrictHandlerWithOptions(handlers, []StrictMiddlewareFunc{applyHandlerTimeout}, StrictGinServerOptions{
		RequestErrorHandlerFunc:  abortWithBodyError,
		HandlerErrorFunc:         abortWithError,
		ResponseErrorHandlerFunc: abortWithError,
	})
	RegisterHandlersWithOptions(router, server, GinServerOptions{ErrorHandler: abortWithParameterError})
	router.GET("/live", handlers.connectLive)
	return router, nil
}

func setResponseHeaders(c *gin.Context) {
	// Every response belongs to one user, so neither a proxy nor the phone may cache it.
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

// applyHandlerTimeout runs after the request body is read, so a slow upload does not count.
func applyHandlerTimeout(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		ctx, cancel := context.WithTimeout(c.Request.Context(), handlerTimeout)
		defer cancel()
		// Gin reuses c for the next request, while pgx can still read the context it was given.
		handlerContext := c.Copy()
		handlerContext.Request = c.Request.WithContext(ctx)
		return next(handlerContext, request)
	}
}
