package spreadsheet_test

import (
	"bytes"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"witmark/server/internal/spreadsheet"
)

// convertibleTexts would not stay as they are if typed into a spreadsheet application.
var convertibleTexts = []string{
	"=1+1", "+4", "-1", "@home", "-ing", "007", "3.50", "1/2", "50%", "$300", "1e3", "12:30", "May 4", "2-Jan",
	"1969-07-20", "TRUE", "#N/A", "1234567890123456", "'Tis", "'=1+1", "''", "'+' adds", "=T('a')",
}

func readFile(name string, content []byte) ([]spreadsheet.Sheet, error) {
	return spreadsheet.Read(spreadsheet.File{Name: name, Content: content}, spreadsheet.ReadOptions{
		IsHeader: func(row spreadsheet.Row) bool { return row.GetCell(0).Text == "id" },
		OnRow:    func() {},
	})
}

func readRows(t *testing.T, name string, content []byte) []spreadsheet.Row {
	t.Helper()
	sheets, err := readFile(name, content)
	require.NoError(t, err)
	require.Len(t, sheets, 1)
	return sheets[0].Rows
}

// writeCell returns a file whose cell A2 holds value.
func writeCell(t *testing.T, name string, value any) []byte {
	t.Helper()
	writeSheet, err := spreadsheet.SelectWriter(name)
	require.NoError(t, err)
	var content bytes.Buffer
	require.NoError(t, writeSheet(&content, []string{"id"}, slices.Values([][]any{{value}})))
	return content.Bytes()
}

func TestConvertibleTextRoundTrips(t *testing.T) {
	for _, name := range []string{"bank.csv", "bank.xlsx"} {
		for _, text := range convertibleTexts {
			rows := readRows(t, name, writeCell(t, name, text))

			assert.Equal(t, spreadsheet.Cell{Text: text}, rows[1].GetCell(0), name)
		}
	}
}

func TestSelectWriterRefusesAnUnknownExtension(t *testing.T) {
	_, err := spreadsheet.SelectWriter("bank.xls")

	assert.EqualError(t, err, "bank.xls: the file name must end in .csv or .xlsx")
}
