package mail_test

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/standin"
	"witmark/server/internal/apperror"
	"witmark/server/internal/mail"
)

func TestEncryptedModesNeverFallBackToPlaintext(t *testing.T) {
	plaintextSink, err := standin.StartMailSink()
	require.NoError(t, err)
	defer plaintextSink.Close()
	port := int(netip.MustParseAddrPort(plaintextSink.Addr).Port())

	for _, security := range []string{"starttls", "tls"} {
		sender, err := mail.NewSender(mail.Config{Host: "127.0.0.1", Port: port, From: "sign-in@witmark.test", Security: security})
		require.NoError(t, err)

		err = sender.SendText(t.Context(), "ada@example.com", "Subject", "123456")

		require.Equal(t, api.ErrorCodeServiceUnavailable, apperror.GetCode(err), "security=%s", security)
	}
}

func TestNewSenderRefusesAnUnknownSecurityMode(t *testing.T) {
	_, err := mail.NewSender(mail.Config{Security: "ssl"})

	require.EqualError(t, err, `SMTP_SECURITY="ssl" must be starttls, tls or none`)
}
