package upload

import (
	"bytes"
	"image"
	"image/jpeg"
	_ "image/png" // registers the decoder

	"golang.org/x/image/draw"
	_ "golang.org/x/image/webp" // registers the decoder
	"golang.org/x/sync/errgroup"

	"zameel/internal/apperror"
)

const (
	maxSidePixels = 1600
	// thumbnailSidePixels is half of maxSidePixels, the largest reduction that bilinear sampling does without aliasing.
	thumbnailSidePixels = maxSidePixels / 2

	fullSizeQuality  = 85
	thumbnailQuality = 72
	qualityStep      = 15
)

var errUnsupportedImage = apperror.New(apperror.Invalid, "unsupported_image", "file is not a complete JPEG, PNG or WebP image")

// checkHeader validates the real type and the dimensions without allocating pixels.
func checkHeader(content []byte) error {
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	if _, isSupported := exifMarkers[format]; err != nil || !isSupported || header.Width == 0 || header.Height == 0 {
		return errUnsupportedImage
	}
	if max(header.Width, header.Height) > maxSidePixels {
		return apperror.New(apperror.Invalid, "image_too_large",
			"the image is %d x %d pixels, expected at most %d per side", header.Width, header.Height, maxSidePixels)
	}
	return nil
}

// decodeUpright returns opaque pixels with the EXIF orientation applied.
func decodeUpright(content []byte) (image.Image, error) {
	picture, format, err := image.Decode(bytes.NewReader(content))
	if err != nil {
		return nil, errUnsupportedImage
	}
	if format != "jpeg" {
		picture = flattenOnWhite(picture)
	}
	return applyOrientation(picture, readOrientation(content, format)), nil
}

func flattenOnWhite(picture image.Image) image.Image {
	canvas := image.NewRGBA(picture.Bounds())
	draw.Draw(canvas, canvas.Rect, image.White, image.Point{}, draw.Src)
	draw.Draw(canvas, canvas.Rect, picture, canvas.Rect.Min, draw.Over)
	return canvas
}

// encodeVariants encodes from pixels alone, which drops all metadata. The two variants take about
// equally long, so each gets a goroutine.
func encodeVariants(picture image.Image) (map[Variant][]byte, error) {
	var fullSize, thumbnail []byte
	var encoders errgroup.Group
	encoders.Go(func() (err error) {
		fullSize, err = encodeJPEG(picture, fullSizeQuality)
		return err
	})
	encoders.Go(func() (err error) {
		thumbnail, err = encodeJPEG(scaleToThumbnail(picture), thumbnailQuality)
		return err
	})
	err := encoders.Wait()
	return map[Variant][]byte{FullSize: fullSize, Thumbnail: thumbnail}, err
}

// encodeJPEG lowers the quality until the result fits in maxFileBytes.
func encodeJPEG(picture image.Image, quality int) ([]byte, error) {
	for ; ; quality -= qualityStep {
		var encoded bytes.Buffer
		err := jpeg.Encode(&encoded, picture, &jpeg.Options{Quality: quality})
		if err != nil || encoded.Len() <= maxFileBytes || quality <= qualityStep {
			return encoded.Bytes(), err
		}
	}
}

func scaleToThumbnail(picture image.Image) image.Image {
	size := picture.Bounds().Size()
	longSide := max(size.X, size.Y)
	if longSide <= thumbnailSidePixels {
		return picture
	}
	size = size.Mul(thumbnailSidePixels).Div(longSide)
	thumbnail := image.NewRGBA(image.Rect(0, 0, max(1, size.X), max(1, size.Y)))
	draw.ApproxBiLinear.Scale(thumbnail, thumbnail.Rect, picture, picture.Bounds(), draw.Src, nil)
	return thumbnail
}
