package httpapi

import (
	"context"

	"zameel/internal/upload"
)

// imageCacheControl excludes shared caches, which would keep serving a deleted or hidden image.
const imageCacheControl = "private, max-age=31536000, immutable"

func (server *Server) CreateUpload(ctx context.Context, request CreateUploadRequestObject) (CreateUploadResponseObject, error) {
	created, err := server.uploads.Create(ctx, getViewer(ctx), server.newRowID(ctx, request.Params.IdempotencyKey), request.Body)
	return CreateUpload201JSONResponse(created), err
}

func (server *Server) GetUploadImage(ctx context.Context, request GetUploadImageRequestObject) (GetUploadImageResponseObject, error) {
	response, err := server.openImage(ctx, request.ID, upload.FullSize)
	return GetUploadImage200ImageJpegResponse{response}, err
}

func (server *Server) GetUploadThumbnail(ctx context.Context, request GetUploadThumbnailRequestObject) (GetUploadThumbnailResponseObject, error) {
	response, err := server.openImage(ctx, request.ID, upload.Thumbnail)
	return GetUploadThumbnail200ImageJpegResponse{response}, err
}

func (server *Server) openImage(ctx context.Context, id string, variant upload.Variant) (ImageImageJpegResponse, error) {
	file, byteCount, err := server.uploads.OpenImage(ctx, getViewer(ctx), id, variant)
	return ImageImageJpegResponse{
		Body: file, ContentLength: byteCount, Headers: ImageResponseHeaders{CacheControl: imageCacheControl},
	}, err
}
