package upload

import (
	"context"
	"errors"
	"image"
	"io"
	"mime/multipart"
	"net/http"
	"runtime"
	"time"

	"github.com/google/uuid"

	"zameel/api"
	"zameel/internal/apperror"
	"zameel/internal/model"
)

const (
	maxFileBytes = 800 * 1024
	// unattachedLifetime is how long a draft keeps its images.
	unattachedLifetime = 7 * 24 * time.Hour
	// maxUnattachedCount bounds the disk space that one account fills without publishing anything.
	maxUnattachedCount = 200
)

// decodeSemaphore bounds the memory and the CPU that images take, for the whole process. Each uses two cores.
var decodeSemaphore = make(chan struct{}, max(1, runtime.GOMAXPROCS(0)/2))

// Create validates and stores the part of form that is named "file". A retry with the same
// requestID and file returns the same URL.
func (service *Service) Create(ctx context.Context, viewer *model.User, requestID string, form *multipart.Reader) (api.Upload, error) {
	content, err := readFilePart(form)
	if err != nil {
		return api.Upload{}, err
	}
	// The ID depends on the content, so a retry can rewrite the files that an interrupted request left incomplete.
	id := uuid.NewSHA1(uuid.MustParse(requestID), content).String()
	if err := service.checkQuota(ctx, viewer.ID, id); err != nil {
		return api.Upload{}, err
	}
	files, err := convertImage(ctx, content)
	if err != nil {
		return api.Upload{}, err
	}
	url, err := service.storeFiles(ctx, viewer.ID, id, files)
	return api.Upload{URL: url}, err
}

// StoreImage stores a decoded, opaque image as an unattached upload of ownerID and returns its URL.
func (service *Service) StoreImage(ctx context.Context, ownerID string, picture image.Image) (string, error) {
	files, err := encodeVariants(picture)
	if err != nil {
		return "", err
	}
	return service.storeFiles(ctx, ownerID, uuid.NewString(), files)
}

func readFilePart(form *multipart.Reader) ([]byte, error) {
	part, err := form.NextPart()
	for err == nil && part.FormName() != "file" {
		part, err = form.NextPart()
	}
	var content []byte
	if err == nil {
		content, err = io.ReadAll(part)
	}
	if _, isBodyTooLarge := errors.AsType[*http.MaxBytesError](err); isBodyTooLarge || len(content) > maxFileBytes {
		return nil, apperror.New(apperror.TooLarge, "too_large", "file exceeds %d bytes", maxFileBytes)
	}
	if err != nil {
		return nil, apperror.NewInvalid("the multipart body has no complete part named file")
	}
	return content, nil
}

func (service *Service) checkQuota(ctx context.Context, ownerID, id string) error {
	var unattachedCount int64
	err := service.DB.WithContext(ctx).Model(&model.Upload{}).
		Where("owner_id = ? AND expires_at IS NOT NULL AND id <> ?", ownerID, id).Count(&unattachedCount).Error
	if err == nil && float64(unattachedCount) >= maxUnattachedCount*service.Config.RateLimitMultiplier {
		return apperror.New(apperror.RateLimited, "too_many_uploads", "the account has %d unattached uploads", unattachedCount)
	}
	return err
}

func convertImage(ctx context.Context, content []byte) (map[Variant][]byte, error) {
	if err := checkHeader(content); err != nil {
		return nil, err
	}
	select {
	case decodeSemaphore <- struct{}{}:
		defer func() { <-decodeSemaphore }()
	case <-ctx.Done():
		return nil, apperror.New(apperror.Unavailable, "busy", "timed out while waiting for an image decoder")
	}
	picture, err := decodeUpright(content)
	if err != nil {
		return nil, err
	}
	return encodeVariants(picture)
}

func (service *Service) storeFiles(ctx context.Context, ownerID, id string, files map[Variant][]byte) (string, error) {
	now := service.Now()
	// A retry renews an unattached upload, so that the sweep does not delete its row while its files are written.
	err := service.DB.WithContext(ctx).Exec(`
		INSERT INTO uploads (id, owner_id, expires_at, created_at) VALUES (?, ?, ?, ?)
		ON CONFLICT (id) DO UPDATE SET expires_at = excluded.expires_at, item_id = NULL WHERE uploads.expires_at IS NOT NULL`,
		id, ownerID, now.Add(unattachedLifetime), now).Error
	if err != nil {
		return "", err
	}
	for variant, content := range files {
		if err := writeFile(service.getPath(id, variant), content); err != nil {
			return "", errors.Join(mapStorageError(err), service.deleteUploads(ctx, "id = ? AND item_id IS NULL", id))
		}
	}
	return urlPrefix + id, nil
}
