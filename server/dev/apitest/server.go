// Package apitest runs the real server for a test, on its own database and Redis prefix, with the
// stand-ins of the development server. Every response is validated against openapi.yaml.
package apitest

import (
	"context"
	"log/slog"
	"maps"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"witmark/server/dev/standin"
	"witmark/server/internal/app"
	"witmark/server/internal/jobs"
	"witmark/server/internal/testsupport"
)

// requestTimeout is the app's, so a response that the app would not wait for fails the test.
const requestTimeout = 10 * time.Second

// Server is a running server instance. Its embedded Client sends requests without a token.
type Server struct {
	*app.App
	*Client
	// URL has the form http://127.0.0.1:port.
	URL        string
	MetricsURL string
	Clock      *testsupport.Clock
	StandIns   *standin.Services
	// StartShutdown acts like SIGTERM, and returns at once.
	StartShutdown func()

	setup Setup
}

// Setup holds the arguments of a server that is about to start.
type Setup struct {
	Environment  map[string]string
	Dependencies app.Dependencies
}

// Option changes the Setup of a server.
type Option func(setup *Setup)

// WithVariable sets one environment variable of the server.
func WithVariable(name, value string) Option {
	return func(setup *Setup) { setup.Environment[name] = value }
}

// NewServer starts a server that stops when the test ends. Call t.Parallel first.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	clock := testsupport.NewClock()
	standIns, err := standin.Start(clock)
	require.NoError(t, err)
	t.Cleanup(standIns.Close)
	_, redisPrefix := testsupport.NewRedis(t)
	setup := Setup{
		Environment: standIns.BuildEnvironment(),
		Dependencies: app.Dependencies{
			Clock:           clock,
			Logger:          slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
			ReceiptVerifier: standIns.Receipts,
		},
	}
	maps.Copy(setup.Environment, map[string]string{
		"HTTP_ADDR":         "127.0.0.1:0",
		"DATABASE_URL":      testsupport.NewDatabaseURL(t),
		"REDIS_URL":         testsupport.GetRedisURL(),
		"REDIS_PREFIX":      redisPrefix,
		"JOB_POLL_INTERVAL": "20ms",
	})
	for _, option := range options {
		option(&setup)
	}
	return startServer(t, &Server{Clock: clock, StandIns: standIns, setup: setup})
}

// StartPeer starts another instance on the same database, Redis prefix, clock and stand-ins.
func (s *Server) StartPeer() *Server {
	s.t.Helper()
	return startServer(s.t, &Server{Clock: s.Clock, StandIns: s.StandIns, setup: s.setup})
}

// RunJob runs the job called jobName to completion, without the queue.
func (s *Server) RunJob(jobName string) error {
	s.t.Helper()
	index := slices.IndexFunc(s.Jobs, func(job jobs.Job) bool { return job.Name == jobName })
	require.NotEqual(s.t, -1, index, "job=%s is not registered", jobName)
	return s.Jobs[index].Run(s.t.Context())
}

func startServer(t testing.TB, server *Server) *Server {
	t.Helper()
	config, err := app.ParseConfig(server.setup.Environment)
	require.NoError(t, err)
	server.App, err = app.New(t.Context(), config, server.setup.Dependencies)
	require.NoError(t, err)
	t.Cleanup(server.Close)
	listeners, err := app.Listen(config)
	require.NoError(t, err)
	server.URL = "http://" + listeners.API.Addr().String()
	server.MetricsURL = "http://" + listeners.Metrics.Addr().String() + "/metrics"
	server.Client = &Client{t: t, server: server, httpClient: &http.Client{Transport: &http.Transport{}, Timeout: requestTimeout}}

	ctx, stop := context.WithCancel(context.Background())
	server.StartShutdown = stop
	runErrors := make(chan error, 1)
	go func() { runErrors <- server.Run(ctx, listeners) }()
	t.Cleanup(func() {
		// Shutdown waits five seconds for a connection that has not sent a request.
		server.httpClient.CloseIdleConnections()
		stop()
		require.NoError(t, <-runErrors)
	})
	return server
}
