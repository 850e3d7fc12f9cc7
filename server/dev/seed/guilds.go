package seed

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"witmark/server/api"
	"witmark/server/internal/guild"
	"witmark/server/internal/leaderboard"
)

// guildPlan lists a guild's display names in join order; the first user owns it.
type guildPlan struct {
	name         string
	displayNames []string
}

var guildPlans = []guildPlan{
	{"Thursday Quiz Night", []string{
		"maya_k", "ingrid", "priya", "tomasz", "noor", "kwame", "yuki", "mateo", "aisha", "finn", "chen", "leo_at_ten", "olga",
	}},
	{"Anatomy Study Group", []string{"priya", "maya_k", "aisha", "kwame", "leo_at_ten"}},
	{"Third Floor Trivia", []string{"noor", "chen", "maya_k"}},
	{"Sibling Rivalry", []string{"leo_at_ten", "olga"}},
}

const (
	guildAge     = 3 * 24 * time.Hour
	joinInterval = 3 * time.Hour
)

// CreateGuilds puts the users of Run in guilds, unless the database has a guild. It then records
// today's rank snapshots and lets the rivals play, which gives the leaderboards their movement.
func CreateGuilds(ctx context.Context, guilds *guild.Service) error {
	userIDs, err := findUserIDsByDisplayName(ctx, guilds)
	if err != nil {
		return err
	}
	var hasGuilds bool
	if err := guilds.Pool.QueryRow(ctx, `SELECT EXISTS (SELECT FROM guilds)`).Scan(&hasGuilds); err != nil {
		return fmt.Errorf("check for guilds: %w", err)
	}
	if !hasGuilds {
		for _, plan := range guildPlans {
			if err := createGuild(ctx, *guilds, plan, userIDs); err != nil {
				return fmt.Errorf("create guild name=%q: %w", plan.name, err)
			}
		}
	}
	leaderboards := leaderboard.Service{Pool: guilds.Pool, Clock: guilds.Clock}
	if err := leaderboards.RecordSnapshots(ctx); err != nil {
		return err
	}
	return playRivalsToday(ctx, guilds, userIDs)
}

// findUserIDsByDisplayName uses the seeded display names, even for a user who has changed theirs.
func findUserIDsByDisplayName(ctx context.Context, guilds *guild.Service) (map[string]uuid.UUID, error) {
	userIDs := map[string]uuid.UUID{}
	for _, profile := range profiles {
		userID, err := findOrCreateUser(ctx, guilds.Pool, profile, guilds.Clock.Now())
		if err != nil {
			return nil, fmt.Errorf("find email=%s: %w", profile.Email, err)
		}
		userIDs[profile.DisplayName] = userID
	}
	return userIDs, nil
}

// createGuild takes a copy of the service, whose clock it sets back.
func createGuild(ctx context.Context, guilds guild.Service, plan guildPlan, userIDs map[string]uuid.UUID) error {
	clock := &settableClock{now: guilds.Clock.Now().Add(-guildAge)}
	guilds.Clock = clock
	created, err := guilds.CreateGuild(ctx, userIDs[plan.displayNames[0]], api.GuildCreateRequest{Name: plan.name})
	if err != nil {
		return err
	}
	for _, displayName := range plan.displayNames[1:] {
		clock.now = clock.now.Add(joinInterval)
		if _, err := guilds.JoinGuild(ctx, userIDs[displayName], created.Code); err != nil {
			return err
		}
	}
	return nil
}

func playRivalsToday(ctx context.Context, guilds *guild.Service, userIDs map[string]uuid.UUID) error {
	for index, profile := range profiles {
		if slices.Contains(Logins, profile.Login) {
			continue
		}
		profile.playsToday = true
		simulation := newSimulation(guilds.Pool, profile, userIDs[profile.DisplayName], uint64(index))
		if err := simulation.playHistory(ctx, guilds.Clock.Now()); err != nil {
			return fmt.Errorf("play today for email=%s: %w", profile.Email, err)
		}
	}
	return nil
}
