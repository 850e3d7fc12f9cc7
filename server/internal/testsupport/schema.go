package testsupport

import (
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"witmark/server/internal/postgres"
)

// ListValues returns the single column of query's result.
func ListValues[Value any](t testing.TB, database postgres.Querier, query string, args ...any) []Value {
	t.Helper()
	rows, _ := database.Query(t.Context(), query, args...)
	values, err := pgx.CollectRows(rows, pgx.RowTo[Value])
	require.NoError(t, err)
	return values
}

// ListUserTables reads from the schema the tables that hold a user's rows: users, every table with a
// user_id column, and every table with a foreign key to users.
func ListUserTables(t testing.TB, database postgres.Querier) []string {
	t.Helper()
	return ListValues[string](t, database, `
		SELECT 'users'
		UNION SELECT conrelid::regclass::text FROM pg_constraint WHERE confrelid = 'users'::regclass
		UNION SELECT table_name::text FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
			WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND column_name = 'user_id'`)
}
