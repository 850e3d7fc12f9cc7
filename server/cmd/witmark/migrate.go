package main

import (
	"context"
	"errors"
	"fmt"
	"os"

	"github.com/golang-migrate/migrate/v4"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/spf13/cobra"

	"witmark/server/internal/app"
	"witmark/server/internal/postgres"
)

func newMigrateCommand() *cobra.Command {
	var forcedVersion int
	command := &cobra.Command{
		Use:   "migrate",
		Short: "Apply the pending schema migrations to DATABASE_URL",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			if command.Flags().Changed("force") {
				return runMigration(command, func(migrator *migrate.Migrate) error { return migrator.Force(forcedVersion) })
			}
			return runMigration(command, (*migrate.Migrate).Up)
		},
	}
	command.Flags().IntVar(&forcedVersion, "force", 0, "after a failed migration, record `version` as current and run nothing")
	return command
}

func runMigration(command *cobra.Command, action func(*migrate.Migrate) error) error {
	pool, err := connectDatabase(command.Context())
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := postgres.RunMigrator(pool.Config().ConnString(), action); err != nil {
		return err
	}
	version, err := postgres.ReadSchemaVersion(command.Context(), pool)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(command.OutOrStdout(), "The schema is at version %d.\n", version)
	return err
}

// connectDatabase serves the commands that need no variable other than DATABASE_URL.
func connectDatabase(ctx context.Context) (*pgxpool.Pool, error) {
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return nil, errors.New("DATABASE_URL is not set")
	}
	pool, err := postgres.Connect(ctx, databaseURL)
	if err != nil {
		return nil, app.NewConnectionError("DATABASE_URL", databaseURL, err)
	}
	return pool, nil
}
