// Package questionfile converts between questions and the editor's CSV and XLSX files.
package questionfile

import (
	"slices"

	"witmark/server/internal/question"
	"witmark/server/internal/spreadsheet"
)

// A row with so few cells is a note or a total. It gets one fault instead of one per empty cell.
const maxNoteCellCount = 2

// Entry is a row of a question file. An optional cell that is empty or absent leaves its default
// in Question.
type Entry struct {
	Location  Location
	Question  question.Question
	HasArtKey bool
	HasActive bool
}

// Content is the result of Read.
type Content struct {
	// Entries includes the rows that have faults, with zero values for the faulty cells.
	Entries []Entry
	// Faults prevent an import. Warnings name what was ignored.
	Faults   []Fault
	Warnings []Fault
}

// Read parses files and collects every fault. It calls onRow after each row.
func Read(files []spreadsheet.File, onRow func()) Content {
	var content Content
	for _, file := range files {
		content.addFile(file, onRow)
	}
	return content
}

func (c *Content) addFile(file spreadsheet.File, onRow func()) {
	location := Location{File: file.Name}
	sheets, err := spreadsheet.Read(file, spreadsheet.ReadOptions{IsHeader: isHeader, OnRow: onRow})
	if err != nil {
		c.Faults = append(c.Faults, location.NewFault("", "%v", err))
		return
	}
	hasHeader := func(sheet spreadsheet.Sheet) bool { return slices.ContainsFunc(sheet.Rows, isHeader) }
	if !slices.ContainsFunc(sheets, hasHeader) {
		c.Faults = append(c.Faults, location.NewFault("",
			"no header row names the columns %v; a CSV file must be UTF-8, with commas, semicolons or tabs between cells", requiredColumns))
		return
	}
	for _, sheet := range sheets {
		c.addSheet(Location{File: file.Name, Sheet: sheet.Name}, sheet.Rows)
	}
}

func (c *Content) addSheet(location Location, rows []spreadsheet.Row) {
	headerIndex := slices.IndexFunc(rows, isHeader)
	if headerIndex < 0 {
		c.skipRows(location, rows)
		return
	}
	c.skipRows(location, rows[:headerIndex])

	location.Row = rows[headerIndex].Number
	header, faults, warnings := parseHeader(location, rows[headerIndex])
	c.Faults = append(c.Faults, faults...)
	c.Warnings = append(c.Warnings, warnings...)
	if len(faults) > 0 {
		return
	}
	c.Entries = slices.Grow(c.Entries, len(rows))
	for _, row := range rows[headerIndex+1:] {
		location.Row = row.Number
		c.addRow(location, header, row)
	}
}

func (c *Content) addRow(location Location, header header, row spreadsheet.Row) {
	// Concatenated files repeat the header.
	if slices.Equal(row.Cells, header.row.Cells) {
		return
	}
	if filledCount := countFilledCells(row); filledCount <= maxNoteCellCount {
		c.Faults = append(c.Faults, location.NewFault("",
			"the row fills %d of the %d cells that a question needs; complete or delete it", filledCount, len(requiredColumns)))
		return
	}
	parser := rowParser{location: location, header: header, row: row}
	c.Entries = append(c.Entries, parser.parseEntry())
	c.Faults = append(c.Faults, parser.faults...)
}

// skipRows ignores titles and notes that have no header above them, but not a row that has enough
// cells to be a question.
func (c *Content) skipRows(location Location, rows []spreadsheet.Row) {
	for _, row := range rows {
		if countFilledCells(row) >= len(requiredColumns) {
			location.Row = row.Number
			c.Faults = append(c.Faults, location.NewFault("", "the row resembles a question, but no header row is above it"))
			return
		}
	}
}

func countFilledCells(row spreadsheet.Row) int {
	filledCount := 0
	for _, cell := range row.Cells {
		if cell.Text != "" {
			filledCount++
		}
	}
	return filledCount
}
