package app

import "witmark/server/internal/httpapi"

func (a *App) newGuildHandlers() (httpapi.GuildHandlers, httpapi.LiveHandler) {
	return httpapi.GuildHandlers{}, httpapi.LiveHandler{Tokens: a.Tokens}
}
