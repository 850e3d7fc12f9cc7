package question

import (
	"context"
	"fmt"
	"math"
	"slices"

	"github.com/jackc/pgx/v5"

	"witmark/server/api"
	"witmark/server/internal/postgres"
	"witmark/server/internal/rating"
)

const (
	// MinAttemptCount is the number of first attempts from which a question's key is judged.
	MinAttemptCount = 10
	// If every user guesses, a distractor leads the key by this many standard deviations in under 2%
	// of questions.
	minLeadDeviations = 2.5
)

// Coverage counts questions. An active question counts in the tier of its calibrated rating.
type Coverage struct {
	ActiveCountByTier map[api.Tier]int
	ActiveCount       int
	InactiveCount     int
}

// ComputeCoverage returns the Coverage of each category that has a question.
func ComputeCoverage(questions []Question) (byCategory map[api.Category]Coverage, total Coverage) {
	byCategory = map[api.Category]Coverage{}
	for _, question := range questions {
		coverage := byCategory[question.Category]
		coverage.addQuestion(question)
		byCategory[question.Category] = coverage
		total.addQuestion(question)
	}
	return byCategory, total
}

func (c *Coverage) addQuestion(question Question) {
	if !question.IsActive {
		c.InactiveCount++
		return
	}
	if c.ActiveCountByTier == nil {
		c.ActiveCountByTier = map[api.Tier]int{}
	}
	c.ActiveCountByTier[rating.ComputeTier(question.Rating)]++
	c.ActiveCount++
}

// Distribution counts a question's first attempts by chosen option.
type Distribution struct {
	Question     Question
	ChosenCounts [OptionCount]int
}

// SuggestsWrongKey reports whether a distractor leads the key by more than chance explains (a sign
// test). A question that is merely hard spreads its wrong answers, and does not qualify.
func (d Distribution) SuggestsWrongKey() bool {
	keyCount := float64(d.ChosenCounts[d.Question.CorrectIndex])
	maxCount := float64(slices.Max(d.ChosenCounts[:]))
	return maxCount-keyCount > minLeadDeviations*math.Sqrt(maxCount+keyCount)
}

// ListSuspectKeys returns the active questions whose answers suggest a wrong key, most attempts
// first. Attempts on earlier options, and reviews, which follow a sight of the key, do not count.
func ListSuspectKeys(ctx context.Context, database postgres.Querier) ([]Distribution, error) {
	rows, _ := database.Query(ctx, `
		SELECT `+questionColumns+`, chosen.counts
		FROM (
			SELECT question_id, revision, count(*) AS total, ARRAY[
				count(*) FILTER (WHERE chosen_index = 0), count(*) FILTER (WHERE chosen_index = 1),
				count(*) FILTER (WHERE chosen_index = 2), count(*) FILTER (WHERE chosen_index = 3)
			] AS counts
			FROM attempts WHERE NOT is_review
			GROUP BY question_id, revision
		) chosen
		JOIN questions q ON q.id = chosen.question_id AND q.revision = chosen.revision
		WHERE q.active AND chosen.total >= $1
		ORDER BY chosen.total DESC, q.id`, MinAttemptCount)
	distributions, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (Distribution, error) {
		var distribution Distribution
		err := row.Scan(append(distribution.Question.getScanTargets(), &distribution.ChosenCounts)...)
		return distribution, err
	})
	if err != nil {
		return nil, fmt.Errorf("count first attempts by option: %w", err)
	}
	return slices.DeleteFunc(distributions, func(d Distribution) bool { return !d.SuggestsWrongKey() }), nil
}
