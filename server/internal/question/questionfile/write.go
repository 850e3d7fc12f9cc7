package questionfile

import (
	"io"

	"witmark/server/internal/question"
	"witmark/server/internal/spreadsheet"
)

// Write writes questions to output, in a form from which Read restores them exactly.
func Write(output io.Writer, writeSheet spreadsheet.Writer, questions []question.Question) error {
	header := make([]string, len(allColumns))
	for index, column := range allColumns {
		header[index] = string(column)
	}
	return writeSheet(output, header, func(yield func([]any) bool) {
		for _, source := range questions {
			if !yield(listCellValues(source)) {
				return
			}
		}
	})
}

// ListChangedColumns returns the columns in which the rows of two questions differ.
func ListChangedColumns(before, after question.Question) []Column {
	valuesBefore, valuesAfter := listCellValues(before), listCellValues(after)
	var columns []Column
	for index, column := range allColumns {
		if valuesBefore[index] != valuesAfter[index] {
			columns = append(columns, column)
		}
	}
	return columns
}

// listCellValues returns the values in the order of allColumns.
func listCellValues(source question.Question) []any {
	return []any{
		source.ID, string(source.Category), source.Topic, source.Stem,
		source.Options[0], source.Options[1], source.Options[2], source.Options[3],
		formatAnswerKey(source), source.Explanation, source.AuthoredRating, source.ArtKey, source.IsActive, source.Rating,
	}
}
