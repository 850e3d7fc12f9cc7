package spreadsheet_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"witmark/server/internal/spreadsheet"
)

func readCSVRows(t *testing.T, content string) []spreadsheet.Row {
	t.Helper()
	return readRows(t, "bank.csv", []byte(content))
}

func TestCSVDialectsGiveTheSameRows(t *testing.T) {
	expected := readCSVRows(t, "id,note,stem\n1,,\"a, b; c\"\n")
	for name, content := range map[string]string{
		"byte order mark":     "\uFEFF\"id\",note,stem\n1,,\"a, b; c\"\n",
		"CRLF":                "id,note,stem\r\n1,,\"a, b; c\"\r\n",
		"CR":                  "id,note,stem\r1,,\"a, b; c\"\r",
		"semicolons":          "id;note;stem\n1;;\"a, b; c\"\n",
		"tabs":                "id\tnote\tstem\n1\t\ta, b; c\n",
		"spaces":              "id , note, stem\n 1 , , \"a, b; c\"\n",
		"trailing delimiters": "id,note,stem,,\n1,,\"a, b; c\",,\n,,,,\n",
	} {
		assert.Equal(t, expected, readCSVRows(t, content), name)
	}
}

func TestCSVDelimiterComesFromTheHeaderAndNotFromATitle(t *testing.T) {
	rows := readCSVRows(t, "History, geography, arts\nid;stem\n")

	assert.Equal(t, []spreadsheet.Cell{{Text: "id"}, {Text: "stem"}}, rows[1].Cells)
}

func TestCSVRowNumbersCountEmptyRowsButNotLineBreaksInCells(t *testing.T) {
	rows := readCSVRows(t, "id\n\"two\nlines\"\n\nlast\n")

	assert.Equal(t, 4, rows[2].Number)
}

func TestCSVThatIsNotUTF8IsRefusedWithTheFix(t *testing.T) {
	for name, content := range map[string]string{"Windows-1252": "id\ncaf\xe9\n", "UTF-16": "\xff\xfei\x00d\x00"} {
		_, err := readFile("bank.csv", []byte(content))

		assert.ErrorContains(t, err, `not UTF-8 text; save it as "CSV UTF-8"`, name)
	}
}

func TestCSVWithAnUnclosedQuoteIsRefused(t *testing.T) {
	_, err := readFile("bank.csv", []byte("id,stem\n1,\"open\n2,next\n"))

	assert.ErrorContains(t, err, "record on line 2")
}

func TestCSVPastTheRowLimitIsRefused(t *testing.T) {
	_, err := readFile("bank.csv", []byte(strings.Repeat("id\n", spreadsheet.MaxRowCount+1)))

	assert.EqualError(t, err, "the file has more than 250000 rows; split it")
}

func TestCSVPastTheColumnLimitIsRefused(t *testing.T) {
	_, err := readFile("bank.csv", []byte(strings.Repeat(",", spreadsheet.MaxColumnCount)+"id"))

	assert.EqualError(t, err, "row 1 has more than 100 columns")
}

func TestCSVFlagsTheResultsOfAConversion(t *testing.T) {
	for _, text := range []string{"2-Jan", "Jan-50", "02. Jan", "1/2/2027", "02.01.27", "2027-01-02 00:00:00", "03:01:00 AM", "1.23E+15", "#NAME?"} {
		assert.True(t, readCSVRows(t, text)[0].GetCell(0).IsConverted, text)
	}
}

func TestCSVKeepsTypedValuesAsText(t *testing.T) {
	for _, text := range []string{"1914", "3.5", "50%", "1/2", "4-4-2", "1.2.10", "12:30", "20 July 1969", "=1+1"} {
		assert.Equal(t, spreadsheet.Cell{Text: text}, readCSVRows(t, text)[0].GetCell(0))
	}
}

func TestCSVKeepsAnApostropheThatBelongsToTheText(t *testing.T) {
	for _, text := range []string{"'Tis", "'90s", "'5'", "'+' adds", "'-ing'"} {
		assert.Equal(t, text, readCSVRows(t, text)[0].GetCell(0).Text)
	}
}

func TestCSVExportMarksConvertibleTextWithAnApostrophe(t *testing.T) {
	for _, text := range convertibleTexts {
		assert.Contains(t, string(writeCell(t, "bank.csv", text)), "id\n'")
	}
}

func TestCSVExportWritesOtherTextAsItIsAfterAByteOrderMark(t *testing.T) {
	for _, text := range []string{"Amélie", "1914", "May", "3 apples"} {
		assert.Equal(t, "\uFEFFid\n"+text+"\n", string(writeCell(t, "bank.csv", text)))
	}
}
