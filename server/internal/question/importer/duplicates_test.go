package importer_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"witmark/server/internal/question"
	"witmark/server/internal/question/importer"
	"witmark/server/internal/question/questionfile"
	"witmark/server/internal/question/questiontest"
	"witmark/server/internal/spreadsheet"
	"witmark/server/internal/testsupport"
)

func copyWithID(original question.Question, id string) question.Question {
	original.ID = id
	return original
}

func TestRepeatedIDIsAFaultWithinAndAcrossFiles(t *testing.T) {
	t.Parallel()
	original := questiontest.NewQuestion("q-1")

	faults := importInvalidFiles(t, testsupport.NewPool(t),
		questiontest.NewFile(t, "a.csv", original, original), questiontest.NewFile(t, "b.xlsx", original))

	assert.Equal(t, []string{
		`a.csv, row 3, column id: "q-1" duplicates the id in a.csv, row 2`,
		`b.xlsx, sheet "Sheet1", row 2, column id: "q-1" duplicates the id in a.csv, row 2`,
	}, faults)
}

func TestIDThatDiffersOnlyInCaseFromAStoredOneIsAFault(t *testing.T) {
	t.Parallel()
	pool, stored := newPoolWithQuestion(t)

	faults := importInvalidFiles(t, pool, questiontest.NewFile(t, "a.csv", copyWithID(stored, "Q-1")))

	assert.Equal(t, []string{`a.csv, row 2, column id: "Q-1" differs only in case from the stored id "q-1"`}, faults)
}

func TestRepeatedQuestionIsAFaultWithinAndAcrossFiles(t *testing.T) {
	t.Parallel()
	original := questiontest.NewQuestion("q-1")

	faults := importInvalidFiles(t, testsupport.NewPool(t),
		questiontest.NewFile(t, "a.csv", original, copyWithID(original, "q-2")), questiontest.NewFile(t, "b.csv", copyWithID(original, "q-3")))

	assert.Equal(t, []string{
		`a.csv, row 3, column stem: duplicates the stem and the answer of "q-1" (a.csv, row 2); change or deactivate one of the two`,
		`b.csv, row 2, column stem: duplicates the stem and the answer of "q-1" (a.csv, row 2); change or deactivate one of the two`,
	}, faults)
}

func TestCopyOfAStoredQuestionIsAFaultDespiteCaseAndSpacing(t *testing.T) {
	t.Parallel()
	pool, stored := newPoolWithQuestion(t)
	duplicate := copyWithID(stored, "q-2")
	duplicate.Stem = strings.ToUpper(strings.ReplaceAll(stored.Stem, " ", "  "))

	faults := importInvalidFiles(t, pool, questiontest.NewFile(t, "a.csv", duplicate))

	assert.Contains(t, faults[0], `duplicates the stem and the answer of the stored question "q-1"`)
}

func TestSameStemWithAnotherAnswerIsImportedWithAWarning(t *testing.T) {
	t.Parallel()
	pool, stored := newPoolWithQuestion(t)
	variant := copyWithID(stored, "q-2")
	variant.CorrectIndex = 3

	result := importQuestions(t, pool, variant)

	assert.Equal(t, []string{`bank.csv, row 2, column stem: duplicates the stem of the stored question "q-1", with another answer`},
		questionfile.FormatFaults(result.Warnings))
}

func TestQuestionCanReplaceOneThatTheSameImportDeactivates(t *testing.T) {
	t.Parallel()
	pool, stored := newPoolWithQuestion(t)
	replacement := copyWithID(stored, "q-2")
	stored.IsActive = false

	importQuestions(t, pool, replacement, stored)

	assert.Equal(t, []question.Question{stored, replacement}, listStored(t, pool))
}

func TestConcurrentImportsCannotStoreADuplicate(t *testing.T) {
	t.Parallel()
	pool := testsupport.NewPool(t)
	files := make([]spreadsheet.File, 4)
	for index := range files {
		files[index] = questiontest.NewFile(t, "a.csv", copyWithID(questiontest.NewQuestion("q"), fmt.Sprint("q-", index)))
	}

	testsupport.RunConcurrently(len(files), func(index int) error {
		_, err := importer.ImportFiles(t.Context(), pool, files[index:index+1], importer.Options{})
		return err
	})

	assert.Len(t, listStored(t, pool), 1)
}
