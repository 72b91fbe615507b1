package upload

import (
	"errors"
	"io/fs"
	"slices"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/internal/apperror"
)

// littleEndianTIFF has one entry: orientation 6.
var littleEndianTIFF = []byte("II*\x00\x08\x00\x00\x00\x01\x00\x12\x01\x03\x00\x01\x00\x00\x00\x06\x00\x00\x00")

func TestFullDiskIsAClientVisibleError(t *testing.T) {
	var clientError *apperror.Error

	require.ErrorAs(t, mapStorageError(errors.Join(&fs.PathError{Op: "write", Err: syscall.ENOSPC})), &clientError)

	assert.Equal(t, apperror.StorageFull, clientError.Kind)
}

func TestOrientationIsReadFromEachFormat(t *testing.T) {
	for format, prefix := range map[string]string{"jpeg": "Exif\x00\x00", "png": "eXIf", "webp": "EXIF\x16\x00\x00\x00"} {
		assert.Equal(t, 6, readOrientation(slices.Concat([]byte(prefix), littleEndianTIFF), format), format)
	}
}

func FuzzReadOrientation(f *testing.F) {
	for length := range len(littleEndianTIFF) {
		f.Add(littleEndianTIFF[:length])
	}
	f.Add([]byte("MM\x00*\xff\xff\xff\xff"))
	f.Fuzz(func(t *testing.T, tiff []byte) {
		assert.NotPanics(t, func() { readOrientation(slices.Concat([]byte("eXIf"), tiff), "png") })
	})
}
