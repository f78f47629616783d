// Package config reads and validates the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/mail"
	"net/netip"
	"net/url"
	"reflect"
	"slices"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"
)

const minSessionSecretBytes = 32

// Values of SMTP_TLS.
const (
	SMTPStartTLS    = "starttls"
	SMTPImplicitTLS = "tls"
	SMTPNoTLS       = "none"
)

// Config holds every setting of the serve command.
type Config struct {
	Database
	Storage
	Links
	SMTP SMTP

	ListenAddress       string         `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	SessionSecret       string         `env:"SESSION_SECRET,notEmpty"`
	TokenLifetime       time.Duration  `env:"TOKEN_LIFETIME" envDefault:"720h"`
	SocketPingInterval  time.Duration  `env:"SOCKET_PING_INTERVAL" envDefault:"45s"`
	BcryptCost          int            `env:"BCRYPT_COST" envDefault:"12"`
	RateLimitMultiplier int            `env:"RATE_LIMIT_MULTIPLIER" envDefault:"1"`
	TrustedProxies      []netip.Prefix `env:"TRUSTED_PROXIES"`
	IsSignUpOpen        bool           `env:"OPEN_SIGN_UP" envDefault:"true"`
	OperatorContact     string         `env:"OPERATOR_CONTACT,notEmpty"`
	AppStoreURL         string         `env:"APP_STORE_URL"`
	PlayStoreURL        string         `env:"PLAY_STORE_URL"`
	PortalDirectory     string         `env:"PORTAL_DIRECTORY"`
	PortalSentryDSN     string         `env:"PORTAL_SENTRY_DSN"`
	LogLevel            slog.Level     `env:"LOG_LEVEL" envDefault:"info"`
}

// Database holds the setting that every subcommand needs.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Storage holds the location of blob files.
type Storage struct {
	BlobDirectory string `env:"BLOB_DIRECTORY,notEmpty"`
}

// Links holds the origin of the links that the server mails or prints.
type Links struct {
	PublicURL string `env:"PUBLIC_URL,notEmpty"`
}

// SMTP holds the settings of the outgoing mail server.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	TLS      string `env:"SMTP_TLS" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

// Load parses environment into the settings group T. The error names every invalid variable.
func Load[T any](environment map[string]string) (T, error) {
	settings, err := env.ParseAsWithOptions[T](env.Options{Environment: environment})
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		return settings, fmt.Errorf("invalid configuration: %s: %w", getVariableName(parseError.Name), parseError.Err)
	}
	if err != nil {
		return settings, fmt.Errorf("invalid configuration: %w", err)
	}
	if validator, ok := any(settings).(interface{ validate() error }); ok {
		if err := validator.validate(); err != nil {
			return settings, fmt.Errorf("invalid configuration: %w", err)
		}
	}
	return settings, nil
}

// getVariableName returns the environment variable of a field, which env.ParseError does not name.
func getVariableName(fieldName string) string {
	field, exists := reflect.TypeFor[Config]().FieldByName(fieldName)
	if !exists {
		field, _ = reflect.TypeFor[SMTP]().FieldByName(fieldName)
	}
	return field.Tag.Get("env")
}

func (c Config) validate() error {
	problems := []error{
		c.Links.validate(),
		c.SMTP.validate(),
		validateOptionalURL("APP_STORE_URL", c.AppStoreURL),
		validateOptionalURL("PLAY_STORE_URL", c.PlayStoreURL),
		validateOptionalURL("PORTAL_SENTRY_DSN", c.PortalSentryDSN),
	}
	if len(c.SessionSecret) < minSessionSecretBytes {
		problems = append(problems, fmt.Errorf("SESSION_SECRET must have at least %d bytes", minSessionSecretBytes))
	}
	if c.TokenLifetime < time.Second {
		problems = append(problems, errors.New("TOKEN_LIFETIME must be at least 1s"))
	}
	if c.SocketPingInterval < time.Second {
		problems = append(problems, errors.New("SOCKET_PING_INTERVAL must be at least 1s"))
	}
	if c.BcryptCost < bcrypt.MinCost || c.BcryptCost > bcrypt.MaxCost {
		problems = append(problems, fmt.Errorf("BCRYPT_COST must be from %d to %d", bcrypt.MinCost, bcrypt.MaxCost))
	}
	if c.RateLimitMultiplier < 1 {
		problems = append(problems, errors.New("RATE_LIMIT_MULTIPLIER must be at least 1"))
	}
	return errors.Join(problems...)
}

func (l Links) validate() error {
	parsed, err := url.Parse(l.PublicURL)
	if err != nil || !isHTTPURL(parsed) || (parsed.Path != "" && parsed.Path != "/") || parsed.RawQuery != "" {
		return errors.New("PUBLIC_URL must be an http or https origin without a path, such as https://forms.example.com")
	}
	return nil
}

func (s SMTP) validate() error {
	var problems []error
	if !slices.Contains([]string{SMTPStartTLS, SMTPImplicitTLS, SMTPNoTLS}, s.TLS) {
		problems = append(problems, fmt.Errorf("SMTP_TLS is %q; expected starttls, tls or none", s.TLS))
	}
	if s.Port < 1 || s.Port > 65535 {
		problems = append(problems, fmt.Errorf("SMTP_PORT is %d; expected 1 to 65535", s.Port))
	}
	if (s.Username == "") != (s.Password == "") {
		problems = append(problems, errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together"))
	}
	if _, err := mail.ParseAddress(s.From); err != nil {
		problems = append(problems, fmt.Errorf("MAIL_FROM is not a mail address: %w", err))
	}
	return errors.Join(problems...)
}

func validateOptionalURL(name, value string) error {
	if value == "" {
		return nil
	}
	if parsed, err := url.Parse(value); err != nil || !isHTTPURL(parsed) {
		return fmt.Errorf("%s must be an http or https URL", name)
	}
	return nil
}

func isHTTPURL(parsed *url.URL) bool {
	return (parsed.Scheme == "http" || parsed.Scheme == "https") && parsed.Host != ""
}
