package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"witmark/server/internal/question/importer"
	"witmark/server/internal/testsupport"
)

func TestImportBankFillsAnEmptyDatabase(t *testing.T) {
	t.Parallel()

	result, err := importer.ImportBank(t.Context(), testsupport.NewPool(t), importer.Options{})

	require.NoError(t, err)
	assert.Equal(t, 2200, result.CreatedCount)
}
