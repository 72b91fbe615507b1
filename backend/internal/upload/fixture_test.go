package upload_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"image/png"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/upload"
	"zameel/test/testserver"
)

type fixture struct {
	*testserver.Server
	t       *testing.T
	uploads *upload.Service
	owner   testserver.Client
}

func newFixture(t *testing.T) fixture {
	server := testserver.New(t)
	return fixture{Server: server, t: t, uploads: upload.New(server.Dependencies), owner: server.NewStudent(server.CreateUniversity())}
}

func (f fixture) uploadFile(content []byte) (url string) {
	return testserver.Decode[api.Upload](f.owner.UploadFile(content)).URL
}

func (f fixture) downloadImage(url string) image.Image {
	response := f.NewGuest().Get(url)
	response.RequireSuccess()
	picture, err := jpeg.Decode(bytes.NewReader(response.Body))
	require.NoError(f.t, err)
	return picture
}

func (f fixture) attachURLs(itemID string, urls ...string) error {
	return f.DB.Transaction(func(tx *gorm.DB) error { return f.uploads.Attach(tx, f.owner.User.ID, itemID, urls) })
}

func newGrayImage(width, height int) *image.Gray {
	return image.NewGray(image.Rect(0, 0, width, height))
}

func encodeJPEG(t testing.TB, picture image.Image, quality int) []byte {
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, picture, &jpeg.Options{Quality: quality}))
	return content.Bytes()
}

func encodePNG(t testing.TB, picture image.Image) []byte {
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, picture))
	return content.Bytes()
}

func getLuminance(picture image.Image, point image.Point) int {
	red, _, _, _ := picture.At(point.X, point.Y).RGBA()
	return int(red >> 8)
}
