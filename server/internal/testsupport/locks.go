package testsupport

import (
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"
)

// RunDuringTransaction runs sql in a transaction, and starts each action once the previous one waits
// for a lock. When all of them wait, it commits, and returns after they have finished.
func RunDuringTransaction(t testing.TB, pool *pgxpool.Pool, sql string, actions ...func()) {
	t.Helper()
	var group sync.WaitGroup
	defer group.Wait()
	require.NoError(t, pgx.BeginFunc(t.Context(), pool, func(tx pgx.Tx) error {
		if _, err := tx.Exec(t.Context(), sql); err != nil {
			return err
		}
		for index, action := range actions {
			group.Go(action)
			WaitForLockWaiters(t, pool, index+1)
		}
		return nil
	}))
}

// WaitForLockWaiters returns once expectedCount connections to the database of pool wait for a lock.
func WaitForLockWaiters(t testing.TB, pool *pgxpool.Pool, expectedCount int) {
	t.Helper()
	WaitUntil(t, func() bool {
		result, err := pool.Exec(t.Context(), `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`)
		return err == nil && result.RowsAffected() >= int64(expectedCount)
	})
}
