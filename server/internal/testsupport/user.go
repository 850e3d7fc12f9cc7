package testsupport

import (
	"cmp"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"witmark/server/internal/names"
	"witmark/server/internal/postgres"
)

// User holds the columns of a users row that tests choose.
type User struct {
	ID                  uuid.UUID
	Email               string
	DisplayName         string
	Timezone            string
	MemberNumber        *int
	MembershipExpiresAt *time.Time
}

// CreateUser inserts user and returns it. Zero fields become those of a free user in UTC with a
// unique id, e-mail address and display name.
func CreateUser(t testing.TB, database postgres.Querier, user User) User {
	t.Helper()
	user.ID = cmp.Or(user.ID, uuid.New())
	user.Email = cmp.Or(user.Email, user.ID.String()+"@example.com")
	user.DisplayName = cmp.Or(user.DisplayName, "Player "+user.ID.String()[24:])
	user.Timezone = cmp.Or(user.Timezone, "UTC")
	_, err := database.Exec(t.Context(), `
		INSERT INTO users (id, email, display_name, display_name_key, timezone, member_number, membership_expires_at, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
		user.ID, user.Email, user.DisplayName, names.ComputeKey(user.DisplayName), user.Timezone,
		user.MemberNumber, user.MembershipExpiresAt, StartTime)
	require.NoError(t, err)
	return user
}
