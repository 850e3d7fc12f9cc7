package app

import "witmark/server/internal/httpapi"

func (a *App) newPlayHandlers() httpapi.PlayHandlers {
	return httpapi.PlayHandlers{}
}
