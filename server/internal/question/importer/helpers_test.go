package importer_test

import (
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"witmark/server/internal/question"
	"witmark/server/internal/question/importer"
	"witmark/server/internal/question/questionfile"
	"witmark/server/internal/question/questiontest"
	"witmark/server/internal/spreadsheet"
	"witmark/server/internal/testsupport"
)

// newPoolWithQuestion returns a database that holds one question, with the id "q-1".
func newPoolWithQuestion(t *testing.T) (*pgxpool.Pool, question.Question) {
	t.Helper()
	pool := testsupport.NewPool(t)
	stored := questiontest.NewQuestion("q-1")
	importQuestions(t, pool, stored)
	return pool, stored
}

func importFiles(t testing.TB, pool *pgxpool.Pool, files ...spreadsheet.File) importer.Result {
	t.Helper()
	result, err := importer.ImportFiles(t.Context(), pool, files, importer.Options{})
	require.NoError(t, err)
	return result
}

func importQuestions(t *testing.T, pool *pgxpool.Pool, questions ...question.Question) importer.Result {
	t.Helper()
	return importFiles(t, pool, questiontest.NewFile(t, "bank.csv", questions...))
}

// importInvalidFiles returns the faults as text.
func importInvalidFiles(t *testing.T, pool *pgxpool.Pool, files ...spreadsheet.File) []string {
	t.Helper()
	_, err := importer.ImportFiles(t.Context(), pool, files, importer.Options{})
	var invalid *importer.InvalidFilesError
	require.ErrorAs(t, err, &invalid)
	return questionfile.FormatFaults(invalid.Faults)
}

func listStored(t testing.TB, pool *pgxpool.Pool) []question.Question {
	t.Helper()
	questions, err := question.ListAll(t.Context(), pool)
	require.NoError(t, err)
	return questions
}

func exportFile(t testing.TB, pool *pgxpool.Pool, name string) spreadsheet.File {
	t.Helper()
	return questiontest.NewFile(t, name, listStored(t, pool)...)
}
