package main

import (
	"bytes"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"witmark/server/dev/apitest"
	"witmark/server/internal/question"
	"witmark/server/internal/question/questiontest"
	"witmark/server/internal/testsupport"
)

// startEditorServer points DATABASE_URL at a new server's database, in an empty working directory.
func startEditorServer(t *testing.T) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t)
	t.Setenv("DATABASE_URL", server.Pool.Config().ConnString())
	t.Chdir(t.TempDir())
	return server
}

func runQuestions(t *testing.T, arguments ...string) (string, error) {
	var output bytes.Buffer
	command := newQuestionsCommand()
	command.SetArgs(arguments)
	command.SetOut(&output)
	command.SetErr(&output)
	err := command.ExecuteContext(t.Context())
	return output.String(), err
}

func requireQuestionsOutput(t *testing.T, arguments ...string) string {
	t.Helper()
	output, err := runQuestions(t, arguments...)
	require.NoError(t, err)
	return output
}

func writeQuestionFile(t *testing.T, name string, questions ...question.Question) {
	t.Helper()
	require.NoError(t, os.WriteFile(name, questiontest.NewFile(t, name, questions...).Content, 0o600))
}

func TestImportPrintsTheCountsOfAllFiles(t *testing.T) {
	startEditorServer(t)
	writeQuestionFile(t, "a.csv", questiontest.NewQuestion("q-1"))
	writeQuestionFile(t, "b.xlsx", questiontest.NewQuestion("q-2"))

	assert.Equal(t, "2 created, 0 updated, 0 unchanged.\n", requireQuestionsOutput(t, "import", "a.csv", "b.xlsx"))
}

func TestImportOfTheBankFillsTheFeed(t *testing.T) {
	server := startEditorServer(t)

	requireQuestionsOutput(t, "import", "--bank")

	assert.Len(t, server.CreateUser().GetFeed("count=10").Cards, 10)
}

func TestDryRunListsTheChangedColumns(t *testing.T) {
	startEditorServer(t)
	edited := questiontest.NewQuestion("q-1")
	writeQuestionFile(t, "a.csv", edited)
	requireQuestionsOutput(t, "import", "a.csv")
	edited.CorrectIndex, edited.IsActive = 0, false
	writeQuestionFile(t, "a.csv", edited)

	assert.Equal(t, "q-1 would change in [correct_option active]\nDry run, nothing written: 0 created, 1 updated, 0 unchanged.\n",
		requireQuestionsOutput(t, "import", "a.csv", "--dry-run"))
}

func TestImportFailsWithEveryFault(t *testing.T) {
	startEditorServer(t)
	faulty := questiontest.NewQuestion("q-1")
	faulty.Topic, faulty.Explanation = "", ""
	writeQuestionFile(t, "a.csv", faulty)

	_, err := runQuestions(t, "import", "a.csv")

	assert.EqualError(t, err, "nothing was imported; faults: 2\na.csv, row 2, column topic: is empty\na.csv, row 2, column explanation: is empty")
}

func TestExportKeepsAnExistingFile(t *testing.T) {
	startEditorServer(t)
	writeQuestionFile(t, "a.csv", questiontest.NewQuestion("q-1"))

	_, err := runQuestions(t, "export", "a.csv")

	assert.EqualError(t, err, "a.csv exists; choose another name, or pass --force to replace it")
}

func TestForcedExportReplacesTheFile(t *testing.T) {
	startEditorServer(t).CreateQuestion()
	writeQuestionFile(t, "a.xlsx", questiontest.NewQuestion("q-1"))

	requireQuestionsOutput(t, "export", "a.xlsx", "--force")

	assert.Equal(t, "0 created, 0 updated, 1 unchanged.\n", requireQuestionsOutput(t, "import", "a.xlsx"))
}

func TestStatsShowsEveryCategory(t *testing.T) {
	startEditorServer(t).CreateQuestion()

	output := requireQuestionsOutput(t, "stats")

	assert.Regexp(t, `\nhistory +0 +1 +0 +0 +0 +1 +0\ngeography( +0){7}\n`, output)
}

func TestStatsShowsASuspectKeyWithItsAnswers(t *testing.T) {
	server := startEditorServer(t)
	server.CreateQuestion()
	for range 10 {
		server.CreateUser().AnswerNewCards(1, testsupport.WrongIndex)
	}

	assert.Regexp(t, `B +10 chose "Second"\n +C +0 chose "Third" \(key\)`, requireQuestionsOutput(t, "stats"))
}

func TestQuestionsCommandsRefuseWrongArguments(t *testing.T) {
	startEditorServer(t)
	for expected, arguments := range map[string][]string{
		`unknown command "load"`:         {"load"},
		"pass either one or more files":  {"import"},
		"or --bank":                      {"import", "a.csv", "--bank"},
		"open missing.csv":               {"import", "missing.csv"},
		"must end in .csv or .xlsx":      {"export", "bank.txt"},
		"pass either one or more report": {"reports", "resolve"},
		"use --question":                 {"reports", "resolve", "history-001"},
	} {
		_, err := runQuestions(t, arguments...)

		assert.ErrorContains(t, err, expected)
	}
}

func TestProgressDisplayDrawsTheStageAndItsRowCount(t *testing.T) {
	var output bytes.Buffer
	display := progressDisplay{output: &output}

	onRow := display.startStage("Writing", 2)
	onRow()
	onRow()

	assert.Regexp(t, `Writing 100%.*2/2`, output.String())
}
