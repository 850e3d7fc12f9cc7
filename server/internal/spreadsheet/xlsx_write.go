package spreadsheet

import (
	"errors"
	"io"
	"iter"
	"slices"

	"github.com/xuri/excelize/v2"
)

const (
	// The built-in number format "@", under which an application does not convert what is typed.
	textNumberFormat = 49
	columnWidth      = 28
)

func writeXLSX(output io.Writer, header []string, rows iter.Seq[[]any]) error {
	workbook := excelize.NewFile()
	defer workbook.Close()
	stream, err := startTextSheet(workbook, header)
	if err != nil {
		return err
	}
	rowNumber := 1
	for values := range rows {
		rowNumber++
		if err := stream.SetRow(formatCellName(0, rowNumber), escapeTextMarkers(values)); err != nil {
			return err
		}
	}
	if err := stream.Flush(); err != nil {
		return err
	}
	return workbook.Write(output)
}

// escapeTextMarkers protects the rare text, such as "'007", whose own apostrophe Read would remove.
// Other text needs no marker, because an XLSX cell has a type.
func escapeTextMarkers(values []any) []any {
	escaped := slices.Clone(values)
	for index, value := range values {
		if text, isText := value.(string); isText && removeTextMarker(text) != text {
			escaped[index] = addTextMarker(text)
		}
	}
	return escaped
}

// startTextSheet formats the columns as text and writes header as a frozen row.
func startTextSheet(workbook *excelize.File, header []string) (*excelize.StreamWriter, error) {
	stream, err := workbook.NewStreamWriter(workbook.GetSheetName(0))
	if err != nil {
		return nil, err
	}
	textStyle, err := workbook.NewStyle(&excelize.Style{NumFmt: textNumberFormat})
	if err != nil {
		return nil, err
	}
	values := make([]any, len(header))
	for index, name := range header {
		values[index] = name
	}
	return stream, errors.Join(
		stream.SetColStyle(1, len(header), textStyle),
		stream.SetColWidth(1, len(header), columnWidth),
		stream.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}),
		stream.SetRow("A1", values),
	)
}
