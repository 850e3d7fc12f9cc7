package postgres

import (
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"

	"witmark/server/migrations"
)

// MigrateUp applies every pending migration.
func MigrateUp(databaseURL string) error {
	return RunMigrator(databaseURL, (*migrate.Migrate).Up)
}

// RunMigrator calls action with a migrator for the embedded migrations. An action that has
// nothing to change succeeds.
func RunMigrator(databaseURL string, action func(*migrate.Migrate) error) error {
	// pgxpool's parser removes the pool_* parameters, which PostgreSQL would reject.
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse database URL: %w", err)
	}
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read embedded migrations: %w", err)
	}
	database := stdlib.OpenDB(*config.ConnConfig)
	defer database.Close()
	driver, err := migratepgx.WithInstance(database, &migratepgx.Config{})
	if err != nil {
		return fmt.Errorf("connect for migration: %w", err)
	}
	defer driver.Close()
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return fmt.Errorf("create migrator: %w", err)
	}
	if err := action(migrator); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("migrate: %w", err)
	}
	return nil
}
