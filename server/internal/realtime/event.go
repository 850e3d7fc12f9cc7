package realtime

import (
	"github.com/google/uuid"

	"witmark/server/api"
)

// Event reports a committed change in one guild.
type Event struct {
	GuildID uuid.UUID `json:"guildId"`
	// Category is set if only a rating in that category changed, and empty for any other change.
	Category api.Category `json:"category,omitempty"`
}

func (e Event) toLiveEvent() api.LiveEvent {
	if e.Category == "" {
		return api.LiveEvent{Type: api.LiveEventTypeGuildChanged, GuildID: e.GuildID}
	}
	return api.LiveEvent{Type: api.LiveEventTypeLeaderboardChanged, GuildID: e.GuildID, Category: &e.Category}
}
