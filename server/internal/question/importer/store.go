package importer

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"witmark/server/internal/question"
)

// lockImports makes concurrent imports run one after the other, so that each checks its duplicates
// against the result of the previous one. Play does not take this lock.
func lockImports(ctx context.Context, tx pgx.Tx) error {
	if _, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtext('question_import'))`); err != nil {
		return fmt.Errorf("lock question imports: %w", err)
	}
	return nil
}

func insertQuestions(ctx context.Context, tx pgx.Tx, questions []question.Question, onRow func()) error {
	if len(questions) == 0 {
		return nil
	}
	if err := copyQuestions(ctx, tx, "questions", questions, onRow); err != nil {
		return err
	}
	// Until autovacuum ran, the feed's queries would be planned for the table's previous size.
	if _, err := tx.Exec(ctx, `ANALYZE questions (id, category, rating, active)`); err != nil {
		return fmt.Errorf("analyze questions: %w", err)
	}
	return nil
}

// updateQuestions moves rating to the new authored_rating only if play has not calibrated it. The
// statement decides that on the locked row, so a concurrent attempt's change is kept. Triggers
// update the revision and the review cards.
func updateQuestions(ctx context.Context, tx pgx.Tx, questions []question.Question, onRow func()) error {
	if len(questions) == 0 {
		return nil
	}
	if _, err := tx.Exec(ctx, `CREATE TEMPORARY TABLE edited_questions (LIKE questions INCLUDING DEFAULTS) ON COMMIT DROP`); err != nil {
		return fmt.Errorf("create table edited_questions: %w", err)
	}
	if err := copyQuestions(ctx, tx, "edited_questions", questions, onRow); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `
		UPDATE questions q SET
			category = edited.category, topic = edited.topic, stem = edited.stem, options = edited.options,
			correct_index = edited.correct_index, explanation = edited.explanation, art_key = edited.art_key,
			active = edited.active, authored_rating = edited.authored_rating,
			rating = CASE
				WHEN q.rating <> q.authored_rating OR EXISTS (SELECT FROM review_cards WHERE question_id = q.id) THEN q.rating
				ELSE edited.authored_rating
			END
		FROM edited_questions edited WHERE edited.id = q.id`)
	if err != nil {
		return fmt.Errorf("update %d questions: %w", len(questions), err)
	}
	return nil
}

func copyQuestions(ctx context.Context, tx pgx.Tx, tableName string, questions []question.Question, onRow func()) error {
	columns := []string{"id", "category", "topic", "stem", "options", "correct_index", "explanation", "authored_rating", "rating", "art_key", "active"}
	_, err := tx.CopyFrom(ctx, pgx.Identifier{tableName}, columns, pgx.CopyFromSlice(len(questions), func(index int) ([]any, error) {
		onRow()
		q := &questions[index]
		return []any{q.ID, string(q.Category), q.Topic, q.Stem, q.Options[:], q.CorrectIndex, q.Explanation, q.AuthoredRating, q.Rating, q.ArtKey, q.IsActive}, nil
	}))
	if err != nil {
		return fmt.Errorf("copy %d rows into %s: %w", len(questions), tableName, err)
	}
	return nil
}
