package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4/source"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"

	"witmark/server/migrations"
)

// ReadSchemaVersion returns the last migration that was applied completely, or 0.
func ReadSchemaVersion(ctx context.Context, database Querier) (int, error) {
	var version int
	err := database.QueryRow(ctx, `SELECT coalesce(max(version - dirty::integer), 0) FROM schema_migrations`).Scan(&version)
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok && pgErr.Code == pgerrcode.UndefinedTable {
		return 0, nil
	}
	if err != nil {
		return 0, fmt.Errorf("read schema version: %w", err)
	}
	return version, nil
}

// RequireCurrentSchema fails if a migration is pending. It accepts a newer schema, which the old
// instances of a rolling deployment see.
func RequireCurrentSchema(ctx context.Context, database Querier) error {
	version, err := ReadSchemaVersion(ctx, database)
	if err != nil {
		return err
	}
	files, err := migrations.Files.ReadDir(".")
	if err != nil {
		return fmt.Errorf("list embedded migrations: %w", err)
	}
	latest, err := source.Parse(files[len(files)-1].Name())
	if err != nil {
		return fmt.Errorf("parse name of the latest migration: %w", err)
	}
	if version < int(latest.Version) {
		return fmt.Errorf("the schema is at version %d, and this release needs %d: run `witmark migrate`", version, latest.Version)
	}
	return nil
}
