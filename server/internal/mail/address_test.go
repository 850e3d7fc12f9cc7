package mail_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"witmark/server/internal/mail"
)

func TestNormalizeAddressTrimsAndLowersCase(t *testing.T) {
	actual, err := mail.NormalizeAddress(" Ada.O'Brien+Quiz@Mail.Example.com\n")

	require.NoError(t, err)
	require.Equal(t, "ada.o'brien+quiz@mail.example.com", actual)
}

func TestNormalizeAddressRefusesAnythingButOneBareAddress(t *testing.T) {
	for _, input := range []string{
		"", "ada", "ada@", "@example.com", "ada@example", "ada@example..com", "a da@example.com", "ada@[192.0.2.1]",
		"Ada <ada@example.com>", `"ada"@example.com`, "ada@example.com,grace@example.com",
		"ada@example.com\r\nBcc: grace@example.com", "ada\u200B@example.com", strings.Repeat("a", 243) + "@example.com",
	} {
		_, err := mail.NormalizeAddress(input)
		require.ErrorContains(t, err, "email:", "input=%q", input)
	}
}
