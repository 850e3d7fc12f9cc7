package photo

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"slices"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.

	"witmark/server/api"
	"witmark/server/internal/apperror"
)

const (
	// maxPixelCount admits a phone's 24-megapixel photo, and bounds the memory of decoding.
	maxPixelCount    = 25_000_000
	maxThumbnailSide = 384
	thumbnailQuality = 85
)

var acceptedFormats = []string{"jpeg", "png", "webp"}

// encodeThumbnail returns the center square of upload as an upright JPEG. Only pixels are copied,
// so no metadata, such as the location, remains. The format is detected from the content.
func encodeThumbnail(upload []byte) ([]byte, error) {
	header, format, err := image.DecodeConfig(bytes.NewReader(upload))
	if err != nil || !slices.Contains(acceptedFormats, format) {
		return nil, apperror.New(api.ErrorCodePhotoInvalid, "body: must be a JPEG, PNG or WebP image")
	}
	if pixelCount := int64(header.Width) * int64(header.Height); pixelCount < 1 || pixelCount > maxPixelCount {
		return nil, apperror.New(api.ErrorCodePhotoInvalid, "body: must have 1 to %d pixels, has %d", maxPixelCount, pixelCount)
	}
	upright, err := imaging.Decode(bytes.NewReader(upload), imaging.AutoOrientation(true))
	if err != nil {
		return nil, apperror.New(api.ErrorCodePhotoInvalid, "body: the %s image is corrupt", format)
	}
	// imaging.Fill resizes a narrow image before cropping it, which can allocate gigabytes.
	side := min(header.Width, header.Height)
	thumbnailSide := min(side, maxThumbnailSide)
	square := imaging.Resize(imaging.CropCenter(upright, side, side), thumbnailSide, thumbnailSide, imaging.CatmullRom)
	// JPEG has no transparency.
	opaque := imaging.OverlayCenter(imaging.New(thumbnailSide, thumbnailSide, color.White), square, 1)

	var thumbnail bytes.Buffer
	if err := jpeg.Encode(&thumbnail, opaque, &jpeg.Options{Quality: thumbnailQuality}); err != nil {
		return nil, fmt.Errorf("encode thumbnail: %w", err)
	}
	return thumbnail.Bytes(), nil
}
