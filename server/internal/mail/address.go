package mail

import (
	netmail "net/mail"
	"regexp"
	"strings"

	"witmark/server/internal/apperror"
)

// maxAddressLength is the limit of RFC 5321.
const maxAddressLength = 254

// addressPattern narrows RFC 5322 to printable ASCII and a domain name with at least two labels.
var addressPattern = regexp.MustCompile(`^[!-~]+@([a-z0-9-]+\.)+[a-z0-9-]+$`)

// NormalizeAddress returns input trimmed and in lower case, or an invalid request error for "email".
func NormalizeAddress(input string) (string, error) {
	address := strings.ToLower(strings.TrimSpace(input))
	parsed, err := netmail.ParseAddress(address)
	if err != nil || parsed.Address != address || len(address) > maxAddressLength || !addressPattern.MatchString(address) {
		return "", apperror.NewInvalidField("email", "must be an ASCII address of the form name@example.com")
	}
	return address, nil
}
