// Package spreadsheet reads and writes CSV and XLSX files so that text stays text.
package spreadsheet

import (
	"fmt"
	"io"
	"iter"
	"path/filepath"
	"strconv"
	"strings"
	"unicode"

	"github.com/xuri/excelize/v2"
)

// The limits of one file.
const (
	MaxFileBytes     = 100 << 20
	MaxUnzippedBytes = 400 << 20
	MaxRowCount      = 250_000
	MaxColumnCount   = 100
)

// Sheet holds the rows that are not empty. The one sheet of a CSV file has no name.
type Sheet struct {
	Name string
	Rows []Row
}

// Row holds the cells up to the last one that is not empty.
type Row struct {
	// Number is the row number that a spreadsheet application shows, from 1.
	Number int
	Cells  []Cell
}

// Cell is the displayed text of a cell, trimmed.
type Cell struct {
	Text string
	// IsConverted means that a spreadsheet application seems to have replaced the typed text with a
	// value, as it replaces "1/2" with the date "2-Jan".
	IsConverted bool
}

// ReadOptions holds the callbacks of Read. Both are required.
type ReadOptions struct {
	// IsHeader recognizes the header row, which determines the delimiter of a CSV file.
	IsHeader func(Row) bool
	// OnRow is called after each row.
	OnRow func()
}

// Writer writes one sheet. Each value of rows is a string, an int, a float64 or a bool.
type Writer func(output io.Writer, header []string, rows iter.Seq[[]any]) error

// Read parses file as XLSX if its name has that extension, and as CSV otherwise.
func Read(file File, options ReadOptions) ([]Sheet, error) {
	if hasExtension(file.Name, ".xlsx") {
		return readXLSX(file.Content, options)
	}
	return readCSV(file.Content, options)
}

// SelectWriter returns the Writer for the extension of fileName.
func SelectWriter(fileName string) (Writer, error) {
	switch {
	case hasExtension(fileName, ".xlsx"):
		return writeXLSX, nil
	case hasExtension(fileName, ".csv"):
		return writeCSV, nil
	default:
		return nil, fmt.Errorf("%s: the file name must end in .csv or .xlsx", fileName)
	}
}

// GetCell returns the cell at index, which is empty past the end of the row.
func (r Row) GetCell(index int) Cell {
	if index >= len(r.Cells) {
		return Cell{}
	}
	return r.Cells[index]
}

func hasExtension(fileName, extension string) bool {
	return strings.EqualFold(filepath.Ext(fileName), extension)
}

func newRow(number int, texts []string) Row {
	cellCount := len(texts)
	for cellCount > 0 && trimText(texts[cellCount-1]) == "" {
		cellCount--
	}
	cells := make([]Cell, cellCount)
	for index := range cells {
		cells[index].Text = trimText(normalizeLineBreaks(texts[index]))
	}
	return Row{Number: number, Cells: cells}
}

// checkRowLimits validates the size of a row that follows previousRowCount rows in its file.
func checkRowLimits(number int, texts []string, previousRowCount int) error {
	if previousRowCount >= MaxRowCount && strings.Join(texts, "") != "" {
		return fmt.Errorf("the file has more than %d rows; split it", MaxRowCount)
	}
	if len(texts) > MaxColumnCount && strings.Join(texts[MaxColumnCount:], "") != "" {
		return fmt.Errorf("row %d has more than %d columns", number, MaxColumnCount)
	}
	return nil
}

// trimText also removes the zero-width spaces that text pasted from a web page can have.
func trimText(text string) string {
	return strings.TrimFunc(text, func(character rune) bool {
		return unicode.IsSpace(character) || character == '\u200B' || character == '\uFEFF'
	})
}

func normalizeLineBreaks(text string) string {
	return strings.ReplaceAll(strings.ReplaceAll(text, "\r\n", "\n"), "\r", "\n")
}

// FormatColumnName returns the letters of the column at index, such as "A" for 0.
func FormatColumnName(index int) string {
	// The only error is an index outside the sheet, which MaxColumnCount excludes.
	name, _ := excelize.ColumnNumberToName(index + 1)
	return name
}

func formatCellName(columnIndex, rowNumber int) string {
	return FormatColumnName(columnIndex) + strconv.Itoa(rowNumber)
}
