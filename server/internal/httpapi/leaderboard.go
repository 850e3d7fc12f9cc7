package httpapi

import (
	"context"
	"errors"
)

func (h GuildHandlers) GetLeaderboard(ctx context.Context, request GetLeaderboardRequestObject) (GetLeaderboardResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h GuildHandlers) GetGuildCoverage(ctx context.Context, request GetGuildCoverageRequestObject) (GetGuildCoverageResponseObject, error) {
	return nil, errors.ErrUnsupported
}
