// Package mailtest provides an SMTP server that keeps the mails it receives, for tests.
package mailtest

import (
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"regexp"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/config"
)

// RejectedDomain is the domain whose recipients get a permanent SMTP error.
const RejectedDomain = "rejected.example.com"

const deliveryTimeout = 60 * time.Second

// Mail is a received message with its subject and body decoded.
type Mail struct {
	Recipient string
	Subject   string
	Body      string
}

// GetCode returns the code parameter of the link in the mail.
func (m Mail) GetCode(t testing.TB) string {
	t.Helper()
	match := regexp.MustCompile(`\?code=(\w+)`).FindStringSubmatch(m.Body)
	require.NotNil(t, match, "the mail has no link with a code: %s", m.Body)
	return match[1]
}

// Server is an SMTP server on a loopback port.
type Server struct {
	address  *net.TCPAddr
	listener net.Listener

	mutex sync.Mutex
	inbox []Mail
}

// NewServer starts a server that stops when the test ends.
func NewServer(t testing.TB) *Server {
	t.Helper()
	server := &Server{address: &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)}}
	server.Start(t)
	return server
}

// Start listens again after Stop, on the same port.
func (s *Server) Start(t testing.TB) {
	t.Helper()
	listener, err := net.ListenTCP("tcp", s.address)
	require.NoError(t, err)
	s.listener, s.address = listener, listener.Addr().(*net.TCPAddr)
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{server: s}, nil
	}))
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(s.Stop)
}

// Stop refuses further connections.
func (s *Server) Stop() {
	_ = s.listener.Close()
}

// Settings returns the configuration that sends mail to this server.
func (s *Server) Settings() config.SMTP {
	return config.SMTP{Host: s.address.IP.String(), Port: s.address.Port, TLS: config.SMTPNoTLS, From: "sealsheet@example.com"}
}

// WaitForMail removes and returns the oldest mail to recipient.
func (s *Server) WaitForMail(t testing.TB, recipient string) Mail {
	t.Helper()
	var received Mail
	require.Eventually(t, func() bool {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		index := slices.IndexFunc(s.inbox, func(m Mail) bool { return strings.EqualFold(m.Recipient, recipient) })
		if index < 0 {
			return false
		}
		received = s.inbox[index]
		s.inbox = slices.Delete(s.inbox, index, index+1)
		return true
	}, deliveryTimeout, 10*time.Millisecond, "no mail to %s", recipient)
	return received
}

// ListMails returns the mails that WaitForMail has not removed.
func (s *Server) ListMails() []Mail {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.inbox)
}

type session struct {
	server    *Server
	recipient string
}

func (s *session) Reset()                               {}
func (s *session) Logout() error                        { return nil }
func (s *session) Mail(string, *smtp.MailOptions) error { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if strings.HasSuffix(recipient, "@"+RejectedDomain) {
		return &smtp.SMTPError{Code: 550, Message: "mailbox does not exist"}
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(content io.Reader) error {
	message, err := mail.ReadMessage(content)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.inbox = append(s.server.inbox, Mail{Recipient: s.recipient, Subject: subject, Body: string(body)})
	return nil
}
