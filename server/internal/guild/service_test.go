package guild_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"witmark/server/api"
	"witmark/server/dev/apitest"
	"witmark/server/internal/apperror"
)

// guildModel is the expected state of one guild.
type guildModel struct {
	roster    []uuid.UUID
	isRemoved map[uuid.UUID]bool
}

func (m *guildModel) addUser(userID uuid.UUID) api.ErrorCode {
	if len(m.roster) == 0 || m.isRemoved[userID] {
		return api.ErrorCodeGuildCodeNotFound
	}
	if !slices.Contains(m.roster, userID) {
		m.roster = append(m.roster, userID)
	}
	return ""
}

func (m *guildModel) deleteUser(userID uuid.UUID) api.ErrorCode {
	index := slices.Index(m.roster, userID)
	if index == -1 {
		return api.ErrorCodeNotFound
	}
	m.roster = slices.Delete(m.roster, index, index+1)
	return ""
}

func (m *guildModel) checkOwner(userID uuid.UUID) api.ErrorCode {
	switch slices.Index(m.roster, userID) {
	case -1:
		return api.ErrorCodeNotFound
	case 0:
		return ""
	default:
		return api.ErrorCodeGuildOwnerRequired
	}
}

func (m *guildModel) removeUser(actorID, targetID uuid.UUID) api.ErrorCode {
	if code := m.checkOwner(actorID); code != "" {
		return code
	}
	if actorID == targetID {
		return api.ErrorCodeInvalidRequest
	}
	if slices.Contains(m.roster, targetID) {
		m.isRemoved[targetID] = true
	}
	return m.deleteUser(targetID)
}

func TestAnySequenceOfOperationsMatchesTheModel(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ctx, service := t.Context(), server.Guilds
	rapid.Check(t, func(t *rapid.T) {
		userIDs := []uuid.UUID{server.CreateUser().ID, server.CreateUser().ID, server.CreateUser().ID}
		guild, err := service.CreateGuild(ctx, userIDs[0], api.GuildCreateRequest{Name: "Quiz Team"})
		require.NoError(t, err)
		_, err = service.JoinGuild(ctx, userIDs[1], guild.Code)
		require.NoError(t, err)
		model := guildModel{roster: slices.Clone(userIDs[:2]), isRemoved: map[uuid.UUID]bool{}}

		// Ten operations cannot exceed the limit on wrong codes.
		for range 10 {
			actorID := rapid.SampledFrom(userIDs).Draw(t, "actorID")
			switch rapid.SampledFrom([]string{"join", "remove", "regenerate", "leave"}).Draw(t, "operation") {
			case "join":
				_, err := service.JoinGuild(ctx, actorID, guild.Code)
				require.Equal(t, model.addUser(actorID), apperror.GetCode(err))
			case "leave":
				require.Equal(t, model.deleteUser(actorID), apperror.GetCode(service.LeaveGuild(ctx, actorID, guild.ID)))
			case "remove":
				targetID := rapid.SampledFrom(userIDs).Draw(t, "targetID")
				require.Equal(t, model.removeUser(actorID, targetID), apperror.GetCode(service.RemoveGuildMember(ctx, actorID, guild.ID, targetID)))
			case "regenerate":
				changed, err := service.RegenerateCode(ctx, actorID, guild.ID)
				require.Equal(t, model.checkOwner(actorID), apperror.GetCode(err))
				if err == nil {
					guild = changed
					clear(model.isRemoved)
				}
			}
		}

		for _, userID := range model.roster {
			actual, err := service.GetGuild(ctx, userID, guild.ID)
			require.NoError(t, err)
			require.Equal(t, model.roster, apitest.ListUserIDs(actual.Roster))
			require.Equal(t, model.roster[0], actual.OwnerID)
		}
	})
	requireNoEmptyGuild(t, server)
}
