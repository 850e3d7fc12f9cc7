package questionfile

import (
	"slices"

	"witmark/server/internal/question"
	"witmark/server/internal/spreadsheet"
)

// Lengths count characters.
const (
	maxTopicLength       = 60
	maxStemLength        = 200
	maxOptionLength      = 70
	maxExplanationLength = 280
)

// rowParser converts one row and collects the faults of its cells.
type rowParser struct {
	location Location
	header   header
	row      spreadsheet.Row
	faults   []Fault
}

func (p *rowParser) parseEntry() Entry {
	entry := Entry{
		Location:  p.location,
		Question:  p.parseRequiredCells(),
		HasArtKey: p.hasValue(ColumnArtKey),
		HasActive: p.hasValue(ColumnActive),
	}
	parsed := &entry.Question
	if entry.HasArtKey {
		parsed.ArtKey = parseCell(p, ColumnArtKey, parseArtKey)
	} else {
		parsed.ArtKey = deriveArtKey(parsed.Topic, parsed.Category)
	}
	parsed.IsActive = true
	if entry.HasActive {
		parsed.IsActive = parseCell(p, ColumnActive, parseBoolean)
	}
	parsed.Rating = float64(parsed.AuthoredRating)
	if p.hasValue(ColumnCalibratedRating) {
		parsed.Rating = parseCell(p, ColumnCalibratedRating, parseNumber)
	}
	p.checkUnnamedCells()
	return entry
}

func (p *rowParser) parseRequiredCells() question.Question {
	parsed := question.Question{
		ID:       p.parseTextCell(ColumnID, parseIdentifier),
		Category: parseCell(p, ColumnCategory, parseCategory),
		Topic:    p.parseLimitedText(ColumnTopic, maxTopicLength),
		Stem:     p.parseLimitedText(ColumnStem, maxStemLength),
		Options:  p.parseOptions(),
	}
	parsed.CorrectIndex = parseCell(p, ColumnCorrectOption, func(text string) (int, error) {
		return parseAnswerKey(text, parsed.Options)
	})
	parsed.Explanation = p.parseLimitedText(ColumnExplanation, maxExplanationLength)
	parsed.AuthoredRating = parseCell(p, ColumnRating, parseRating)
	return parsed
}

// parseOptions compares options with their case, which distinguishes "Co" from "CO".
func (p *rowParser) parseOptions() (options [question.OptionCount]string) {
	for index, column := range optionColumns {
		option := p.parseLimitedText(column, maxOptionLength)
		if earlierIndex := slices.Index(options[:index], option); earlierIndex >= 0 && option != "" {
			p.addFault(column, "%q duplicates %s", option, optionColumns[earlierIndex])
		}
		options[index] = option
	}
	return options
}

func (p *rowParser) parseLimitedText(column Column, maxLength int) string {
	return p.parseTextCell(column, func(text string) (string, error) { return text, validateText(text, maxLength) })
}

// checkUnnamedCells detects a row whose cells an unquoted delimiter has shifted to the right.
func (p *rowParser) checkUnnamedCells() {
	if lastIndex := len(p.row.Cells) - 1; lastIndex >= len(p.header.row.Cells) {
		p.addFault(nameColumnByLetter(lastIndex),
			"%.80q is past the last column of the header; in CSV, enclose a cell that contains the delimiter in quotes", p.row.Cells[lastIndex].Text)
	}
}

// parseTextCell is parseCell for a value that is stored as text, which a conversion would corrupt.
func (p *rowParser) parseTextCell(column Column, parse func(string) (string, error)) string {
	if cell := p.getCell(column); cell.IsConverted {
		p.addFault(column, "%q looks like a date, a time or another value that a spreadsheet converted; "+
			"type the intended text again with an apostrophe before it", cell.Text)
		return ""
	}
	return parseCell(p, column, parse)
}

// parseCell returns the value of a cell that must not be empty, or records a fault and returns zero.
func parseCell[Value any](p *rowParser, column Column, parse func(string) (Value, error)) Value {
	var zero Value
	if !p.hasValue(column) {
		p.addFault(column, "is empty")
		return zero
	}
	value, err := parse(p.getCell(column).Text)
	if err != nil {
		p.addFault(column, "%v", err)
		return zero
	}
	return value
}

func (p *rowParser) getCell(column Column) spreadsheet.Cell {
	index, isPresent := p.header.indexes[column]
	if !isPresent {
		return spreadsheet.Cell{}
	}
	return p.row.GetCell(index)
}

func (p *rowParser) hasValue(column Column) bool {
	return p.getCell(column).Text != ""
}

func (p *rowParser) addFault(column Column, format string, arguments ...any) {
	p.faults = append(p.faults, p.location.NewFault(column, format, arguments...))
}
