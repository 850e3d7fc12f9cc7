package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"
)

const (
	readHeaderTimeout = 5 * time.Second
	// transferTimeout lets a 5 MB photo arrive over a slow mobile connection.
	transferTimeout = 60 * time.Second
	// idleTimeout exceeds the 60 seconds after which common load balancers close a connection.
	idleTimeout     = 120 * time.Second
	shutdownTimeout = 15 * time.Second
	maxHeaderBytes  = 32 << 10
)

// Listen opens address, which is the value of the environment variable variableName.
func Listen(variableName, address string) (net.Listener, error) {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return nil, fmt.Errorf("cannot listen on %s=%s: %w", variableName, address, err)
	}
	return listener, nil
}

// Run serves Handler on listener, serves the metrics and runs the jobs. When ctx is canceled, it
// stops accepting connections and returns once the requests and jobs in progress have finished.
func (a *App) Run(ctx context.Context, listener net.Listener) error {
	metricsListener, err := Listen("METRICS_ADDR", a.Config.MetricsAddr)
	if err != nil {
		return err
	}
	metricsMux := http.NewServeMux()
	metricsMux.Handle("GET /metrics", promhttp.HandlerFor(a.metrics, promhttp.HandlerOpts{}))

	group, ctx := errgroup.WithContext(ctx)
	// Background tasks stop after the API, because requests in progress still use them.
	backgroundCtx, stopBackgroundTasks := context.WithCancel(context.WithoutCancel(ctx))
	group.Go(func() error {
		defer stopBackgroundTasks()
		return a.serveHTTP(ctx, listener, a.Handler)
	})
	group.Go(func() error { return a.serveHTTP(ctx, metricsListener, metricsMux) })
	group.Go(func() error { return a.queue.Run(ctx, a.Jobs) })
	for _, task := range a.backgroundTasks {
		group.Go(func() error { return task(backgroundCtx) })
	}
	a.Logger.Info("listening", "http_addr", listener.Addr().String(), "metrics_addr", metricsListener.Addr().String())
	return group.Wait()
}

func (a *App) serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.Logger.Handler(), slog.LevelWarn),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve address=%s: %w", listener.Addr(), err)
	case <-ctx.Done():
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	}
}
