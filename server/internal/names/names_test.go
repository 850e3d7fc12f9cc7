package names_test

import (
	"strings"
	"testing"
	"unicode"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"witmark/server/internal/names"
)

func TestNormalizeDisplayNameReturnsTheStoredForm(t *testing.T) {
	for input, expected := range map[string]string{
		"  Ada \n":              "Ada",
		"Ada \u00A0 Lovelace":   "Ada Lovelace",
		"Zoe\u0308":             "Zoë",
		"I \u2764\uFE0F maths":  "I \u2764\uFE0F maths",
		"Quiz\u203C\uFE0F":      "Quiz\u203C\uFE0F",
		"Team 1\uFE0F\u20E3":    "Team 1\uFE0F\u20E3",
		"हिन्दी":                "हिन्दी",
		strings.Repeat("🦉", 20): strings.Repeat("🦉", 20),
	} {
		actual, err := names.NormalizeDisplayName(input)
		require.NoError(t, err)
		require.Equal(t, expected, actual)
	}
}

func TestNormalizeDisplayNameCountsCharactersAfterNormalization(t *testing.T) {
	for _, input := range []string{"", " ab ", "ae\u0308", strings.Repeat("a", 21)} {
		_, err := names.NormalizeDisplayName(input)
		require.ErrorContains(t, err, "displayName: must have 3 to 20 characters", "input=%q", input)
	}
}

func TestNormalizeDisplayNameRefusesControlAndInvisibleCharacters(t *testing.T) {
	for _, input := range []string{"Ad\x00a", "Ad\na", "Ad\ta", "Ada\u200B", "\u202EAda", "\u3164\u3164\u3164", "Ada\u2800", "Ada\uFE0F", "\u0301Ada", "Ad\u2028a", "Ada\xff"} {
		_, err := names.NormalizeDisplayName(input)
		require.ErrorContains(t, err, "control or invisible character", "input=%q", input)
	}
}

func TestNormalizeGuildNameRefuses31Characters(t *testing.T) {
	_, err := names.NormalizeGuildName(strings.Repeat("a", 31))

	require.ErrorContains(t, err, "name: must have 3 to 30 characters")
}

func TestComputeKeyIgnoresCaseAndCompatibilityForms(t *testing.T) {
	for first, second := range map[string]string{"Ada": "ＡＤＡ", "Straße": "STRASSE", "ΟΔΟΣ": "οδος", "Ab\u2764": "Ab\u2764\uFE0F"} {
		require.Equal(t, names.ComputeKey(first), names.ComputeKey(second))
	}
}

func TestNormalizationIsIdempotent(t *testing.T) {
	characters := rapid.RuneFrom([]rune{' ', '\u00A0', '\u0301'}, unicode.Latin, unicode.Greek)
	rapid.Check(t, func(t *rapid.T) {
		name, err := names.NormalizeDisplayName(rapid.StringOfN(characters, 3, 20, -1).Draw(t, "input"))
		if err != nil {
			return
		}
		actual, err := names.NormalizeDisplayName(name)
		require.NoError(t, err)
		require.Equal(t, name, actual)
	})
}
