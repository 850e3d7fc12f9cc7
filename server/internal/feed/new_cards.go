package feed

import (
	_ "embed" // Enables go:embed.
	"math/rand/v2"

	"github.com/jackc/pgx/v5"

	"witmark/server/api"
	"witmark/server/internal/postgres"
)

const (
	rangeRadius   = 150
	stretchOffset = 300
	stretchPeriod = 5
)

//go:embed issue_new_cards.sql
var issueStepsSQL string

var issueNewCardsSQL = issueStepsSQL + `
	SELECT ` + questionColumnsSQL + `, false, 0, NULL::timestamptz
	FROM steps, LATERAL (SELECT * FROM questions WHERE id = picked_id LIMIT 1) AS question
	ORDER BY cardinality(question_ids)`

// targets holds one element per new card, each relative to the user's first-attempt rating. A card
// is the first question in range above its pivot, else below it, else the nearest to its range.
type targets struct {
	pivots     []float64
	minOffsets []float64
	maxOffsets []float64
}

// planTargets returns the targets of count new cards that follow previousCardCount earlier ones.
func planTargets(previousCardCount, count int, random *rand.Rand) targets {
	var planned targets
	for index := range count {
		minOffset, maxOffset := float64(-rangeRadius), float64(rangeRadius)
		if (previousCardCount+index+1)%stretchPeriod == 0 {
			minOffset, maxOffset = stretchOffset, stretchOffset
		}
		planned.pivots = append(planned.pivots, minOffset+random.Float64()*(maxOffset-minOffset))
		planned.minOffsets = append(planned.minOffsets, minOffset)
		planned.maxOffsets = append(planned.maxOffsets, maxOffset)
	}
	return planned
}

// queueIssueNewCards issues count new cards, or fewer if no more are available to the chain.
func (b *pageBuilder) queueIssueNewCards(batch *pgx.Batch, count int, target *[]api.FeedCard) {
	categories := orderCategories(b.cursor.OrderSeed, b.cursor.Run.Category)
	if b.category != nil {
		categories = []api.Category{*b.category}
	}
	userRatings := make([]float64, len(categories))
	for index, category := range categories {
		userRatings[index] = float64(b.ratings.GetCategory(category).FirstAttemptRating)
	}
	planned := planTargets(b.cursor.NewCardCount, count, b.random)
	batch.Queue(issueNewCardsSQL, b.userID, b.cursor.ChainNumber, b.now,
		categories, userRatings, planned.pivots, planned.minOffsets, planned.maxOffsets,
	).Query(postgres.CollectWith(target, scanCard))
}
