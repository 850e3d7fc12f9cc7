package httpapi

import (
	"context"

	"witmark/server/internal/guild"
	"witmark/server/internal/leaderboard"
)

// GuildHandlers implements the operations tagged "guilds".
type GuildHandlers struct {
	Guilds       *guild.Service
	Leaderboards *leaderboard.Service
}

func (h GuildHandlers) ListGuilds(ctx context.Context, _ ListGuildsRequestObject) (ListGuildsResponseObject, error) {
	list, err := h.Guilds.ListGuilds(ctx, getUserID(ctx))
	return ListGuilds200JSONResponse(list), err
}

func (h GuildHandlers) CreateGuild(ctx context.Context, request CreateGuildRequestObject) (CreateGuildResponseObject, error) {
	result, err := h.Guilds.CreateGuild(ctx, getUserID(ctx), *request.Body)
	return CreateGuild201JSONResponse{GuildWithRosterJSONResponse(result)}, err
}

func (h GuildHandlers) JoinGuild(ctx context.Context, request JoinGuildRequestObject) (JoinGuildResponseObject, error) {
	result, err := h.Guilds.JoinGuild(ctx, getUserID(ctx), request.Body.Code)
	return JoinGuild200JSONResponse{GuildWithRosterJSONResponse(result)}, err
}

func (h GuildHandlers) GetGuild(ctx context.Context, request GetGuildRequestObject) (GetGuildResponseObject, error) {
	result, err := h.Guilds.GetGuild(ctx, getUserID(ctx), request.GuildID)
	return GetGuild200JSONResponse{GuildWithRosterJSONResponse(result)}, err
}

func (h GuildHandlers) RenameGuild(ctx context.Context, request RenameGuildRequestObject) (RenameGuildResponseObject, error) {
	result, err := h.Guilds.RenameGuild(ctx, getUserID(ctx), request.GuildID, request.Body.Name)
	return RenameGuild200JSONResponse{GuildWithRosterJSONResponse(result)}, err
}

func (h GuildHandlers) RegenerateGuildCode(ctx context.Context, request RegenerateGuildCodeRequestObject) (RegenerateGuildCodeResponseObject, error) {
	result, err := h.Guilds.RegenerateCode(ctx, getUserID(ctx), request.GuildID)
	return RegenerateGuildCode200JSONResponse{GuildWithRosterJSONResponse(result)}, err
}

func (h GuildHandlers) LeaveGuild(ctx context.Context, request LeaveGuildRequestObject) (LeaveGuildResponseObject, error) {
	return LeaveGuild204Response{}, h.Guilds.LeaveGuild(ctx, getUserID(ctx), request.GuildID)
}

func (h GuildHandlers) RemoveGuildMember(ctx context.Context, request RemoveGuildMemberRequestObject) (RemoveGuildMemberResponseObject, error) {
	return RemoveGuildMember204Response{}, h.Guilds.RemoveGuildMember(ctx, getUserID(ctx), request.GuildID, request.UserID)
}
