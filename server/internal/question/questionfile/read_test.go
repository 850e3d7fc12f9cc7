package questionfile_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"witmark/server/api"
	"witmark/server/internal/question"
	"witmark/server/internal/question/questionfile"
	"witmark/server/internal/spreadsheet"
)

const (
	headerLine   = "id,category,topic,stem,option_a,option_b,option_c,option_d,correct_option,explanation,rating"
	questionLine = "q-1,history,Ancient World,Which river?,Tigris,Nile,Indus,Jordan,B,It flows north.,1250"
)

var expectedQuestion = question.Question{
	ID: "q-1", Category: api.CategoryHistory, Topic: "Ancient World", Stem: "Which river?",
	Options: [4]string{"Tigris", "Nile", "Indus", "Jordan"}, CorrectIndex: 1, Explanation: "It flows north.",
	AuthoredRating: 1250, Rating: 1250, ArtKey: "ancient-world", IsActive: true,
}

func readFiles(files ...spreadsheet.File) questionfile.Content {
	return questionfile.Read(files, func() {})
}

func newCSVFile(name string, lines ...string) spreadsheet.File {
	return spreadsheet.File{Name: name, Content: []byte(strings.Join(lines, "\n"))}
}

func readLines(lines ...string) questionfile.Content {
	return readFiles(newCSVFile("bank.csv", lines...))
}

func readSheets(t *testing.T, linesBySheet map[string][]string) questionfile.Content {
	t.Helper()
	workbook := excelize.NewFile()
	for sheet, lines := range linesBySheet {
		_, err := workbook.NewSheet(sheet)
		require.NoError(t, err)
		for index, line := range lines {
			cell, _ := excelize.JoinCellName("A", index+1)
			require.NoError(t, workbook.SetSheetRow(sheet, cell, new(strings.Split(line, ","))))
		}
	}
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return readFiles(spreadsheet.File{Name: "bank.xlsx", Content: content.Bytes()})
}

func requireOneQuestion(t require.TestingT, content questionfile.Content) question.Question {
	require.Empty(t, questionfile.FormatFaults(content.Faults))
	require.Len(t, content.Entries, 1)
	return content.Entries[0].Question
}

func requireOneFault(t *testing.T, content questionfile.Content) string {
	t.Helper()
	faults := questionfile.FormatFaults(content.Faults)
	require.Len(t, faults, 1)
	return faults[0]
}

func TestLayoutsGiveTheSameQuestion(t *testing.T) {
	for name, lines := range map[string][]string{
		"plain":            {headerLine, questionLine},
		"title":            {"Spring questions, second draft", "", headerLine, questionLine},
		"empty rows":       {"", headerLine, ",,,", "", questionLine, " "},
		"displayed header": {"ID,Category,TOPIC,Stem,Option A,optionB,Option-C,Option D,Correct option,Explanation,Rating", questionLine},
		"offset table":     {",," + headerLine, ",," + questionLine},
		"repeated header":  {headerLine, questionLine, headerLine},
		"column order": {
			"rating," + strings.TrimSuffix(headerLine, ",rating"),
			"1250," + strings.TrimSuffix(questionLine, ",1250"),
		},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, expectedQuestion, requireOneQuestion(t, readLines(lines...)))
		})
	}
}

func TestUnknownColumnIsIgnoredWithAWarning(t *testing.T) {
	content := readLines(headerLine+",author", questionLine+",Ada")

	assert.Equal(t, expectedQuestion, requireOneQuestion(t, content))
	assert.Equal(t, []string{`bank.csv, row 1, column L: the unknown column "author" is ignored`}, questionfile.FormatFaults(content.Warnings))
}

func TestLayoutFaultsNameTheCause(t *testing.T) {
	for expected, lines := range map[string][]string{
		"bank.csv: no header row names the columns":                  {questionLine},
		"bank.csv, row 1, column rating: is missing from the header": {strings.TrimSuffix(headerLine, ",rating"), questionLine},
		"bank.csv, row 1, column stem: appears twice in the header":  {headerLine + ",Stem", questionLine},
		"bank.csv, row 1: the row resembles a question":              {questionLine, headerLine},
		`bank.csv, row 2, column L: "extra" is past the last column`: {headerLine, questionLine + ",extra"},
		"bank.csv, row 3: the row fills 2 of the 11 cells":           {headerLine, questionLine, "Total,1"},
	} {
		assert.Contains(t, requireOneFault(t, readLines(lines...)), expected)
	}
}

func TestEveryFaultOfEveryFileIsListed(t *testing.T) {
	content := readFiles(
		newCSVFile("a.csv", headerLine, "q-1,history,,Stem?,1,2,3,,A,Why.,900", "", "q-2,history,Topic,,1,2,3,4,A,Why.,900"),
		newCSVFile("b.csv", "Title", headerLine, "q-3,history,Topic,Stem?,1,2,3,4,A,,900"),
	)

	assert.Equal(t, []string{
		"a.csv, row 2, column topic: is empty",
		"a.csv, row 2, column option_d: is empty",
		"a.csv, row 4, column stem: is empty",
		"b.csv, row 3, column explanation: is empty",
	}, questionfile.FormatFaults(content.Faults))
}

func TestEverySheetWithAHeaderIsRead(t *testing.T) {
	content := readSheets(t, map[string][]string{
		"Notes":  {"Check the dates"},
		"First":  {headerLine, questionLine},
		"Second": {headerLine, questionLine},
	})

	assert.Empty(t, content.Faults)
	assert.Len(t, content.Entries, 2)
}

func TestSheetOfQuestionsWithoutAHeaderIsAFault(t *testing.T) {
	content := readSheets(t, map[string][]string{"First": {headerLine, questionLine}, "Second": {questionLine}})

	assert.Equal(t, `bank.xlsx, sheet "Second", row 1: the row resembles a question, but no header row is above it`, requireOneFault(t, content))
}
