package httpapi

import (
	"context"
	"net/http"
	"strconv"
)

func (h GuildHandlers) GetLeaderboard(ctx context.Context, request GetLeaderboardRequestObject) (GetLeaderboardResponseObject, error) {
	body, err := h.Leaderboards.GetLeaderboardJSON(ctx, getUserID(ctx), request.GuildID, request.Params.Category)
	return encodedLeaderboardResponse(body), err
}

func (h GuildHandlers) GetGuildCoverage(ctx context.Context, request GetGuildCoverageRequestObject) (GetGuildCoverageResponseObject, error) {
	coverage, err := h.Leaderboards.GetCoverage(ctx, getUserID(ctx), request.GuildID)
	return GetGuildCoverage200JSONResponse(coverage), err
}

// encodedLeaderboardResponse is a GetLeaderboard200JSONResponse that the cache has already encoded.
type encodedLeaderboardResponse []byte

func (body encodedLeaderboardResponse) VisitGetLeaderboardResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "application/json")
	writer.Header().Set("Content-Length", strconv.Itoa(len(body)))
	writer.WriteHeader(http.StatusOK)
	_, err := writer.Write(body)
	return err
}
