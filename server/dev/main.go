// Command dev runs the server for development: it passes in stand-ins for e-mail, file storage,
// Apple and the app stores, prepares its own database, and adds the /dev routes.
package main

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"witmark/server/dev/standin"
	"witmark/server/internal/app"
)

// defaultsByVariable lists the environment variables that the development server reads.
var defaultsByVariable = map[string]string{
	"HTTP_ADDR":                          "127.0.0.1:8080",
	"METRICS_ADDR":                       "127.0.0.1:0",
	"DATABASE_URL":                       "postgres://postgres@127.0.0.1:5432/witmark_dev?sslmode=disable",
	"REDIS_URL":                          "redis://127.0.0.1:6379",
	"LOG_LEVEL":                          "",
	"SIGN_IN_CODES_PER_ADDRESS_PER_HOUR": "",
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	context.AfterFunc(ctx, stop)
	if err := runServer(ctx); err != nil {
		fmt.Fprintln(os.Stderr, "Error:", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	clock := &offsetClock{}
	standIns, err := standin.Start(clock)
	if err != nil {
		return err
	}
	defer standIns.Close()
	config, err := readConfig(standIns)
	if err != nil {
		return err
	}
	// Listening first reports an address in use at once. Early requests wait until Run serves them.
	listeners, err := app.Listen(config)
	if err != nil {
		return err
	}
	if config.RedisPrefix, err = prepareDatabase(ctx, config.DatabaseURL); err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: config.LogLevel}))
	slog.SetDefault(logger)
	server, err := app.New(ctx, config, app.Dependencies{Clock: clock, Logger: logger, ReceiptVerifier: standIns.Receipts})
	if err != nil {
		return err
	}
	defer server.Close()
	if err := seedDatabase(ctx, server); err != nil {
		return err
	}
	server.Handler = addDevRoutes(server.Handler, devRoutes{clock: clock, standIns: standIns})
	return server.Run(ctx, listeners)
}

func readConfig(standIns *standin.Services) (app.Config, error) {
	environment := standIns.BuildEnvironment()
	for name, defaultValue := range defaultsByVariable {
		environment[name] = cmp.Or(os.Getenv(name), defaultValue)
	}
	return app.ParseConfig(environment)
}
