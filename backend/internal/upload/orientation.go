package upload

import (
	"bytes"
	"encoding/binary"
	"image"

	"golang.org/x/image/draw"
	"golang.org/x/image/math/f64"
)

const (
	uprightOrientation = 1
	// firstTransposedOrientation is the lowest EXIF orientation that swaps the width and the height.
	firstTransposedOrientation = 5

	orientationTag  = 0x0112
	tiffHeaderBytes = 8
	tiffEntryBytes  = 12
)

// exifMarker locates the TIFF structure that holds the EXIF tags in one file format.
type exifMarker struct {
	text string
	// skippedBytes lie between the text and the TIFF header.
	skippedBytes int
}

// exifMarkers has one entry for each accepted format.
var exifMarkers = map[string]exifMarker{
	"jpeg": {text: "Exif\x00\x00"},
	"png":  {text: "eXIf"},
	"webp": {text: "EXIF", skippedBytes: 4},
}

var tiffByteOrders = map[string]binary.ByteOrder{"II*\x00": binary.LittleEndian, "MM\x00*": binary.BigEndian}

// readOrientation returns the EXIF orientation, or uprightOrientation when the tag is missing or malformed.
func readOrientation(content []byte, format string) int {
	marker := exifMarkers[format]
	_, tiff, _ := bytes.Cut(content, []byte(marker.text))
	if len(tiff) < marker.skippedBytes+tiffHeaderBytes {
		return uprightOrientation
	}
	tiff = tiff[marker.skippedBytes:]
	byteOrder, isTIFF := tiffByteOrders[string(tiff[:4])]
	if !isTIFF {
		return uprightOrientation
	}
	directoryOffset := int64(byteOrder.Uint32(tiff[4:]))
	if directoryOffset+2 > int64(len(tiff)) {
		return uprightOrientation
	}
	entryCount, entries := int(byteOrder.Uint16(tiff[directoryOffset:])), tiff[directoryOffset+2:]
	for index := range min(entryCount, len(entries)/tiffEntryBytes) {
		// An entry is a 2-byte tag, a 2-byte type, a 4-byte count and a 4-byte value.
		if entry := entries[index*tiffEntryBytes:]; byteOrder.Uint16(entry) == orientationTag {
			return int(byteOrder.Uint16(entry[8:]))
		}
	}
	return uprightOrientation
}

func applyOrientation(picture image.Image, orientation int) image.Image {
	size := picture.Bounds().Size()
	width, height := float64(size.X), float64(size.Y)
	sourceToUpright, needsTransform := map[int]f64.Aff3{
		2: {-1, 0, width, 0, 1, 0},       // mirror horizontally
		3: {-1, 0, width, 0, -1, height}, // rotate 180°
		4: {1, 0, 0, 0, -1, height},      // mirror vertically
		5: {0, 1, 0, 1, 0, 0},            // transpose
		6: {0, -1, height, 1, 0, 0},      // rotate 90° clockwise
		7: {0, -1, height, -1, 0, width}, // transverse
		8: {0, 1, 0, -1, 0, width},       // rotate 90° counterclockwise
	}[orientation]
	if !needsTransform {
		return picture
	}
	if orientation >= firstTransposedOrientation {
		size.X, size.Y = size.Y, size.X
	}
	upright := image.NewRGBA(image.Rectangle{Max: size})
	draw.NearestNeighbor.Transform(upright, sourceToUpright, picture, picture.Bounds(), draw.Src, nil)
	return upright
}
