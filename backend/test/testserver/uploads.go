package testserver

import (
	"bytes"
	"image"
	"image/jpeg"
	"mime/multipart"
	"net/http"
	"path/filepath"

	"github.com/stretchr/testify/require"

	"zameel/api"
)

// UploadFile sends content to POST /uploads, declared as a JPEG file whatever it holds.
func (client Client) UploadFile(content []byte) Response {
	client.t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", "photo.jpg")
	require.NoError(client.t, err)
	_, err = part.Write(content)
	require.NoError(client.t, err)
	require.NoError(client.t, form.Close())
	return client.SendBytes(http.MethodPost, "/uploads", form.FormDataContentType(), body.Bytes())
}

// UploadImage uploads a small image and returns its URL.
func (client Client) UploadImage() string {
	client.t.Helper()
	var content bytes.Buffer
	require.NoError(client.t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, 16, 16)), nil))
	return Decode[api.Upload](client.UploadFile(content.Bytes())).URL
}

// ListUploadFiles returns the paths of the stored files. Each upload has two: the image and its thumbnail.
func (server *Server) ListUploadFiles() []string {
	server.t.Helper()
	paths, err := filepath.Glob(filepath.Join(server.Dependencies.Config.UploadDir, "*", "*"))
	require.NoError(server.t, err)
	return paths
}
