package httpapi

import (
	"context"
	"errors"
)

type AccountHandlers struct{}

func (h AccountHandlers) GetCurrentUser(ctx context.Context, request GetCurrentUserRequestObject) (GetCurrentUserResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h AccountHandlers) UpdateCurrentUser(ctx context.Context, request UpdateCurrentUserRequestObject) (UpdateCurrentUserResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h AccountHandlers) DeleteCurrentUser(ctx context.Context, request DeleteCurrentUserRequestObject) (DeleteCurrentUserResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h AccountHandlers) SetDisplayName(ctx context.Context, request SetDisplayNameRequestObject) (SetDisplayNameResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h AccountHandlers) SetPushToken(ctx context.Context, request SetPushTokenRequestObject) (SetPushTokenResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h AccountHandlers) SetEntitlement(ctx context.Context, request SetEntitlementRequestObject) (SetEntitlementResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h AccountHandlers) SetPhoto(ctx context.Context, request SetPhotoRequestObject) (SetPhotoResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h AccountHandlers) DeletePhoto(ctx context.Context, request DeletePhotoRequestObject) (DeletePhotoResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h AccountHandlers) GetPhoto(ctx context.Context, request GetPhotoRequestObject) (GetPhotoResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h AccountHandlers) StartDataExport(ctx context.Context, request StartDataExportRequestObject) (StartDataExportResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h AccountHandlers) GetDataExport(ctx context.Context, request GetDataExportRequestObject) (GetDataExportResponseObject, error) {
	return nil, errors.ErrUnsupported
}

func (h AccountHandlers) DownloadDataExport(ctx context.Context, request DownloadDataExportRequestObject) (DownloadDataExportResponseObject, error) {
	return nil, errors.ErrUnsupported
}
