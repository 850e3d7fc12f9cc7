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

// Listeners holds the open addresses of an instance.
type Listeners struct {
	API, Metrics net.Listener
}

// Listen opens HTTP_ADDR and METRICS_ADDR.
func Listen(config Config) (Listeners, error) {
	apiListener, err := net.Listen("tcp", config.HTTPAddr)
	if err != nil {
		return Listeners{}, fmt.Errorf("cannot listen on HTTP_ADDR=%s: %w", config.HTTPAddr, err)
	}
	metricsListener, err := net.Listen("tcp", config.MetricsAddr)
	if err != nil {
		_ = apiListener.Close()
		return Listeners{}, fmt.Errorf("cannot listen on METRICS_ADDR=%s: %w", config.MetricsAddr, err)
	}
	return Listeners{API: apiListener, Metrics: metricsListener}, nil
}

// Run serves Handler and the metrics, and runs the jobs. When ctx is canceled, it stops accepting
// connections and returns once the requests and jobs in progress have finished.
func (a *App) Run(ctx context.Context, listeners Listeners) error {
	metricsMux := http.NewServeMux()
	metricsMux.Handle("GET /metrics", promhttp.HandlerFor(a.metrics, promhttp.HandlerOpts{}))

	group, ctx := errgroup.WithContext(ctx)
	// Background tasks stop after the API, because requests in progress still use them.
	backgroundCtx, stopBackgroundTasks := context.WithCancel(context.WithoutCancel(ctx))
	group.Go(func() error {
		defer stopBackgroundTasks()
		return a.serveHTTP(ctx, listeners.API, a.Handler)
	})
	group.Go(func() error { return a.serveHTTP(ctx, listeners.Metrics, metricsMux) })
	group.Go(func() error { return a.queue.Run(ctx, a.Jobs) })
	for _, task := range a.backgroundTasks {
		group.Go(func() error { return task(backgroundCtx) })
	}
	a.Logger.Info("listening", "http_addr", listeners.API.Addr().String(), "metrics_addr", listeners.Metrics.Addr().String())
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
