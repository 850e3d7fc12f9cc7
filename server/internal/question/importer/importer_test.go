package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/internal/question"
	"witmark/server/internal/question/importer"
	"witmark/server/internal/question/questionfile"
	"witmark/server/internal/question/questiontest"
	"witmark/server/internal/spreadsheet"
	"witmark/server/internal/testsupport"
)

func TestImportCountsCreatedUpdatedAndUnchangedRows(t *testing.T) {
	t.Parallel()
	pool := testsupport.NewPool(t)
	questions := questiontest.NewQuestions(6)
	importQuestions(t, pool, questions[:3]...)
	questions[0].Explanation = "Corrected."

	result := importQuestions(t, pool, questions...)

	assert.Equal(t, importer.Result{
		CreatedCount:   3,
		Updates:        []importer.Update{{QuestionID: questions[0].ID, Columns: []questionfile.Column{"explanation"}}},
		UnchangedCount: 2,
	}, result)
}

func TestImportUpdatesEveryColumnOfAnUnplayedQuestion(t *testing.T) {
	t.Parallel()
	pool, stored := newPoolWithQuestion(t)
	edited := question.Question{
		ID: stored.ID, Category: api.CategoryArts, Topic: "Painting", Stem: "Which pigment is blue?",
		Options: [4]string{"Ochre", "Umber", "Sienna", "Smalt"}, CorrectIndex: 3, Explanation: "Smalt is cobalt glass.",
		AuthoredRating: 1900, Rating: 1900, ArtKey: "painting", IsActive: false,
	}

	importQuestions(t, pool, edited)

	assert.Equal(t, []question.Question{edited}, listStored(t, pool))
}

func TestAbsentOptionalColumnsKeepTheStoredValues(t *testing.T) {
	t.Parallel()
	pool := testsupport.NewPool(t)
	stored := questiontest.NewQuestion("q-1")
	stored.IsActive, stored.ArtKey = false, "landmarks"
	importQuestions(t, pool, stored)

	importFiles(t, pool, spreadsheet.File{Name: "edit.csv", Content: []byte(
		"id,category,topic,stem,option_a,option_b,option_c,option_d,correct_option,explanation,rating\n" +
			"q-1,history,Ancient World,New stem?,1,2,3,4,A,Why.,1200")})

	actual := listStored(t, pool)[0]
	assert.False(t, actual.IsActive)
	assert.Equal(t, "landmarks", actual.ArtKey)
}

func TestDryRunReportsTheChangesAndWritesNothing(t *testing.T) {
	t.Parallel()
	pool := testsupport.NewPool(t)
	file := questiontest.NewFile(t, "bank.csv", questiontest.NewQuestions(2)...)

	result, err := importer.ImportFiles(t.Context(), pool, []spreadsheet.File{file}, importer.Options{IsDryRun: true})

	require.NoError(t, err)
	assert.Equal(t, 2, result.CreatedCount)
	assert.Empty(t, listStored(t, pool))
}

func TestFaultInOneFilePreventsTheWholeImport(t *testing.T) {
	t.Parallel()
	pool := testsupport.NewPool(t)

	importInvalidFiles(t, pool, questiontest.NewFile(t, "valid.csv", questiontest.NewQuestion("q-1")), spreadsheet.File{Name: "empty.csv"})

	assert.Empty(t, listStored(t, pool))
}

func TestDatabaseErrorRollsBackTheWholeImport(t *testing.T) {
	t.Parallel()
	pool, stored := newPoolWithQuestion(t)
	_, err := pool.Exec(t.Context(), `ALTER TABLE questions ADD CHECK (topic <> 'Refused')`)
	require.NoError(t, err)
	edited := stored
	edited.Topic = "Refused"
	file := questiontest.NewFile(t, "bank.csv", questiontest.NewQuestion("q-2"), edited)

	_, err = importer.ImportFiles(t.Context(), pool, []spreadsheet.File{file}, importer.Options{})

	require.Error(t, err)
	assert.Equal(t, []question.Question{stored}, listStored(t, pool))
}

func TestImportReportsProgressPerRow(t *testing.T) {
	t.Parallel()
	file := questiontest.NewFile(t, "bank.csv", questiontest.NewQuestions(3)...)
	rowCounts := map[string]int{}
	countRows := func(description string, _ int) func() { return func() { rowCounts[description]++ } }

	_, err := importer.ImportFiles(t.Context(), testsupport.NewPool(t), []spreadsheet.File{file}, importer.Options{OnStage: countRows})

	require.NoError(t, err)
	assert.Equal(t, map[string]int{"Reading": 4, "Writing": 3}, rowCounts)
}
