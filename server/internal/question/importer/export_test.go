package importer_test

import (
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"witmark/server/internal/question/importer"
	"witmark/server/internal/question/questiontest"
	"witmark/server/internal/testsupport"
)

// newPoolWithPlayedBank returns the bank with calibrated ratings and some inactive questions.
func newPoolWithPlayedBank(t *testing.T) *pgxpool.Pool {
	t.Helper()
	pool := testsupport.NewPool(t)
	_, err := importer.ImportBank(t.Context(), pool, importer.Options{})
	require.NoError(t, err)
	_, err = pool.Exec(t.Context(), `UPDATE questions SET rating = rating + 3.25, active = correct_index > 0`)
	require.NoError(t, err)
	return pool
}

func TestImportOfAnExportChangesNothing(t *testing.T) {
	t.Parallel()
	pool := newPoolWithPlayedBank(t)
	for _, name := range questiontest.FileNames {
		assert.Equal(t, importer.Result{UnchangedCount: 2200}, importFiles(t, pool, exportFile(t, pool, name)), name)
	}
}

func TestExportRestoresTheBankInAnEmptyDatabase(t *testing.T) {
	t.Parallel()
	source := newPoolWithPlayedBank(t)
	for _, name := range questiontest.FileNames {
		target := testsupport.NewPool(t)

		importFiles(t, target, exportFile(t, source, name))

		assert.Equal(t, listStored(t, source), listStored(t, target), name)
	}
}
