// Package app is the composition root: it constructs every service once, for the production
// binary, the development server and the API tests alike.
package app

import (
	"context"
	"log/slog"
	"net/http"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/redis/go-redis/v9"

	"witmark/server/internal/auth"
	"witmark/server/internal/clock"
	"witmark/server/internal/guild"
	"witmark/server/internal/httpapi"
	"witmark/server/internal/jobs"
	"witmark/server/internal/membership"
	"witmark/server/internal/postgres"
	"witmark/server/internal/ratelimit"
	"witmark/server/internal/redisclient"
)

// Dependencies holds what an entry point passes in besides the Config.
type Dependencies struct {
	Clock  clock.Clock
	Logger *slog.Logger
	// ReceiptVerifier may be nil; PUT /me/entitlement then answers 503.
	ReceiptVerifier membership.ReceiptVerifier
}

// App is one server instance.
type App struct {
	Dependencies
	Config  Config
	Pool    *pgxpool.Pool
	Tokens  *auth.TokenIssuer
	Guilds  *guild.Service
	Handler http.Handler
	Jobs    []jobs.Job

	redis   *redis.Client
	limiter *ratelimit.Limiter
	queue   *jobs.Queue
	metrics *prometheus.Registry
	// backgroundTasks run during Run, and return when their context is canceled.
	backgroundTasks []func(ctx context.Context) error
}

// New connects to PostgreSQL and Redis, and constructs the services. The caller must call Close.
func New(ctx context.Context, config Config, dependencies Dependencies) (*App, error) {
	pool, err := postgres.Connect(ctx, config.DatabaseURL)
	if err != nil {
		return nil, NewConnectionError("DATABASE_URL", config.DatabaseURL, err)
	}
	if err := postgres.RequireCurrentSchema(ctx, pool); err != nil {
		pool.Close()
		return nil, err
	}
	redisClient, err := redisclient.Connect(ctx, config.RedisURL)
	if err != nil {
		pool.Close()
		return nil, NewConnectionError("REDIS_URL", config.RedisURL, err)
	}
	app := &App{
		Dependencies: dependencies,
		Config:       config,
		Pool:         pool,
		Tokens:       auth.NewTokenIssuer(config.TokenSecret, dependencies.Clock),
		redis:        redisClient,
		limiter:      ratelimit.NewLimiter(redisClient, config.RedisPrefix),
		queue:        jobs.NewQueue(redisClient, config.RedisPrefix, config.JobPollInterval, dependencies.Logger),
		metrics:      newMetricsRegistry(pool),
	}
	if app.Handler, err = app.newRouter(); err != nil {
		app.Close()
		return nil, err
	}
	return app, nil
}

// Close releases the connections to PostgreSQL and Redis.
func (a *App) Close() {
	a.Pool.Close()
	_ = a.redis.Close()
}

func (a *App) newRouter() (http.Handler, error) {
	authHandlers, err := a.newAuthHandlers()
	if err != nil {
		return nil, err
	}
	guildHandlers, liveHandler := a.newGuildHandlers()
	accountHandlers, err := a.newAccountHandlers()
	if err != nil {
		return nil, err
	}
	handlers := httpapi.Handlers{
		HealthHandlers:  httpapi.HealthHandlers{Pool: a.Pool},
		AuthHandlers:    authHandlers,
		AccountHandlers: accountHandlers,
		PlayHandlers:    a.newPlayHandlers(),
		GuildHandlers:   guildHandlers,
		LiveHandler:     liveHandler,
	}
	return httpapi.NewRouter(handlers, httpapi.Options{
		Pool: a.Pool, Tokens: a.Tokens, Logger: a.Logger, Metrics: a.metrics, TrustedProxies: a.Config.TrustedProxies,
	})
}
