package config_test

import (
	"net/netip"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/config"
)

func newRequiredEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":     "postgres://localhost/sealsheet",
		"PUBLIC_URL":       "https://forms.example.com",
		"SESSION_SECRET":   strings.Repeat("s", 32),
		"BLOB_DIRECTORY":   "blobs",
		"SMTP_HOST":        "smtp.example.com",
		"MAIL_FROM":        "Sealsheet <sealsheet@example.com>",
		"OPERATOR_CONTACT": "support@example.com",
	}
}

func TestDefaultsAreSafe(t *testing.T) {
	t.Parallel()
	actual, err := config.Load[config.Config](newRequiredEnvironment())

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8080", actual.ListenAddress)
	assert.Equal(t, config.SMTPStartTLS, actual.SMTP.TLS)
	assert.Equal(t, 12, actual.BcryptCost)
	assert.Equal(t, 1, actual.RateLimitMultiplier)
	assert.Empty(t, actual.TrustedProxies)
}

func TestErrorNamesEveryMissingVariable(t *testing.T) {
	t.Parallel()
	_, err := config.Load[config.Config](map[string]string{})

	for name := range newRequiredEnvironment() {
		assert.ErrorContains(t, err, name)
	}
}

func TestErrorNamesInvalidVariable(t *testing.T) {
	t.Parallel()
	for name, value := range map[string]string{
		"SESSION_SECRET":        "too-short-secret",
		"PUBLIC_URL":            "https://example.com/forms",
		"SMTP_TLS":              "ssl",
		"SMTP_PORT":             "submission",
		"SMTP_USERNAME":         "without-password",
		"MAIL_FROM":             "Sealsheet",
		"TOKEN_LIFETIME":        "30 days",
		"SOCKET_PING_INTERVAL":  "0s",
		"BCRYPT_COST":           "3",
		"RATE_LIMIT_MULTIPLIER": "0",
		"TRUSTED_PROXIES":       "proxy.example.com",
		"PORTAL_SENTRY_DSN":     "sentry",
		"APP_STORE_URL":         "javascript:alert(1)",
	} {
		environment := newRequiredEnvironment()
		environment[name] = value

		_, err := config.Load[config.Config](environment)

		require.ErrorContains(t, err, name)
		assert.NotContains(t, err.Error(), environment["SESSION_SECRET"])
	}
}

func TestTrustedProxiesAreParsed(t *testing.T) {
	t.Parallel()
	environment := newRequiredEnvironment()
	environment["TRUSTED_PROXIES"] = "10.0.0.0/8,::1/128"

	actual, err := config.Load[config.Config](environment)

	require.NoError(t, err)
	assert.Equal(t, []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8"), netip.MustParsePrefix("::1/128")}, actual.TrustedProxies)
}
