package rating

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/oapi-codegen/nullable"

	"witmark/server/api"
	"witmark/server/internal/category"
	"witmark/server/internal/player"
)

// Service reports ratings and their history.
type Service struct {
	Pool *pgxpool.Pool
}

// ListRatings returns the user's rating in each of the 22 categories.
func (s *Service) ListRatings(ctx context.Context, userID uuid.UUID) (api.RatingList, error) {
	var ratings Ratings
	batch := &pgx.Batch{}
	player.QueueExistenceCheck(batch, userID)
	QueueRead(batch, userID, &ratings)
	if err := s.Pool.SendBatch(ctx, batch).Close(); err != nil {
		return api.RatingList{}, fmt.Errorf("read ratings of user_id=%s: %w", userID, err)
	}
	rows := make([]api.CategoryRating, len(category.All))
	for index, name := range category.All {
		rows[index] = buildRatingRow(name, ratings.GetCategory(name))
	}
	return api.RatingList{Ratings: rows}, nil
}

func buildRatingRow(name api.Category, rating CategoryRating) api.CategoryRating {
	if !rating.IsRated() {
		return api.CategoryRating{
			Category:           name,
			Rating:             nullable.NewNullNullable[int](),
			FirstAttemptRating: nullable.NewNullNullable[int](),
			Tier:               nullable.NewNullNullable[api.Tier](),
		}
	}
	return api.CategoryRating{
		Category:           name,
		Rating:             nullable.NewNullableWithValue(rating.Rating),
		FirstAttemptRating: nullable.NewNullableWithValue(rating.FirstAttemptRating),
		Tier:               nullable.NewNullableWithValue(ComputeTier(float64(rating.Rating))),
		Answered:           rating.Answered,
		Correct:            rating.Correct,
		IsProvisional:      rating.IsProvisional(),
	}
}
