package spreadsheet

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"iter"
	"strings"
	"unicode/utf8"
)

const (
	byteOrderMark = "\uFEFF"
	delimiters    = ",;\t"
	// The search for the delimiter stops at this offset.
	maxHeaderOffset = 64 << 10
)

var errNotUTF8 = errors.New(`the file is not UTF-8 text; save it as "CSV UTF-8", or as a workbook whose name ends in .xlsx`)

func readCSV(content []byte, options ReadOptions) ([]Sheet, error) {
	if !utf8.Valid(content) {
		return nil, errNotUTF8
	}
	text := normalizeLineBreaks(strings.TrimPrefix(string(content), byteOrderMark))
	reader := newCSVReader(text, findDelimiter(text, options.IsHeader))

	var rows []Row
	// A line break inside a cell starts a new line of the file, but no new row.
	cellLineBreakCount := 0
	for {
		fields, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return []Sheet{{Rows: rows}}, nil
		}
		if err != nil {
			return nil, fmt.Errorf(`%w; enclose the cell in quotes, and write each quote inside it as ""`, err)
		}
		lineNumber, _ := reader.FieldPos(0)
		rowNumber := lineNumber - cellLineBreakCount
		if err := checkRowLimits(rowNumber, fields, len(rows)); err != nil {
			return nil, err
		}
		if row := newCSVRow(rowNumber, fields); len(row.Cells) > 0 {
			rows = append(rows, row)
		}
		for _, field := range fields {
			cellLineBreakCount += strings.Count(field, "\n")
		}
		options.OnRow()
	}
}

func newCSVReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.ReuseRecord = true
	// With tabs, TrimLeadingSpace would skip empty fields.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}

// findDelimiter returns the delimiter that splits one of the first lines into a header, or a comma.
func findDelimiter(text string, isHeader func(Row) bool) rune {
	for line := range strings.Lines(text[:min(len(text), maxHeaderOffset)]) {
		for _, delimiter := range delimiters {
			fields, err := newCSVReader(line, delimiter).Read()
			if err == nil && isHeader(newRow(0, fields)) {
				return delimiter
			}
		}
	}
	return ','
}

func newCSVRow(number int, fields []string) Row {
	row := newRow(number, fields)
	for index, cell := range row.Cells {
		row.Cells[index] = Cell{Text: removeTextMarker(cell.Text), IsConverted: resemblesConvertedValue(cell.Text)}
	}
	return row
}

func writeCSV(output io.Writer, header []string, rows iter.Seq[[]any]) error {
	// Without the byte order mark, Excel does not read the file as UTF-8.
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return err
	}
	writer := csv.NewWriter(output)
	if err := writer.Write(header); err != nil {
		return err
	}
	for values := range rows {
		if err := writer.Write(formatCSVFields(values)); err != nil {
			return err
		}
	}
	writer.Flush()
	return writer.Error()
}

func formatCSVFields(values []any) []string {
	fields := make([]string, len(values))
	for index, value := range values {
		if text, isText := value.(string); isText {
			fields[index] = addTextMarker(text)
		} else {
			fields[index] = fmt.Sprint(value)
		}
	}
	return fields
}
