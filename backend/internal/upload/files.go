package upload

import (
	"errors"
	"io"
	"io/fs"
	"log/slog"
	"os"
	"path/filepath"
	"syscall"

	"zameel/internal/apperror"
)

// Variant is one stored size of an upload. Its value is the suffix of the file name.
type Variant string

// The stored sizes.
const (
	FullSize  Variant = ".jpg"
	Thumbnail Variant = ".thumbnail.jpg"
)

// openFile returns the JPEG file of an upload, and its size. The caller closes it.
func (service *Service) openFile(id string, variant Variant) (content io.ReadCloser, byteCount int64, err error) {
	file, err := os.Open(service.getPath(id, variant))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, 0, apperror.NewNotFound("upload")
	}
	if err != nil {
		return nil, 0, err
	}
	info, err := file.Stat()
	if err != nil {
		return nil, 0, errors.Join(err, file.Close())
	}
	return file, info.Size(), nil
}

// getPath spreads the files over 256 directories.
func (service *Service) getPath(id string, variant Variant) string {
	return filepath.Join(service.Config.UploadDir, id[:2], id+string(variant))
}

// writeFile does not truncate: an existing file has the same content, and a request may be reading it.
func writeFile(path string, content []byte) error {
	if err := os.MkdirAll(filepath.Dir(path), 0o750); err != nil {
		return err
	}
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE, 0o640)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}

func (service *Service) removeFiles(id string) error {
	for _, variant := range []Variant{FullSize, Thumbnail} {
		if err := os.Remove(service.getPath(id, variant)); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return err
		}
	}
	return nil
}

func mapStorageError(err error) error {
	if errors.Is(err, syscall.ENOSPC) || errors.Is(err, syscall.EDQUOT) {
		slog.Error("UPLOAD_DIR is full", "error", err)
		return apperror.New(apperror.StorageFull, "storage_full", "the server has no disk space for the image")
	}
	return err
}
