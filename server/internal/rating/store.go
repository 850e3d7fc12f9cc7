package rating

import (
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"witmark/server/api"
)

// Ratings holds one user's rated categories.
type Ratings map[api.Category]CategoryRating

// GetCategory returns the rating of category, which is the initial one if it is unrated.
func (r Ratings) GetCategory(category api.Category) CategoryRating {
	if rating, isRated := r[category]; isRated {
		return rating
	}
	return NewCategoryRating()
}

// CountFirstAttempts returns the number of first attempts in all categories.
func (r Ratings) CountFirstAttempts() int {
	count := 0
	for _, rating := range r {
		count += rating.FirstAttemptCount
	}
	return count
}

// QueueRead reads all of the user's ratings into target.
func QueueRead(batch *pgx.Batch, userID uuid.UUID, target *Ratings) {
	*target = Ratings{}
	batch.Queue(`
		SELECT category, rating, answered, correct, first_attempt_rating, first_attempt_count
		FROM category_ratings WHERE user_id = $1`,
		userID,
	).Query(func(rows pgx.Rows) error {
		var category api.Category
		var row CategoryRating
		columns := []any{&category, &row.Rating, &row.Answered, &row.Correct, &row.FirstAttemptRating, &row.FirstAttemptCount}
		_, err := pgx.ForEachRow(rows, columns, func() error {
			(*target)[category] = row
			return nil
		})
		return err
	})
}

// QueueSave stores rating. The transaction must hold the lock of player.QueueLock.
func QueueSave(batch *pgx.Batch, userID uuid.UUID, category api.Category, rating CategoryRating, updatedAt time.Time) {
	batch.Queue(`
		INSERT INTO category_ratings (user_id, category, rating, answered, correct, first_attempt_rating, first_attempt_count, updated_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
		ON CONFLICT (user_id, category) DO UPDATE
		SET rating = $3, answered = $4, correct = $5, first_attempt_rating = $6, first_attempt_count = $7, updated_at = $8`,
		userID, category, rating.Rating, rating.Answered, rating.Correct, rating.FirstAttemptRating, rating.FirstAttemptCount, updatedAt)
}
