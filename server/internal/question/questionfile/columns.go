package questionfile

import (
	"slices"
	"strings"
	"unicode"

	"witmark/server/internal/question"
	"witmark/server/internal/spreadsheet"
)

// Column is the name of a column in the header.
type Column string

// The columns of a question file.
const (
	ColumnID               Column = "id"
	ColumnCategory         Column = "category"
	ColumnTopic            Column = "topic"
	ColumnStem             Column = "stem"
	ColumnOptionA          Column = "option_a"
	ColumnOptionB          Column = "option_b"
	ColumnOptionC          Column = "option_c"
	ColumnOptionD          Column = "option_d"
	ColumnCorrectOption    Column = "correct_option"
	ColumnExplanation      Column = "explanation"
	ColumnRating           Column = "rating"
	ColumnArtKey           Column = "art_key"
	ColumnActive           Column = "active"
	ColumnCalibratedRating Column = "calibrated_rating"
)

// A row that names this many columns is the header. Four options and an answer key that happen to
// be column names are fewer.
const minHeaderColumnCount = 6

var (
	optionColumns   = [question.OptionCount]Column{ColumnOptionA, ColumnOptionB, ColumnOptionC, ColumnOptionD}
	requiredColumns = []Column{
		ColumnID, ColumnCategory, ColumnTopic, ColumnStem, ColumnOptionA, ColumnOptionB, ColumnOptionC, ColumnOptionD,
		ColumnCorrectOption, ColumnExplanation, ColumnRating,
	}
	allColumns       = slices.Concat(requiredColumns, []Column{ColumnArtKey, ColumnActive, ColumnCalibratedRating})
	columnsByNameKey = indexByNameKey(allColumns)
)

// header maps the columns of one sheet to cell indexes.
type header struct {
	row     spreadsheet.Row
	indexes map[Column]int
}

func isHeader(row spreadsheet.Row) bool {
	columnCount := 0
	for _, cell := range row.Cells {
		if _, isColumn := columnsByNameKey[computeNameKey(cell.Text)]; isColumn {
			columnCount++
		}
	}
	return columnCount >= minHeaderColumnCount
}

// parseHeader returns faults for missing and repeated columns, and warnings for unknown ones.
func parseHeader(location Location, row spreadsheet.Row) (parsed header, faults, warnings []Fault) {
	indexes := map[Column]int{}
	for index, cell := range row.Cells {
		column, isKnown := columnsByNameKey[computeNameKey(cell.Text)]
		_, isRepeated := indexes[column]
		switch {
		case isRepeated:
			faults = append(faults, location.NewFault(column, "appears twice in the header"))
		case isKnown:
			indexes[column] = index
		case cell.Text != "":
			warnings = append(warnings, location.NewFault(nameColumnByLetter(index), "the unknown column %q is ignored", cell.Text))
		}
	}
	for _, column := range requiredColumns {
		if _, isPresent := indexes[column]; !isPresent {
			faults = append(faults, location.NewFault(column, "is missing from the header"))
		}
	}
	return header{row: row, indexes: indexes}, faults, warnings
}

func nameColumnByLetter(index int) Column {
	return Column(spreadsheet.FormatColumnName(index))
}

// computeNameKey returns a value that is equal for "film_and_tv", "Film & TV" and "filmAndTv".
func computeNameKey(name string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, strings.ReplaceAll(name, "&", "and"))
}

func indexByNameKey[Name ~string](names []Name) map[string]Name {
	index := make(map[string]Name, len(names))
	for _, name := range names {
		index[computeNameKey(string(name))] = name
	}
	return index
}
