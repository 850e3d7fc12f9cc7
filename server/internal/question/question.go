// Package question is the content editor's view of the bank: the questions with their answer keys,
// their statistics and the users' reports.
package question

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
	"golang.org/x/text/unicode/norm"

	"witmark/server/api"
	"witmark/server/internal/postgres"
)

// OptionCount is the number of options of every question.
const OptionCount = 4

// Tiers lists the tiers from the easiest. Callers must not modify it.
var Tiers = []api.Tier{api.TierEasy, api.TierMedium, api.TierHard, api.TierExpert, api.TierLegendary}

// Question is a row of the questions table.
type Question struct {
	ID           string
	Category     api.Category
	Topic        string
	Stem         string
	Options      [OptionCount]string
	CorrectIndex int
	Explanation  string
	// AuthoredRating is the editor's estimate. Rating starts there, and first attempts calibrate it.
	AuthoredRating int
	Rating         float64
	ArtKey         string
	IsActive       bool
}

// GetCorrectOption returns the text of the correct option.
func (q *Question) GetCorrectOption() string {
	return q.Options[q.CorrectIndex]
}

const questionColumns = `q.id, q.category, q.topic, q.stem, q.options, q.correct_index, q.explanation,
	q.authored_rating, q.rating, q.art_key, q.active`

// getScanTargets returns the fields in the order of questionColumns.
func (q *Question) getScanTargets() []any {
	return []any{&q.ID, &q.Category, &q.Topic, &q.Stem, &q.Options, &q.CorrectIndex, &q.Explanation,
		&q.AuthoredRating, &q.Rating, &q.ArtKey, &q.IsActive}
}

// ListAll returns the active and the inactive questions, ordered by id.
func ListAll(ctx context.Context, database postgres.Querier) ([]Question, error) {
	rows, _ := database.Query(ctx, `SELECT `+questionColumns+` FROM questions q ORDER BY q.id`)
	questions, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (Question, error) {
		var question Question
		err := row.Scan(question.getScanTargets()...)
		return question, err
	})
	if err != nil {
		return nil, fmt.Errorf("list questions: %w", err)
	}
	return questions, nil
}

// FormatOptionLetter returns "A" for index 0, up to "D".
func FormatOptionLetter(index int) string {
	return string(rune('A' + index))
}

var quoteReplacer = strings.NewReplacer("‘", "'", "’", "'", "“", `"`, "”", `"`)

// ComputeTextKey returns a value that is equal for texts that differ only in case, spacing, the
// style of quotes or a final question mark or period.
func ComputeTextKey(text string) string {
	words := strings.Fields(strings.ToLower(quoteReplacer.Replace(norm.NFC.String(text))))
	return strings.TrimRight(strings.Join(words, " "), "?. ")
}
