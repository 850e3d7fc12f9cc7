// Package names normalizes and validates the names that users choose.
package names

import (
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"

	"witmark/server/api"
	"witmark/server/internal/apperror"
)

const (
	emojiPresentationSelector = '\uFE0F'
	braillePatternBlank       = '\u2800'
	// nonSymbolEmoji lists the emoji that Unicode classifies as punctuation, digits or letters.
	nonSymbolEmoji = "#*0123456789‼⁉ℹ〰〽"
)

// NormalizeDisplayName returns the stored form of a display name, or an invalid_name error.
func NormalizeDisplayName(input string) (string, error) {
	return normalizeName("displayName", input, 3, 20)
}

// NormalizeGuildName returns the stored form of a guild name, or an invalid_name error.
func NormalizeGuildName(input string) (string, error) {
	return normalizeName("name", input, 3, 30)
}

// ComputeKey returns a value that is equal for names that differ only in case or in Unicode
// compatibility forms, such as "Ada" and "ＡＤＡ".
func ComputeKey(name string) string {
	name = strings.ReplaceAll(name, string(emojiPresentationSelector), "")
	return norm.NFKC.String(cases.Fold().String(norm.NFKC.String(name)))
}

// normalizeName trims input, collapses its spaces and composes it to NFC. Lengths count code points.
func normalizeName(field, input string, minLength, maxLength int) (string, error) {
	words := strings.FieldsFunc(strings.TrimSpace(input), func(character rune) bool {
		return unicode.Is(unicode.Zs, character)
	})
	characters := []rune(norm.NFC.String(strings.Join(words, " ")))
	if len(characters) < minLength || len(characters) > maxLength {
		return "", apperror.New(api.ErrorCodeInvalidName,
			"%s: must have %d to %d characters, has %d", field, minLength, maxLength, len(characters))
	}
	previous := ' '
	for _, character := range characters {
		if !isVisible(character, previous) {
			return "", apperror.New(api.ErrorCodeInvalidName,
				"%s: contains the control or invisible character %U", field, character)
		}
		previous = character
	}
	return string(characters), nil
}

func isVisible(character, previous rune) bool {
	switch {
	case character == emojiPresentationSelector:
		// Phone keyboards append it to emoji such as the red heart.
		return unicode.IsSymbol(previous) || strings.ContainsRune(nonSymbolEmoji, previous)
	case character == braillePatternBlank, character == unicode.ReplacementChar:
		return false
	case unicode.IsMark(character) && previous == ' ':
		return false
	default:
		return !unicode.In(character, unicode.Cc, unicode.Cf, unicode.Co, unicode.Zl, unicode.Zp,
			unicode.Variation_Selector, unicode.Other_Default_Ignorable_Code_Point, unicode.Noncharacter_Code_Point)
	}
}
