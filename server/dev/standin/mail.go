package standin

import (
	"fmt"
	"io"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"regexp"
	"strings"
	"sync"

	"github.com/emersion/go-smtp"
)

var codePattern = regexp.MustCompile(`\b[0-9]{6}\b`)

// ReceivedCode is a sign-in code and the address that it was sent to.
type ReceivedCode struct {
	To   string `json:"to"`
	Code string `json:"code"`
}

// MailSink is an SMTP server that keeps each recipient's newest sign-in code and delivers nothing.
// It refuses recipients under the reserved top-level domain "invalid".
type MailSink struct {
	Addr string

	listener         net.Listener
	mutex            sync.Mutex
	codesByRecipient map[string]string
	newestRecipient  string
}

// StartMailSink listens on a free loopback port.
func StartMailSink() (*MailSink, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("listen for SMTP: %w", err)
	}
	sink := &MailSink{Addr: listener.Addr().String(), listener: listener, codesByRecipient: map[string]string{}}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &mailSession{sink: sink}, nil
	}))
	go func() { _ = server.Serve(listener) }()
	return sink, nil
}

// Close stops accepting connections.
func (s *MailSink) Close() {
	_ = s.listener.Close()
}

// FindNewestCode returns the newest code sent to recipient, or to anyone if recipient is empty.
func (s *MailSink) FindNewestCode(recipient string) (ReceivedCode, bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	recipient = strings.ToLower(strings.TrimSpace(recipient))
	if recipient == "" {
		recipient = s.newestRecipient
	}
	code, ok := s.codesByRecipient[recipient]
	return ReceivedCode{To: recipient, Code: code}, ok
}

// mailSession implements smtp.Session.
type mailSession struct {
	sink      *MailSink
	recipient string
}

func (s *mailSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *mailSession) Reset()                               {}
func (s *mailSession) Logout() error                        { return nil }

func (s *mailSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if strings.HasSuffix(recipient, ".invalid") {
		return &smtp.SMTPError{Code: 550, Message: "No such mailbox"}
	}
	s.recipient = recipient
	return nil
}

func (s *mailSession) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return fmt.Errorf("parse message: %w", err)
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return fmt.Errorf("decode message body: %w", err)
	}
	s.sink.mutex.Lock()
	defer s.sink.mutex.Unlock()
	s.sink.codesByRecipient[s.recipient] = string(codePattern.Find(body))
	s.sink.newestRecipient = s.recipient
	return nil
}
