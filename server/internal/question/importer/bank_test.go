package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"witmark/server/internal/question/importer"
	"witmark/server/internal/question/questiontest"
	"witmark/server/internal/testsupport"
)

func TestImportBankFillsAnEmptyDatabase(t *testing.T) {
	t.Parallel()

	result, err := importer.ImportBank(t.Context(), testsupport.NewPool(t), importer.Options{})

	require.NoError(t, err)
	assert.Equal(t, 2200, result.CreatedCount)
}

func TestImportBankKeepsAnEditorsChanges(t *testing.T) {
	t.Parallel()
	pool := testsupport.NewPool(t)
	edited := questiontest.NewQuestion("history-001")
	edited.IsActive = false
	importQuestions(t, pool, edited)

	_, err := importer.ImportBank(t.Context(), pool, importer.Options{})

	require.NoError(t, err)
	assert.Contains(t, listStored(t, pool), edited)
}
