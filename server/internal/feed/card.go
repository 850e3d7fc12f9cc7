package feed

import (
	"time"

	"github.com/jackc/pgx/v5"

	"witmark/server/api"
	"witmark/server/internal/rating"
)

// questionColumnsSQL lists what a card shows. The feed never reads correct_index or explanation.
const questionColumnsSQL = `question.id, question.category, question.topic, question.art_key, question.stem,
	question.options, question.revision, question.rating`

// scanCard reads questionColumnsSQL, then is_opened, reps and last_review.
func scanCard(row pgx.CollectableRow) (api.FeedCard, error) {
	var card api.FeedCard
	var questionRating float64
	var lastReview *time.Time
	err := row.Scan(&card.QuestionID, &card.Category, &card.Topic, &card.ArtKey, &card.Stem,
		&card.Options, &card.Revision, &questionRating, &card.IsOpened, &card.Reps, &lastReview)
	card.Tier = rating.ComputeTier(questionRating)
	card.IsReview = lastReview != nil
	if card.IsReview {
		card.LastReview.Set(*lastReview)
	} else {
		card.LastReview.SetNull()
	}
	return card, err
}
