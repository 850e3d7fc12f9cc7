package guild

import (
	"crypto/rand"
	"strings"
	"unicode"

	"witmark/server/api"
	"witmark/server/internal/postgres"
)

const (
	// codeAlphabet has 32 characters, a divisor of 256, so a random byte selects one without bias.
	codeAlphabet        = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
	codeLength          = 6
	maxCodeAttemptCount = 5
)

func generateCode() string {
	code := make([]byte, codeLength)
	_, _ = rand.Read(code) // Documented never to return an error.
	for index, randomByte := range code {
		code[index] = codeAlphabet[int(randomByte)%len(codeAlphabet)]
	}
	return string(code)
}

// normalizeCode also drops the typographic dashes and spaces that messaging apps substitute, and the
// invisible direction marks that they add to copied text.
func normalizeCode(input string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || unicode.In(character, unicode.Dash, unicode.Cf) {
			return -1
		}
		return unicode.ToUpper(character)
	}, input)
}

// storeUniqueCode calls storeCode with a new code, and again if another guild has that code.
func storeUniqueCode(storeCode func(code string) (api.Guild, error)) (guild api.Guild, err error) {
	for range maxCodeAttemptCount {
		guild, err = storeCode(generateCode())
		if !postgres.IsUniqueViolation(err, "guilds_code_key") {
			break
		}
	}
	return guild, err
}
