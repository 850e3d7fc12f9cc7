package httpapi

import (
	"context"
	"errors"
)

// GuildHandlers implements the operations tagged "guilds".
type GuildHandlers struct{}

func (h GuildHandlers) ListGuilds(ctx context.Context, request ListGuildsRequestObject) (ListGuildsResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h GuildHandlers) CreateGuild(ctx context.Context, request CreateGuildRequestObject) (CreateGuildResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h GuildHandlers) JoinGuild(ctx context.Context, request JoinGuildRequestObject) (JoinGuildResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h GuildHandlers) GetGuild(ctx context.Context, request GetGuildRequestObject) (GetGuildResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h GuildHandlers) RenameGuild(ctx context.Context, request RenameGuildRequestObject) (RenameGuildResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h GuildHandlers) RegenerateGuildCode(ctx context.Context, request RegenerateGuildCodeRequestObject) (RegenerateGuildCodeResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h GuildHandlers) LeaveGuild(ctx context.Context, request LeaveGuildRequestObject) (LeaveGuildResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h GuildHandlers) RemoveGuildMember(ctx context.Context, request RemoveGuildMemberRequestObject) (RemoveGuildMemberResponseObject, error) {
	return nil, errors.ErrUnsupported
}
