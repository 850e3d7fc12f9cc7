package httpapi

import (
	"bytes"
	"context"
	"fmt"
	"io"
)

func (h AccountHandlers) SetPhoto(ctx context.Context, request SetPhotoRequestObject) (SetPhotoResponseObject, error) {
	upload, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, fmt.Errorf("read validated body: %w", err)
	}
	if err := h.Photos.SetPhoto(ctx, getUserID(ctx), upload); err != nil {
		return nil, err
	}
	user, err := h.publishProfileChange(ctx)
	return SetPhoto200JSONResponse{user}, err
}

func (h AccountHandlers) DeletePhoto(ctx context.Context, _ DeletePhotoRequestObject) (DeletePhotoResponseObject, error) {
	if err := h.Photos.DeletePhoto(ctx, getUserID(ctx)); err != nil {
		return nil, err
	}
	user, err := h.publishProfileChange(ctx)
	return DeletePhoto200JSONResponse{user}, err
}

func (h AccountHandlers) GetPhoto(ctx context.Context, request GetPhotoRequestObject) (GetPhotoResponseObject, error) {
	content, err := h.Photos.GetPhoto(ctx, getUserID(ctx), request.UserID)
	return GetPhoto200ImageJpegResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, err
}

func (h AccountHandlers) StartDataExport(ctx context.Context, _ StartDataExportRequestObject) (StartDataExportResponseObject, error) {
	export, err := h.Exports.StartExport(ctx, getUserID(ctx))
	return StartDataExport202JSONResponse{LatestDataExportJSONResponse(export)}, err
}

func (h AccountHandlers) GetDataExport(ctx context.Context, _ GetDataExportRequestObject) (GetDataExportResponseObject, error) {
	export, err := h.Exports.GetExport(ctx, getUserID(ctx))
	return GetDataExport200JSONResponse{LatestDataExportJSONResponse(export)}, err
}

func (h AccountHandlers) DownloadDataExport(ctx context.Context, _ DownloadDataExportRequestObject) (DownloadDataExportResponseObject, error) {
	content, err := h.Exports.DownloadExport(ctx, getUserID(ctx))
	return DownloadDataExport200ApplicationOctetStreamResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, err
}
