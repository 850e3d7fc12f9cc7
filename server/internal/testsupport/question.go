package testsupport

import (
	"cmp"
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/internal/postgres"
)

// The answer key of every question that CreateQuestion and CreateBank insert.
const (
	CorrectIndex = 2
	WrongIndex   = 1
	Explanation  = "The third option is correct."
)

// Question holds the columns of a questions row that tests choose.
type Question struct {
	ID       string
	Category api.Category
	Topic    string
	Rating   float64
}

// CreateQuestion inserts question and returns it. Zero fields become those of a History question
// rated 1200 with a unique id.
func CreateQuestion(t testing.TB, database postgres.Querier, question Question) Question {
	t.Helper()
	question.ID = cmp.Or(question.ID, uuid.NewString())
	question.Category = cmp.Or(question.Category, api.CategoryHistory)
	question.Topic = cmp.Or(question.Topic, "Topic")
	question.Rating = cmp.Or(question.Rating, 1200)
	insertQuestions(t, database, []Question{question})
	return question
}

// CreateBank inserts one question per category and rating, with ids such as "history-1200".
func CreateBank(t testing.TB, database postgres.Querier, categories []api.Category, ratings []float64) {
	t.Helper()
	var questions []Question
	for _, category := range categories {
		for _, rating := range ratings {
			questions = append(questions, Question{ID: fmt.Sprintf("%s-%g", category, rating), Category: category, Topic: "Topic", Rating: rating})
		}
	}
	insertQuestions(t, database, questions)
}

// SpreadRatings returns count ratings at equal distances, from 700 up to 2500.
func SpreadRatings(count int) []float64 {
	ratings := make([]float64, count)
	for index := range ratings {
		ratings[index] = 700 + 1800*float64(index)/float64(count)
	}
	return ratings
}

func insertQuestions(t testing.TB, database postgres.Querier, questions []Question) {
	t.Helper()
	_, err := database.Exec(t.Context(), `
		INSERT INTO questions (id, category, topic, stem, options, correct_index, explanation, rating, authored_rating, art_key)
		SELECT "ID", "Category", "Topic", 'Stem of ' || "ID", '{First,Second,Third,Fourth}', $2, $3, "Rating", "Rating", 'art'
		FROM json_to_recordset($1) AS question ("ID" text, "Category" text, "Topic" text, "Rating" float8)`,
		questions, CorrectIndex, Explanation)
	require.NoError(t, err)
}
