package dataexport

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"witmark/server/internal/postgres"
)

// sections lists each table that holds a user's data, with the query for the rows of user $1. A test
// compares it with the schema. It is explicit so that credentials are never exported by accident.
var sections = []struct{ tableName, query string }{
	{"users", `SELECT * FROM users WHERE id = $1`},
	{"sessions", `SELECT created_at, expires_at FROM sessions WHERE user_id = $1 ORDER BY created_at`},
	{"apple_identities", `SELECT subject FROM apple_identities WHERE user_id = $1`},
	{"entitlements", `SELECT * FROM entitlements WHERE user_id = $1 ORDER BY expires_at`},
	{"data_exports", `SELECT requested_at, expires_at FROM data_exports WHERE user_id = $1`},
	{"category_ratings", `SELECT * FROM category_ratings WHERE user_id = $1 ORDER BY category`},
	{"attempts", `
		SELECT attempts.*, (SELECT stem FROM questions WHERE questions.id = question_id)
		FROM attempts WHERE user_id = $1 ORDER BY rated_at, attempt_number`},
	{"review_cards", `SELECT * FROM review_cards WHERE user_id = $1 ORDER BY due`},
	{"feed_cards", `SELECT * FROM feed_cards WHERE user_id = $1 ORDER BY issued_at`},
	{"daily_usage", `SELECT * FROM daily_usage WHERE user_id = $1 ORDER BY local_date`},
	{"completed_dates", `SELECT * FROM completed_dates WHERE user_id = $1 ORDER BY local_date`},
	{"question_reports", `SELECT * FROM question_reports WHERE user_id = $1 ORDER BY created_at`},
	{"guild_members", `
		SELECT guild_id, name, joined_at FROM guild_members JOIN guilds ON id = guild_id
		WHERE user_id = $1 ORDER BY join_number`},
	{"guild_removals", `SELECT guild_id FROM guild_removals WHERE user_id = $1`},
	{"rank_snapshots", `SELECT guild_id, rank_by_category FROM rank_snapshots WHERE user_id = $1`},
}

// readDocument returns a JSON object with one array of rows per section. It uses one statement, so
// that all sections come from one snapshot.
func readDocument(ctx context.Context, database postgres.Querier, userID uuid.UUID) ([]byte, error) {
	arguments := make([]string, len(sections))
	for index, section := range sections {
		arguments[index] = fmt.Sprintf(`'%s', (SELECT coalesce(json_agg(section), '[]') FROM (%s) AS section)`,
			section.tableName, section.query)
	}
	var document []byte
	err := database.QueryRow(ctx, `SELECT json_build_object(`+strings.Join(arguments, ", ")+`)`, userID).Scan(&document)
	if err != nil {
		return nil, fmt.Errorf("read export document: %w", err)
	}
	return document, nil
}
