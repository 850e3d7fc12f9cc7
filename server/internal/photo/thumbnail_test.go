package photo

import (
	"bytes"
	"encoding/base64"
	"encoding/binary"
	"image"
	"image/color"
	"image/jpeg"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/internal/apperror"
)

const metadataText = "GPS 52.2297N 21.0122E"

func encodeImage(t *testing.T, pixels image.Image, format imaging.Format) []byte {
	var content bytes.Buffer
	require.NoError(t, imaging.Encode(&content, pixels, format))
	return content.Bytes()
}

// newCameraJPEG returns an image whose left half is black and right half white. Its EXIF segment has
// metadataText and orientation 6: rotate 90 degrees clockwise for display.
func newCameraJPEG(t *testing.T) []byte {
	pixels := imaging.Paste(imaging.New(64, 32, color.White), imaging.New(32, 32, color.Black), image.Point{})
	content := encodeImage(t, pixels, imaging.JPEG)
	const (
		tiffHeader       = "MM\x00\x2a\x00\x00\x00\x08"
		entryCount       = "\x00\x01"
		orientationEntry = "\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00"
		nextOffset       = "\x00\x00\x00\x00"
		exif             = "Exif\x00\x00" + tiffHeader + entryCount + orientationEntry + nextOffset + metadataText
	)
	segmentHeader := binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(len(exif)+2))
	return slices.Concat(content[:2], segmentHeader, []byte(exif), content[2:])
}

func decodeThumbnail(t *testing.T, upload []byte) image.Image {
	content, err := encodeThumbnail(upload)
	require.NoError(t, err)
	thumbnail, err := jpeg.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	return thumbnail
}

func getLuminance(pixels image.Image, x, y int) uint8 {
	return color.GrayModel.Convert(pixels.At(x, y)).(color.Gray).Y
}

func TestThumbnailAppliesTheEXIFOrientation(t *testing.T) {
	thumbnail := decodeThumbnail(t, newCameraJPEG(t))

	require.InDelta(t, 0, getLuminance(thumbnail, 31, 0), 5, "top right")
	require.InDelta(t, 255, getLuminance(thumbnail, 0, 31), 5, "bottom left")
}

func TestThumbnailHasNoMetadata(t *testing.T) {
	content, err := encodeThumbnail(newCameraJPEG(t))

	require.NoError(t, err)
	require.NotContains(t, string(content), "Exif")
	require.NotContains(t, string(content), metadataText)
}

func TestThumbnailIsASquareOfAtMost384Pixels(t *testing.T) {
	for size, expectedSide := range map[image.Point]int{{500, 400}: 384, {100, 200}: 100, {1, 100_000}: 1} {
		thumbnail := decodeThumbnail(t, encodeImage(t, image.NewGray(image.Rectangle{Max: size}), imaging.PNG))
		require.Equal(t, image.Pt(expectedSide, expectedSide), thumbnail.Bounds().Size())
	}
}

func TestTransparentPixelsBecomeWhite(t *testing.T) {
	thumbnail := decodeThumbnail(t, encodeImage(t, imaging.New(8, 8, color.Transparent), imaging.PNG))

	require.EqualValues(t, 255, getLuminance(thumbnail, 0, 0))
}

func TestWebPIsAccepted(t *testing.T) {
	onePixel, err := base64.StdEncoding.DecodeString("UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA==")
	require.NoError(t, err)

	require.Equal(t, 1, decodeThumbnail(t, onePixel).Bounds().Dx())
}

func TestUnsupportedAndCorruptImagesAreRefused(t *testing.T) {
	pixels := imaging.New(8, 8, color.Black)
	for name, upload := range map[string][]byte{
		"text":          []byte("<svg/>"),
		"GIF":           encodeImage(t, pixels, imaging.GIF),
		"TIFF":          encodeImage(t, pixels, imaging.TIFF),
		"truncated PNG": encodeImage(t, pixels, imaging.PNG)[:45],
	} {
		_, err := encodeThumbnail(upload)
		require.Equal(t, api.ErrorCodePhotoInvalid, apperror.GetCode(err), name)
	}
}

func TestPixelLimitIsCheckedFromTheHeader(t *testing.T) {
	upload := encodeImage(t, imaging.New(8, 8, color.Black), imaging.JPEG)
	const dimensionsOffset = 5
	dimensions := upload[bytes.Index(upload, []byte{0xff, 0xc0})+dimensionsOffset:]
	binary.BigEndian.PutUint16(dimensions, 5000)
	binary.BigEndian.PutUint16(dimensions[2:], 5001)

	_, err := encodeThumbnail(upload)

	require.ErrorContains(t, err, "must have 1 to 25000000 pixels, has 25005000")
}
