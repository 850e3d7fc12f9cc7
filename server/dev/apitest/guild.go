package apitest

import (
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
)

// Guild is a guild as of its creation.
type Guild struct {
	api.Guild
	// Path has the form /guilds/{guildId}.
	Path string
}

// CreateUsers calls CreateUser userCount times.
func (s *Server) CreateUsers(userCount int) []*User {
	s.t.Helper()
	users := make([]*User, userCount)
	for index := range users {
		users[index] = s.CreateUser()
	}
	return users
}

// CreateGuild creates a guild that joiners then join in order.
func (u *User) CreateGuild(joiners ...*User) Guild {
	u.t.Helper()
	guild := Decode[api.Guild](u.Post("/guilds", api.GuildCreateRequest{Name: "Quiz Team"}))
	for _, joiner := range joiners {
		joiner.JoinGuild(guild.Code).RequireStatus(http.StatusOK)
	}
	return Guild{Guild: guild, Path: "/guilds/" + guild.ID.String()}
}

// JoinGuild sends POST /guilds/join.
func (u *User) JoinGuild(code string) *Response {
	u.t.Helper()
	return u.Post("/guilds/join", api.GuildJoinRequest{Code: code})
}

// LeaveGuild sends POST /guilds/{guildId}/leave, which must succeed.
func (u *User) LeaveGuild(guild Guild) {
	u.t.Helper()
	u.Post(guild.Path+"/leave", nil).RequireStatus(http.StatusNoContent)
}

// RemoveGuildMember sends DELETE /guilds/{guildId}/members/{userId}.
func (u *User) RemoveGuildMember(guild Guild, removed *User) *Response {
	u.t.Helper()
	return u.Delete(guild.Path + "/members/" + removed.ID.String())
}

// GetGuild returns the current state of guild.
func (u *User) GetGuild(guild Guild) api.Guild {
	u.t.Helper()
	return Decode[api.Guild](u.Get(guild.Path))
}

// ListGuilds returns the guilds of GET /guilds.
func (u *User) ListGuilds() []api.GuildSummary {
	u.t.Helper()
	return Decode[api.GuildList](u.Get("/guilds")).Guilds
}

// GetLeaderboard returns the entries of one leaderboard.
func (u *User) GetLeaderboard(guild Guild, category api.Category) []api.LeaderboardEntry {
	u.t.Helper()
	return Decode[api.Leaderboard](u.Get(guild.Path + "/leaderboard?category=" + string(category))).Entries
}

// SetRating stores rating as the result of one more attempt, without publishing an event.
func (u *User) SetRating(category api.Category, rating int) {
	u.t.Helper()
	_, err := u.server.Pool.Exec(u.t.Context(), `
		INSERT INTO category_ratings (user_id, category, rating, answered, correct, first_attempt_rating, first_attempt_count, updated_at)
		VALUES ($1, $2, $3, 1, 1, $3, 1, $4)
		ON CONFLICT (user_id, category) DO UPDATE SET rating = $3, answered = category_ratings.answered + 1`,
		u.ID, category, rating, u.server.Clock.Now())
	require.NoError(u.t, err)
}

// AddGuildMembers inserts userCount new users into guild, faster than joins would.
func (s *Server) AddGuildMembers(guild Guild, userCount int) {
	s.t.Helper()
	_, err := s.Pool.Exec(s.t.Context(), `
		WITH new_users AS (INSERT INTO users (created_at) SELECT $3 FROM generate_series(1, $2) RETURNING id)
		INSERT INTO guild_members (guild_id, user_id, joined_at) SELECT $1, id, $3 FROM new_users`,
		guild.ID, userCount, s.Clock.Now())
	require.NoError(s.t, err)
}

// ListUserIDs returns the user id of each guild member.
func ListUserIDs(roster []api.GuildMember) []uuid.UUID {
	userIDs := make([]uuid.UUID, len(roster))
	for index, guildMember := range roster {
		userIDs[index] = guildMember.UserID
	}
	return userIDs
}
