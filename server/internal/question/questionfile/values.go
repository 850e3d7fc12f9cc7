package questionfile

import (
	"cmp"
	"errors"
	"fmt"
	"math"
	"regexp"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"

	"witmark/server/api"
	"witmark/server/internal/category"
)

const (
	maxIdentifierLength = 64
	minRating           = 100
	maxRating           = 4000
	// Play can calibrate a rating beyond minRating and maxRating.
	maxNumber = 9999
)

var (
	identifierPattern = regexp.MustCompile(`^[A-Za-z0-9][A-Za-z0-9_.-]*$`)
	artKeyWordPattern = regexp.MustCompile(`[a-z0-9]+`)
	// No rating is near 1.2, so the separator in "1.200" and "1,200" can only group thousands.
	thousandsPattern = regexp.MustCompile(`^(\d)[.,'’\p{Zs}](\d{3}([.,]\d+)?)$`)

	categoriesByNameKey = indexByNameKey(category.All)
	// The middle of each tier, on the bank's scale of 700 to 2500.
	ratingsByTier = map[api.Tier]int{
		api.TierEasy: 850, api.TierMedium: 1200, api.TierHard: 1600, api.TierExpert: 2000, api.TierLegendary: 2350,
	}
)

func parseIdentifier(text string) (string, error) {
	if len(text) > maxIdentifierLength || !identifierPattern.MatchString(text) {
		return "", fmt.Errorf(`%.80q must be at most %d of A-Z, a-z, 0-9, "-", "_" and ".", and start with a letter or a digit`, text, maxIdentifierLength)
	}
	return text, nil
}

func parseArtKey(text string) (string, error) {
	artKey, err := parseIdentifier(text)
	return strings.ToLower(artKey), err
}

// deriveArtKey follows the naming of the bundled images: "Jazz and Blues" has jazz-and-blues.
func deriveArtKey(topic string, category api.Category) string {
	words := artKeyWordPattern.FindAllString(strings.ToLower(topic), -1)
	return cmp.Or(strings.Join(words, "-"), string(category))
}

func parseCategory(text string) (api.Category, error) {
	parsed, isKnown := categoriesByNameKey[computeNameKey(text)]
	if !isKnown {
		return "", fmt.Errorf("%.80q is not a category; `witmark questions stats` lists them", text)
	}
	return parsed, nil
}

func parseRating(text string) (int, error) {
	if rating, isTier := ratingsByTier[api.Tier(strings.ToLower(text))]; isTier {
		return rating, nil
	}
	rating, err := parseNumber(text)
	if err != nil || rating != math.Trunc(rating) || rating < minRating || rating > maxRating {
		return 0, fmt.Errorf("%.80q must be a whole number from %d to %d, or Easy, Medium, Hard, Expert or Legendary", text, minRating, maxRating)
	}
	return int(rating), nil
}

// parseNumber accepts a decimal point or comma, and a thousands separator.
func parseNumber(text string) (float64, error) {
	ungrouped := thousandsPattern.ReplaceAllString(text, "$1$2")
	number, err := strconv.ParseFloat(strings.Replace(ungrouped, ",", ".", 1), 64)
	if err != nil || math.IsNaN(number) || math.Abs(number) > maxNumber {
		return 0, fmt.Errorf("%.80q must be a number of at most %d", text, maxNumber)
	}
	return number, nil
}

func parseBoolean(text string) (bool, error) {
	switch strings.ToLower(text) {
	case "true", "yes", "y", "1":
		return true, nil
	case "false", "no", "n", "0":
		return false, nil
	default:
		return false, fmt.Errorf("%.80q must be true or false", text)
	}
}

func validateText(text string, maxLength int) error {
	if length := utf8.RuneCountInString(text); length > maxLength {
		return fmt.Errorf("has %d characters; the limit is %d", length, maxLength)
	}
	for _, character := range text {
		if character == unicode.ReplacementChar {
			return errors.New("contains U+FFFD, which replaces a character that an earlier change of encoding lost; type that character again")
		}
		if isNonPrinting(character) {
			return fmt.Errorf("contains the non-printing character %U; remove it", character)
		}
	}
	return nil
}

func isNonPrinting(character rune) bool {
	if character == '\n' || character == '\t' {
		return false
	}
	// XML, and so XLSX, cannot hold the last two.
	return unicode.IsControl(character) || character == '\uFFFE' || character == '\uFFFF'
}
