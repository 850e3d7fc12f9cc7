package main

import (
	"log/slog"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"witmark/server/internal/app"
	"witmark/server/internal/clock"
	"witmark/server/internal/redisclient"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API and run the background jobs",
		Args:  cobra.NoArgs,
		RunE:  runServer,
	}
}

func runServer(command *cobra.Command, _ []string) error {
	config, err := app.ParseConfig(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(command.OutOrStdout(), &slog.HandlerOptions{Level: config.LogLevel}))
	slog.SetDefault(logger)
	redisclient.SetLogger(logger)
	// Store billing is integrated by passing its membership.ReceiptVerifier here.
	server, err := app.New(command.Context(), config, app.Dependencies{Clock: clock.System{}, Logger: logger})
	if err != nil {
		return err
	}
	defer server.Close()
	listeners, err := app.Listen(config)
	if err != nil {
		return err
	}
	return server.Run(command.Context(), listeners)
}
