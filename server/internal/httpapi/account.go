package httpapi

import (
	"context"

	"witmark/server/internal/account"
	"witmark/server/internal/dataexport"
	"witmark/server/internal/guild"
	"witmark/server/internal/membership"
	"witmark/server/internal/photo"
)

// AccountHandlers implements the operations tagged "account", "membership" and "files".
type AccountHandlers struct {
	Accounts   *account.Service
	Membership *membership.Service
	Photos     *photo.Service
	Exports    *dataexport.Service
	Notifier   *guild.Notifier
}

func (h AccountHandlers) GetCurrentUser(ctx context.Context, _ GetCurrentUserRequestObject) (GetCurrentUserResponseObject, error) {
	user, err := h.readCurrentUser(ctx)
	return GetCurrentUser200JSONResponse{user}, err
}

func (h AccountHandlers) UpdateCurrentUser(ctx context.Context, request UpdateCurrentUserRequestObject) (UpdateCurrentUserResponseObject, error) {
	if err := h.Accounts.UpdateSettings(ctx, getUserID(ctx), *request.Body); err != nil {
		return nil, err
	}
	user, err := h.readCurrentUser(ctx)
	return UpdateCurrentUser200JSONResponse{user}, err
}

func (h AccountHandlers) DeleteCurrentUser(ctx context.Context, _ DeleteCurrentUserRequestObject) (DeleteCurrentUserResponseObject, error) {
	return DeleteCurrentUser204Response{}, h.Accounts.DeleteUser(ctx, getUserID(ctx))
}

func (h AccountHandlers) SetDisplayName(ctx context.Context, request SetDisplayNameRequestObject) (SetDisplayNameResponseObject, error) {
	if err := h.Accounts.SetDisplayName(ctx, getUserID(ctx), request.Body.DisplayName); err != nil {
		return nil, err
	}
	user, err := h.publishProfileChange(ctx)
	return SetDisplayName200JSONResponse{user}, err
}

func (h AccountHandlers) SetPushToken(ctx context.Context, request SetPushTokenRequestObject) (SetPushTokenResponseObject, error) {
	return SetPushToken204Response{}, h.Accounts.SetPushToken(ctx, getUserID(ctx), request.Body.Token)
}

func (h AccountHandlers) SetEntitlement(ctx context.Context, request SetEntitlementRequestObject) (SetEntitlementResponseObject, error) {
	if err := h.Membership.RecordReceipt(ctx, getUserID(ctx), request.Body.Receipt); err != nil {
		return nil, err
	}
	user, err := h.publishProfileChange(ctx)
	return SetEntitlement200JSONResponse{user}, err
}

// publishProfileChange follows a change of what guilds show of a user: the display name, the photo or
// the member badge. It returns the changed user.
func (h AccountHandlers) publishProfileChange(ctx context.Context) (CurrentUserJSONResponse, error) {
	h.Notifier.NotifyProfileChange(ctx, getUserID(ctx))
	return h.readCurrentUser(ctx)
}

func (h AccountHandlers) readCurrentUser(ctx context.Context) (CurrentUserJSONResponse, error) {
	user, err := h.Accounts.GetUser(ctx, getUserID(ctx))
	return CurrentUserJSONResponse(user), err
}
