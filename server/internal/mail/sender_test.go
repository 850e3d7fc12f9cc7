package mail_test

import (
	"context"
	"io"
	"net"
	"net/netip"
	"net/textproto"
	"testing"

	"github.com/stretchr/testify/require"

	"witmark/server/api"
	"witmark/server/dev/standin"
	"witmark/server/internal/apperror"
	"witmark/server/internal/mail"
)

func sendMessage(ctx context.Context, t *testing.T, serverAddr, security string) error {
	port := int(netip.MustParseAddrPort(serverAddr).Port())
	sender, err := mail.NewSender(mail.Config{Host: "127.0.0.1", Port: port, From: "sign-in@witmark.test", Security: security})
	require.NoError(t, err)
	return sender.SendText(ctx, "ada@example.com", "Subject", "123456")
}

// startFaultyServer serves one SMTP session up to the end of its message. It then calls onMessage in
// place of a reply, and closes the connection.
func startFaultyServer(t *testing.T, onMessage func(client *textproto.Conn)) (addr string) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	go func() {
		connection, err := listener.Accept()
		if err != nil {
			return
		}
		client := textproto.NewConn(connection)
		defer client.Close()
		_ = client.PrintfLine("220 Ready")
		for command, err := client.ReadLine(); err == nil && command != "DATA"; command, err = client.ReadLine() {
			_ = client.PrintfLine("250 OK")
		}
		_ = client.PrintfLine("354 Send the message")
		_, _ = client.ReadDotBytes()
		onMessage(client)
	}()
	return listener.Addr().String()
}

func TestEncryptedModesNeverFallBackToPlaintext(t *testing.T) {
	plaintextSink, err := standin.StartMailSink()
	require.NoError(t, err)
	defer plaintextSink.Close()

	for _, security := range []string{"starttls", "tls"} {
		err := sendMessage(t.Context(), t, plaintextSink.Addr, security)

		require.Equal(t, api.ErrorCodeServiceUnavailable, apperror.GetCode(err), "security=%s", security)
	}
}

func TestAcceptedMessageIsASuccessEvenIfTheServerThenDisconnects(t *testing.T) {
	serverAddr := startFaultyServer(t, func(client *textproto.Conn) { _ = client.PrintfLine("250 Queued") })

	require.NoError(t, sendMessage(t.Context(), t, serverAddr, "none"))
}

func TestSendingToAStalledServerEndsWithTheContext(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	serverAddr := startFaultyServer(t, func(client *textproto.Conn) {
		cancel()
		_, _ = io.Copy(io.Discard, client.R)
	})

	require.ErrorIs(t, sendMessage(ctx, t, serverAddr, "none"), context.Canceled)
}

func TestNewSenderRefusesAnUnknownSecurityMode(t *testing.T) {
	_, err := mail.NewSender(mail.Config{Security: "ssl"})

	require.EqualError(t, err, `SMTP_SECURITY="ssl" must be starttls, tls or none`)
}
