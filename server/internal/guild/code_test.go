package guild

import (
	"testing"
	"unicode"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"witmark/server/api"
	"witmark/server/internal/testsupport"
)

func TestCodesUseSixCharactersOfTheWholeAlphabet(t *testing.T) {
	usedCharacters := map[rune]bool{}
	for range 1000 {
		code := generateCode()
		require.Regexp(t, `^[A-HJ-NP-Z2-9]{6}$`, code)
		for _, character := range code {
			usedCharacters[character] = true
		}
	}
	require.Len(t, usedCharacters, 32)
}

func TestNormalizationIgnoresCaseSpacesAndHyphens(t *testing.T) {
	separators := rapid.StringOfN(rapid.RuneFrom([]rune(" -\t\n\u00A0\u2011\u2013\u200E")), 0, 2, -1)
	rapid.Check(t, func(t *rapid.T) {
		expected := rapid.StringOfN(rapid.RuneFrom([]rune(codeAlphabet)), codeLength, codeLength, -1).Draw(t, "code")
		input := separators.Draw(t, "prefix")
		for _, character := range expected {
			if rapid.Bool().Draw(t, "isLowerCase") {
				character = unicode.ToLower(character)
			}
			input += string(character) + separators.Draw(t, "separator")
		}
		require.Equal(t, expected, normalizeCode(input))
	})
}

func TestACodeOfAnotherGuildIsReplaced(t *testing.T) {
	t.Parallel()
	pool := testsupport.NewPool(t)
	insertGuild := func(code string) error {
		_, err := pool.Exec(t.Context(), `INSERT INTO guilds (name, code, created_at) VALUES ('Guild', $1, now())`, code)
		return err
	}
	var takenCode string

	guild, err := storeUniqueCode(func(code string) (api.Guild, error) {
		if takenCode == "" {
			takenCode = code
			require.NoError(t, insertGuild(takenCode))
		}
		return api.Guild{Code: code}, insertGuild(code)
	})

	require.NoError(t, err)
	require.NotEqual(t, takenCode, guild.Code)
}
