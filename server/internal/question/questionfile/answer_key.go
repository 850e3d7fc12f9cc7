package questionfile

import (
	"fmt"
	"slices"
	"strings"

	"witmark/server/internal/question"
)

// parseAnswerKey returns the index of the option that text names: by its column ("option_b"), by
// its letter ("B") or by its text. Only the column is never ambiguous.
func parseAnswerKey(text string, options [question.OptionCount]string) (int, error) {
	textIndexes := findOptions(text, options)
	for index, column := range optionColumns {
		if strings.EqualFold(text, string(column)) {
			return index, nil
		}
		if !strings.EqualFold(text, question.FormatOptionLetter(index)) {
			continue
		}
		if len(textIndexes) > 0 && !slices.Contains(textIndexes, index) {
			textColumn := optionColumns[textIndexes[0]]
			return 0, fmt.Errorf("%q is ambiguous: it is the letter of %s and the text of %s; write %[2]s or %[3]s", text, column, textColumn)
		}
		return index, nil
	}
	switch len(textIndexes) {
	case 0:
		return 0, fmt.Errorf("%.80q must be A, B, C, D or the text of an option", text)
	case 1:
		return textIndexes[0], nil
	default:
		return 0, fmt.Errorf("%q is ambiguous: it matches %s and %s; write the letter", text, optionColumns[textIndexes[0]], optionColumns[textIndexes[1]])
	}
}

// findOptions returns the index of the option that equals text or, without one, the indexes of the
// options that differ from it only in case.
func findOptions(text string, options [question.OptionCount]string) []int {
	if index := slices.Index(options[:], text); index >= 0 {
		return []int{index}
	}
	var indexes []int
	for index, option := range options {
		if strings.EqualFold(option, text) {
			indexes = append(indexes, index)
		}
	}
	return indexes
}

// formatAnswerKey returns the correct option's letter or, if that is ambiguous, its column.
func formatAnswerKey(source question.Question) string {
	letter := question.FormatOptionLetter(source.CorrectIndex)
	if _, err := parseAnswerKey(letter, source.Options); err != nil {
		return string(optionColumns[source.CorrectIndex])
	}
	return letter
}
