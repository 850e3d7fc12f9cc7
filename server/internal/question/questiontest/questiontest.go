// Package questiontest builds questions and question files for tests.
package questiontest

import (
	"bytes"
	"fmt"

	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/internal/question"
	"witmark/server/internal/question/questionfile"
	"witmark/server/internal/spreadsheet"
)

// FileNames has one name per file format.
var FileNames = []string{"bank.csv", "bank.xlsx"}

// NewQuestion returns an active History question rated 1200, whose stem is unique to id.
func NewQuestion(id string) question.Question {
	return question.Question{
		ID:             id,
		Category:       api.CategoryHistory,
		Topic:          "Ancient World",
		Stem:           fmt.Sprintf("Which river flows past the temples of Luxor, according to %s?", id),
		Options:        [question.OptionCount]string{"Tigris", "Nile", "Indus", "Jordan"},
		CorrectIndex:   1,
		Explanation:    "Luxor stands on the east bank of the Nile, whose yearly flood left the fertile silt that fed the ancient city of Thebes.",
		AuthoredRating: 1200,
		Rating:         1200,
		ArtKey:         "ancient-world",
		IsActive:       true,
	}
}

// NewQuestions returns count questions, ordered by id.
func NewQuestions(count int) []question.Question {
	questions := make([]question.Question, count)
	for index := range questions {
		questions[index] = NewQuestion(fmt.Sprintf("q-%06d", index))
	}
	return questions
}

// NewFile returns questions as an export would write them, in the format of name's extension.
func NewFile(t require.TestingT, name string, questions ...question.Question) spreadsheet.File {
	writeSheet, err := spreadsheet.SelectWriter(name)
	require.NoError(t, err)
	var content bytes.Buffer
	require.NoError(t, questionfile.Write(&content, writeSheet, questions))
	return spreadsheet.File{Name: name, Content: content.Bytes()}
}
