package spreadsheet

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"
)

func readXLSX(content []byte, options ReadOptions) ([]Sheet, error) {
	// Equal limits keep the shared strings in memory instead of in a temporary file.
	workbook, err := excelize.OpenReader(bytes.NewReader(content),
		excelize.Options{UnzipSizeLimit: MaxUnzippedBytes, UnzipXMLSizeLimit: MaxUnzippedBytes})
	if err != nil {
		return nil, fmt.Errorf("the file must be an intact XLSX workbook without a password that unzips to at most %d MiB: %w", MaxUnzippedBytes>>20, err)
	}
	defer workbook.Close()
	if err := verifyChecksums(content); err != nil {
		return nil, fmt.Errorf("the workbook is damaged; save or copy it again: %w", err)
	}

	var sheets []Sheet
	rowCount := 0
	for _, name := range workbook.GetSheetList() {
		reader := sheetReader{workbook: workbook, name: name}
		rows, err := reader.readRows(rowCount, options.OnRow)
		if err != nil {
			return nil, fmt.Errorf("sheet %q: %w", name, err)
		}
		sheets = append(sheets, Sheet{Name: name, Rows: rows})
		rowCount += len(rows)
	}
	return sheets, nil
}

// verifyChecksums is needed because excelize ignores unzip errors, and would return a damaged sheet
// with rows missing or changed.
func verifyChecksums(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return err
	}
	for _, file := range archive.File {
		entry, err := file.Open()
		if err != nil {
			return err
		}
		_, err = io.Copy(io.Discard, entry)
		if err := errors.Join(err, entry.Close()); err != nil {
			return err
		}
	}
	return nil
}

type sheetReader struct {
	workbook *excelize.File
	name     string
	// rawIterator yields unformatted values. It advances only to the rows that need them.
	rawIterator  *excelize.Rows
	rawRowNumber int
}

func (r *sheetReader) readRows(previousRowCount int, onRow func()) ([]Row, error) {
	iterator, err := r.workbook.Rows(r.name)
	if err != nil {
		return nil, err
	}
	defer iterator.Close()
	if r.rawIterator, err = r.workbook.Rows(r.name); err != nil {
		return nil, err
	}
	defer r.rawIterator.Close()

	var rows []Row
	for number := 1; iterator.Next(); number++ {
		texts, err := iterator.Columns()
		if err != nil {
			return nil, fmt.Errorf("row %d: %w", number, err)
		}
		if err := checkRowLimits(number, texts, previousRowCount+len(rows)); err != nil {
			return nil, err
		}
		row := newRow(number, texts)
		if err := r.flagConvertedCells(row); err != nil {
			return nil, fmt.Errorf("row %d: %w", number, err)
		}
		for index, cell := range row.Cells {
			row.Cells[index].Text = removeTextMarker(cell.Text)
		}
		if len(row.Cells) > 0 {
			rows = append(rows, row)
		}
		onRow()
	}
	return rows, iterator.Error()
}

// flagConvertedCells tells a date from text that resembles one by its raw value, a serial number.
// GetCellType would load the whole sheet, so only the rare error values, such as #NAME?, use it.
func (r *sheetReader) flagConvertedCells(row Row) error {
	if !slices.ContainsFunc(row.Cells, needsTypeCheck) {
		return nil
	}
	rawRow, err := r.readRawRow(row.Number)
	if err != nil {
		return err
	}
	for index, cell := range row.Cells {
		if !needsTypeCheck(cell) {
			continue
		}
		if !strings.HasPrefix(cell.Text, "#") {
			row.Cells[index].IsConverted = rawRow.GetCell(index).Text != cell.Text
			continue
		}
		cellType, err := r.workbook.GetCellType(r.name, formatCellName(index, row.Number))
		if err != nil {
			return err
		}
		row.Cells[index].IsConverted = cellType == excelize.CellTypeError
	}
	return nil
}

func needsTypeCheck(cell Cell) bool {
	return resemblesConvertedValue(cell.Text) || resemblesTime(cell.Text)
}

// readRawRow must be called with ascending row numbers.
func (r *sheetReader) readRawRow(number int) (Row, error) {
	for r.rawRowNumber < number && r.rawIterator.Next() {
		r.rawRowNumber++
	}
	values, err := r.rawIterator.Columns(excelize.Options{RawCellValue: true})
	return newRow(number, values), err
}
