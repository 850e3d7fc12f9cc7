package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"witmark/server/dev/seed"
	"witmark/server/internal/app"
	"witmark/server/internal/postgres"
	"witmark/server/internal/question/importer"
)

// prepareDatabase creates the database if it is missing, and migrates it.
//
// The returned prefix contains the database's name, so that development servers can share one Redis,
// and its object id, so that a recreated database inherits no rate limit or job.
func prepareDatabase(ctx context.Context, databaseURL string) (redisPrefix string, err error) {
	pool, err := postgres.Connect(ctx, databaseURL)
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok && pgErr.Code == pgerrcode.InvalidCatalogName {
		pool, err = createDatabase(ctx, databaseURL)
	}
	if err != nil {
		return "", app.NewConnectionError("DATABASE_URL", databaseURL, err)
	}
	defer pool.Close()
	if err := postgres.MigrateUp(databaseURL); err != nil {
		return "", err
	}
	err = pool.QueryRow(ctx, `SELECT datname || '_' || oid FROM pg_database WHERE datname = current_database()`).Scan(&redisPrefix)
	return redisPrefix, err
}

func createDatabase(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, err
	}
	databaseName := config.ConnConfig.Database
	config.ConnConfig.Database = "postgres"
	conn, err := pgx.ConnectConfig(ctx, config.ConnConfig)
	if err != nil {
		return nil, err
	}
	defer conn.Close(ctx)
	if _, err := conn.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{databaseName}.Sanitize()); err != nil {
		return nil, fmt.Errorf("create database=%s: %w", databaseName, err)
	}
	return postgres.Connect(ctx, databaseURL)
}

// seedDatabase adds the questions and the test logins that the database lacks.
func seedDatabase(ctx context.Context, server *app.App) error {
	server.Logger.Info("adding missing questions and test logins; on a new database this takes several seconds")
	if _, err := importer.ImportBank(ctx, server.Pool, importer.Options{}); err != nil {
		return fmt.Errorf("import the question bank: %w", err)
	}
	if err := seed.Run(ctx, server.Pool, server.Clock.Now()); err != nil {
		return err
	}
	return seed.CreateGuilds(ctx, server.Guilds)
}
