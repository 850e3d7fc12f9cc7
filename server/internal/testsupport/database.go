// Package testsupport gives each test its own PostgreSQL database, Redis prefix, clock and users.
//
// Call t.Parallel before NewPool, so that a waiting test holds no connection.
package testsupport

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"witmark/server/internal/postgres"
	"witmark/server/migrations"
)

const (
	defaultDatabaseURL = "postgres://postgres@127.0.0.1:5432/postgres?sslmode=disable"
	// Parallel tests in parallel packages share PostgreSQL's default of 100 connections.
	poolSize = "4"
)

// GetDatabaseURL returns DATABASE_URL, or the local default.
func GetDatabaseURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL)
}

// NewPool connects to a new, migrated database.
func NewPool(t testing.TB) *pgxpool.Pool {
	t.Helper()
	pool, err := postgres.Connect(t.Context(), NewDatabaseURL(t))
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

// NewDatabaseURL creates a migrated database on the server of DATABASE_URL, and drops it if the
// test passes. The database that DATABASE_URL names is never opened.
func NewDatabaseURL(t testing.TB) string {
	t.Helper()
	serverURL, err := url.Parse(GetDatabaseURL())
	require.NoError(t, err)
	options := serverURL.Query()
	options.Del("pool_max_conns")
	password, _ := serverURL.User.Password()
	database := pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      serverURL.Hostname(),
		Port:                      cmp.Or(serverURL.Port(), "5432"),
		User:                      serverURL.User.Username(),
		Password:                  password,
		Database:                  "postgres",
		Options:                   options.Encode(),
		ForceTerminateConnections: true,
	}, migrator{})
	options.Set("pool_max_conns", poolSize)
	database.Options = options.Encode()
	return database.URL()
}

// migrator builds the template database that pgtestdb clones for each test.
type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(_ context.Context, _ *sql.DB, config pgtestdb.Config) error {
	return postgres.MigrateUp(config.URL())
}
