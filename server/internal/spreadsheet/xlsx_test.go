package spreadsheet_test

import (
	"archive/zip"
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"witmark/server/internal/spreadsheet"
)

const (
	sheetName = "Sheet1"
	// The serial number of July 20, 1969.
	dateSerial = 25404
)

type formattedValue struct {
	value        any
	numberFormat string
}

func newWorkbook(t *testing.T, valuesByCell map[string]formattedValue) []byte {
	t.Helper()
	workbook := excelize.NewFile()
	for cell, formatted := range valuesByCell {
		style, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: &formatted.numberFormat})
		require.NoError(t, err)
		require.NoError(t, workbook.SetCellValue(sheetName, cell, formatted.value))
		require.NoError(t, workbook.SetCellStyle(sheetName, cell, cell, style))
	}
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return content.Bytes()
}

func openExportedCell(t *testing.T, text string) *excelize.File {
	t.Helper()
	workbook, err := excelize.OpenReader(bytes.NewReader(writeCell(t, "bank.xlsx", text)))
	require.NoError(t, err)
	return workbook
}

func TestXLSXNumbersAreReadAsDisplayed(t *testing.T) {
	for expected, number := range map[string]formattedValue{
		"1914":  {1914, "General"},
		"3.5":   {3.5, "General"},
		"0.3":   {0.30000000000000004, "General"},
		"50%":   {0.5, "0%"},
		"1,200": {1200, "#,##0"},
		"007":   {7, "000"},
	} {
		rows := readRows(t, "bank.xlsx", newWorkbook(t, map[string]formattedValue{"A1": number}))

		assert.Equal(t, spreadsheet.Cell{Text: expected}, rows[0].GetCell(0))
	}
}

func TestXLSXFlagsDatesAndTimes(t *testing.T) {
	for _, numberFormat := range []string{"d-mmm", "mmm-yy", "mm-dd-yy", "m/d/yyyy", "yyyy-mm-dd h:mm:ss", "h:mm"} {
		rows := readRows(t, "bank.xlsx", newWorkbook(t, map[string]formattedValue{"A1": {dateSerial, numberFormat}}))

		assert.True(t, rows[0].GetCell(0).IsConverted, numberFormat)
	}
}

func TestXLSXTellsADateFromTheSameTextAcrossEmptyRows(t *testing.T) {
	content := newWorkbook(t, map[string]formattedValue{
		"A2": {"20-Jul", "General"},
		"A3": {"Moon", "General"},
		"A6": {dateSerial, "d-mmm"},
		"A9": {"20-Jul", "General"},
	})

	assert.Equal(t, []spreadsheet.Row{
		{Number: 2, Cells: []spreadsheet.Cell{{Text: "20-Jul"}}},
		{Number: 3, Cells: []spreadsheet.Cell{{Text: "Moon"}}},
		{Number: 6, Cells: []spreadsheet.Cell{{Text: "20-Jul", IsConverted: true}}},
		{Number: 9, Cells: []spreadsheet.Cell{{Text: "20-Jul"}}},
	}, readRows(t, "bank.xlsx", content))
}

func TestCSVExportSavedAsXLSXLosesItsTextMarkers(t *testing.T) {
	rows := readRows(t, "bank.xlsx", newWorkbook(t, map[string]formattedValue{"A1": {"'1/2", "General"}}))

	assert.Equal(t, "1/2", rows[0].GetCell(0).Text)
}

func TestXLSXPastTheUnzipLimitIsRefused(t *testing.T) {
	var archive bytes.Buffer
	writer := zip.NewWriter(&archive)
	_, err := writer.CreateRaw(&zip.FileHeader{Name: "xl/worksheets/sheet1.xml", UncompressedSize64: spreadsheet.MaxUnzippedBytes + 1})
	require.NoError(t, err)
	require.NoError(t, writer.Close())

	_, err = readFile("bank.xlsx", archive.Bytes())

	assert.ErrorContains(t, err, "unzip size exceeds")
}

func TestXLSXWithAWrongChecksumIsRefused(t *testing.T) {
	content := writeCell(t, "bank.xlsx", "Nile")
	const zipDirectorySignature, checksumOffset = "PK\x01\x02", 16
	content[bytes.LastIndex(content, []byte(zipDirectorySignature))+checksumOffset]++

	_, err := readFile("bank.xlsx", content)

	assert.ErrorContains(t, err, "the workbook is damaged")
}

func TestTextFileNamedXLSXIsRefused(t *testing.T) {
	_, err := readFile("bank.xlsx", []byte("id,category,topic\n"))

	assert.ErrorContains(t, err, "must be an intact XLSX workbook")
}

func TestXLSXExportWritesConvertibleTextAsStrings(t *testing.T) {
	for _, text := range convertibleTexts {
		cellType, err := openExportedCell(t, text).GetCellType(sheetName, "A2")

		require.NoError(t, err)
		assert.Equal(t, excelize.CellTypeInlineString, cellType, text)
	}
}

func TestXLSXExportFormatsColumnsAsTextForNewRows(t *testing.T) {
	const textNumberFormat = 49
	workbook := openExportedCell(t, "1/2")

	styleID, err := workbook.GetColStyle(sheetName, "A")
	require.NoError(t, err)
	style, err := workbook.GetStyle(styleID)
	require.NoError(t, err)
	assert.Equal(t, textNumberFormat, style.NumFmt)
}
