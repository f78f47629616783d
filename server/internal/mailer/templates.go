package mailer

import (
	"embed"
	"fmt"
	"strings"
	"text/template"
	"time"
)

// Each file holds the subject, a blank line and the body.
//
//go:embed templates/*.txt
var templateFiles embed.FS

// Template names a mail that exists in every language.
type Template string

// The templates, with InvitationData, PasswordResetData and TrialReminderData.
const (
	InvitationTemplate    Template = "invitation"
	PasswordResetTemplate Template = "password_reset"
	TrialReminderTemplate Template = "trial_reminder"
)

// InvitationData fills InvitationTemplate.
type InvitationData struct {
	TenantName string
	Link       string
	ExpiresAt  time.Time
}

// PasswordResetData fills PasswordResetTemplate.
type PasswordResetData struct {
	DisplayName     string
	Link            string
	LifetimeMinutes int
}

// TrialReminderData fills TrialReminderTemplate.
type TrialReminderData struct {
	DisplayName     string
	TenantName      string
	TrialEndsAt     time.Time
	OperatorContact string
}

func renderMessage(message Message) (subject, body string, err error) {
	path := fmt.Sprintf("templates/%s.%s.txt", message.Template, message.Language)
	source, err := templateFiles.ReadFile(path)
	if err != nil {
		return "", "", err
	}
	subjectSource, bodySource, _ := strings.Cut(string(source), "\n\n")
	if subject, err = renderText(subjectSource, message.Data); err != nil {
		return "", "", err
	}
	body, err = renderText(bodySource, message.Data)
	// A line break in a tenant's name must not reach the header.
	return strings.Join(strings.Fields(subject), " "), body, err
}

func renderText(source string, data any) (string, error) {
	parsed, err := template.New("mail").Parse(source)
	if err != nil {
		return "", err
	}
	var text strings.Builder
	err = parsed.Execute(&text, data)
	return text.String(), err
}
