package upload_test

import (
	"bytes"
	"encoding/base64"
	"encoding/binary"
	"image"
	"image/draw"
	"image/gif"
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"zameel/test/testserver"
)

const gpsText = "GPS 21.54N 39.17E"

// addExif inserts an APP1 segment with one orientation entry, followed by gpsText.
func addExif(jpegContent []byte, orientation byte) []byte {
	payload := slices.Concat([]byte("Exif\x00\x00MM\x00*\x00\x00\x00\x08\x00\x01"),
		[]byte{0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0}, []byte(gpsText))
	header := binary.BigEndian.AppendUint16([]byte{0xFF, 0xE1}, uint16(len(payload)+2))
	return slices.Concat(jpegContent[:2], header, payload, jpegContent[2:])
}

func TestUploadIsServedWithCacheHeaders(t *testing.T) {
	f := newFixture(t)

	response := f.NewGuest().Get(f.owner.UploadImage())

	assert.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
	assert.Equal(t, "private, max-age=31536000, immutable", response.Header.Get("Cache-Control"))
}

func TestThumbnailKeepsTheAspectRatio(t *testing.T) {
	f := newFixture(t)

	url := f.uploadFile(encodeJPEG(t, newGrayImage(1200, 1600), 80))

	assert.Equal(t, image.Pt(1200, 1600), f.downloadImage(url).Bounds().Size())
	assert.Equal(t, image.Pt(600, 800), f.downloadImage(url+"/thumbnail").Bounds().Size())
}

func TestThumbnailOfAOnePixelStripIsNotEmpty(t *testing.T) {
	f := newFixture(t)

	url := f.uploadFile(encodePNG(t, newGrayImage(1600, 1)))

	assert.Equal(t, image.Pt(800, 1), f.downloadImage(url+"/thumbnail").Bounds().Size())
}

func TestMetadataIsStripped(t *testing.T) {
	f := newFixture(t)

	url := f.uploadFile(addExif(encodeJPEG(t, newGrayImage(16, 16), 80), 1))

	assert.NotContains(t, string(f.owner.Get(url).Body), gpsText)
}

func TestEachExifOrientationIsApplied(t *testing.T) {
	f := newFixture(t)
	source := newGrayImage(64, 32)
	draw.Draw(source, image.Rect(0, 0, 16, 16), image.White, image.Point{}, draw.Src)
	landscape, portrait := image.Pt(64, 32), image.Pt(32, 64)

	for orientation, expected := range map[byte]struct{ size, whitePoint image.Point }{
		1: {landscape, image.Pt(8, 8)}, 2: {landscape, image.Pt(56, 8)}, 3: {landscape, image.Pt(56, 24)}, 4: {landscape, image.Pt(8, 24)},
		5: {portrait, image.Pt(8, 8)}, 6: {portrait, image.Pt(24, 8)}, 7: {portrait, image.Pt(24, 56)}, 8: {portrait, image.Pt(8, 56)},
	} {
		stored := f.downloadImage(f.uploadFile(addExif(encodeJPEG(t, source, 80), orientation)))
		assert.Equal(t, expected.size, stored.Bounds().Size(), "orientation %d", orientation)
		assert.Greater(t, getLuminance(stored, expected.whitePoint), 240, "orientation %d", orientation)
	}
}

func TestTransparentPixelsBecomeWhite(t *testing.T) {
	f := newFixture(t)

	url := f.uploadFile(encodePNG(t, image.NewNRGBA(image.Rect(0, 0, 16, 16))))

	assert.Equal(t, 255, getLuminance(f.downloadImage(url), image.Pt(8, 8)))
}

func TestWebPIsAccepted(t *testing.T) {
	f := newFixture(t)
	onePixel, err := base64.StdEncoding.DecodeString("UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA==")
	require.NoError(t, err)

	assert.Equal(t, image.Pt(1, 1), f.downloadImage(f.uploadFile(onePixel)).Bounds().Size())
}

func TestStoredImageStaysWithinTheSizeLimit(t *testing.T) {
	f := newFixture(t)
	noise := newGrayImage(1400, 1400)
	_, err := rand.NewChaCha8([32]byte{}).Read(noise.Pix)
	require.NoError(t, err)

	url := f.uploadFile(encodeJPEG(t, noise, 25))

	assert.LessOrEqual(t, len(f.owner.Get(url).Body), 800*1024)
}

func TestFileThatIsNotASupportedImageIsRejected(t *testing.T) {
	f := newFixture(t)
	var gifContent bytes.Buffer
	require.NoError(t, gif.Encode(&gifContent, newGrayImage(8, 8), nil))
	jpegContent := encodeJPEG(t, newGrayImage(400, 400), 80)

	for _, content := range [][]byte{{}, []byte("<svg/>"), gifContent.Bytes(), jpegContent[:len(jpegContent)/2]} {
		f.owner.UploadFile(content).RequireError(http.StatusBadRequest, "unsupported_image")
	}
	assert.Empty(t, f.ListUploadFiles())
}

func TestDimensionsAreRejectedFromTheHeaderAlone(t *testing.T) {
	f := newFixture(t)
	const headerBytes = 64

	f.owner.UploadFile(encodePNG(t, newGrayImage(1601, 1000))[:headerBytes]).RequireError(http.StatusBadRequest, "image_too_large")
}

func TestFileOver800KBIsRejected(t *testing.T) {
	f := newFixture(t)

	f.owner.UploadFile(make([]byte, 800*1024+1)).RequireError(http.StatusRequestEntityTooLarge, "too_large")
}

func TestBodyWithoutAFilePartIsRejected(t *testing.T) {
	f := newFixture(t)

	f.owner.SendBytes(http.MethodPost, "/uploads", "multipart/form-data; boundary=x", []byte("--x--")).
		RequireError(http.StatusBadRequest, "invalid_input")
}

func TestUnattachedUploadsAreLimited(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.DB.Exec(`
		INSERT INTO uploads (id, owner_id, expires_at, created_at)
		SELECT gen_random_uuid(), ?, 'infinity', now() FROM generate_series(1, 200)`, f.owner.User.ID).Error)

	f.owner.UploadFile(encodePNG(t, newGrayImage(8, 8))).RequireError(http.StatusTooManyRequests, "too_many_uploads")
}

func TestMissingUploadIsNotFound(t *testing.T) {
	testserver.New(t).NewGuest().Get("/uploads/"+uuid.NewString()).RequireError(http.StatusNotFound, "not_found")
}
