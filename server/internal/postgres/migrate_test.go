package postgres_test

import (
	"testing"

	"github.com/golang-migrate/migrate/v4"
	"github.com/stretchr/testify/require"

	"witmark/server/internal/postgres"
	"witmark/server/internal/testsupport"
)

func TestDownMigrationsRemoveEveryTable(t *testing.T) {
	t.Parallel()
	pool := testsupport.NewPool(t)

	require.NoError(t, postgres.RunMigrator(pool.Config().ConnString(), (*migrate.Migrate).Down))

	var tableNames []string
	require.NoError(t, pool.QueryRow(t.Context(),
		`SELECT array_agg(tablename::text) FROM pg_tables WHERE schemaname = 'public'`).Scan(&tableNames))
	require.Equal(t, []string{"schema_migrations"}, tableNames)
}

func TestUpMigrationsApplyAgainAfterDownMigrations(t *testing.T) {
	t.Parallel()
	databaseURL := testsupport.NewDatabaseURL(t)
	require.NoError(t, postgres.RunMigrator(databaseURL, (*migrate.Migrate).Down))

	require.NoError(t, postgres.MigrateUp(databaseURL))
}

func TestMigrateUpSucceedsOnCurrentSchema(t *testing.T) {
	t.Parallel()

	require.NoError(t, postgres.MigrateUp(testsupport.NewDatabaseURL(t)))
}
