package mailer_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/config"
	"sealsheet/server/internal/mailer"
	"sealsheet/server/internal/mailer/mailtest"
)

const recipient = "worker@example.com"

func sendMessage(t *testing.T, settings config.SMTP, message mailer.Message) error {
	t.Helper()
	sender, err := mailer.New(settings)
	require.NoError(t, err)
	return sender.Send(t.Context(), message)
}

func newInvitation(recipient, tenantName string) mailer.Message {
	data := mailer.InvitationData{TenantName: tenantName, Link: "https://example.com/?code=A", ExpiresAt: time.Now()}
	return mailer.Message{Recipient: recipient, Language: "en", Template: mailer.InvitationTemplate, Data: data}
}

func TestEveryTemplateExistsInEnglishAndGerman(t *testing.T) {
	t.Parallel()
	dataByTemplate := map[mailer.Template]any{
		mailer.InvitationTemplate:    mailer.InvitationData{TenantName: "Müller & Söhne"},
		mailer.PasswordResetTemplate: mailer.PasswordResetData{DisplayName: "Müller & Söhne"},
		mailer.TrialReminderTemplate: mailer.TrialReminderData{TenantName: "Müller & Söhne"},
	}
	server := mailtest.NewServer(t)
	for template, data := range dataByTemplate {
		for language, expectedGreeting := range map[string]string{"en": "Hello", "de": "Guten Tag"} {
			message := mailer.Message{Recipient: recipient, Language: language, Template: template, Data: data}
			require.NoError(t, sendMessage(t, server.Settings(), message))

			actual := server.WaitForMail(t, recipient)
			assert.Contains(t, actual.Subject, "Sealsheet")
			assert.Contains(t, actual.Body, expectedGreeting)
			assert.Contains(t, actual.Body, "Müller & Söhne")
		}
	}
}

func TestLineBreakInTenantNameStaysInSubject(t *testing.T) {
	t.Parallel()
	server := mailtest.NewServer(t)

	require.NoError(t, sendMessage(t, server.Settings(), newInvitation(recipient, "Acme\r\nBcc: other@example.com")))

	assert.Equal(t, "Join Acme Bcc: other@example.com on Sealsheet", server.WaitForMail(t, recipient).Subject)
}

func TestUnknownMailboxIsPermanentError(t *testing.T) {
	t.Parallel()
	server := mailtest.NewServer(t)

	err := sendMessage(t, server.Settings(), newInvitation("nobody@"+mailtest.RejectedDomain, "Acme"))

	assert.ErrorIs(t, err, mailer.ErrRejected)
}

func TestStoppedServerIsTemporaryError(t *testing.T) {
	t.Parallel()
	server := mailtest.NewServer(t)
	server.Stop()

	err := sendMessage(t, server.Settings(), newInvitation(recipient, "Acme"))

	require.ErrorContains(t, err, "SMTP_HOST")
	assert.NotErrorIs(t, err, mailer.ErrRejected)
}

func TestStartTLSNeverFallsBackToPlaintext(t *testing.T) {
	t.Parallel()
	server := mailtest.NewServer(t)
	settings := server.Settings()
	settings.TLS = config.SMTPStartTLS

	require.ErrorContains(t, sendMessage(t, settings, newInvitation(recipient, "Acme")), "STARTTLS")

	assert.Empty(t, server.ListMails())
}
