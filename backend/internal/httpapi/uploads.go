package httpapi

import (
	"context"

	"zameel/internal/upload"
)

// imageCacheControl excludes shared caches, which would keep serving a deleted image.
const imageCacheControl = "private, max-age=31536000, immutable"

func (server *Server) CreateUpload(ctx context.Context, request CreateUploadRequestObject) (CreateUploadResponseObject, error) {
	created, err := server.uploads.Create(ctx, getViewer(ctx), server.newRowID(ctx, request.Params.IdempotencyKey), request.Body)
	return CreateUpload201JSONResponse(created), err
}

func (server *Server) GetUploadImage(_ context.Context, request GetUploadImageRequestObject) (GetUploadImageResponseObject, error) {
	response, err := server.openImage(request.ID, upload.FullSize)
	return GetUploadImage200ImageJpegResponse{response}, err
}

func (server *Server) GetUploadThumbnail(_ context.Context, request GetUploadThumbnailRequestObject) (GetUploadThumbnailResponseObject, error) {
	response, err := server.openImage(request.ID, upload.Thumbnail)
	return GetUploadThumbnail200ImageJpegResponse{response}, err
}

func (server *Server) openImage(id string, variant upload.Variant) (ImageImageJpegResponse, error) {
	file, byteCount, err := server.uploads.OpenFile(id, variant)
	return ImageImageJpegResponse{
		Body: file, ContentLength: byteCount, Headers: ImageResponseHeaders{CacheControl: imageCacheControl},
	}, err
}
