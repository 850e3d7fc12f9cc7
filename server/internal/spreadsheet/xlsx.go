package spreadsheet

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"iter"
	"strconv"

	"github.com/xuri/excelize/v2"
)

const (
	// The built-in number format "@", under which an application does not convert what is typed.
	textNumberFormat = 49
	columnWidth      = 28
)

func readXLSX(content []byte, options ReadOptions) ([]Sheet, error) {
	// Equal limits keep the shared strings in memory instead of in a temporary file.
	workbook, err := excelize.OpenReader(bytes.NewReader(content),
		excelize.Options{UnzipSizeLimit: MaxUnzippedBytes, UnzipXMLSizeLimit: MaxUnzippedBytes})
	if err != nil {
		return nil, fmt.Errorf("the file must be an XLSX workbook without a password that unzips to at most %d MiB: %w", MaxUnzippedBytes>>20, err)
	}
	defer workbook.Close()

	reader := xlsxReader{workbook: workbook, onRow: options.OnRow}
	var sheets []Sheet
	for _, name := range workbook.GetSheetList() {
		rows, err := reader.readRows(name)
		if err != nil {
			return nil, fmt.Errorf("sheet %q: %w", name, err)
		}
		sheets = append(sheets, Sheet{Name: name, Rows: rows})
	}
	return sheets, nil
}

type xlsxReader struct {
	workbook *excelize.File
	onRow    func()
	// rowCount counts the rows of all sheets.
	rowCount int
}

func (r *xlsxReader) readRows(sheetName string) ([]Row, error) {
	iterator, err := r.workbook.Rows(sheetName)
	if err != nil {
		return nil, err
	}
	defer iterator.Close()

	var rows []Row
	for number := 1; iterator.Next(); number++ {
		texts, err := iterator.Columns()
		if err != nil {
			return nil, fmt.Errorf("row %d: %w", number, err)
		}
		if err := checkRowLimits(number, texts, r.rowCount); err != nil {
			return nil, err
		}
		row := newRow(number, texts)
		if err := r.flagConvertedCells(sheetName, row); err != nil {
			return nil, fmt.Errorf("row %d: %w", number, err)
		}
		if len(row.Cells) > 0 {
			rows = append(rows, row)
			r.rowCount++
		}
		r.onRow()
	}
	return rows, iterator.Error()
}

// flagConvertedCells checks the displayed text first, because GetCellType loads the whole sheet.
func (r *xlsxReader) flagConvertedCells(sheetName string, row Row) error {
	for index, cell := range row.Cells {
		if !resemblesConvertedValue(cell.Text) && !timePattern.MatchString(cell.Text) {
			continue
		}
		cellType, err := r.workbook.GetCellType(sheetName, formatCellName(index, row.Number))
		if err != nil {
			return err
		}
		row.Cells[index].IsConverted = cellType != excelize.CellTypeSharedString && cellType != excelize.CellTypeInlineString
	}
	return nil
}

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
		if err := stream.SetRow(formatCellName(0, rowNumber), values); err != nil {
			return err
		}
	}
	if err := stream.Flush(); err != nil {
		return err
	}
	return workbook.Write(output)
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

// FormatColumnName returns the letters of the column at index, such as "A" for 0.
func FormatColumnName(index int) string {
	// The only error is an index outside the sheet, which MaxColumnCount excludes.
	name, _ := excelize.ColumnNumberToName(index + 1)
	return name
}

func formatCellName(columnIndex, rowNumber int) string {
	return FormatColumnName(columnIndex) + strconv.Itoa(rowNumber)
}
