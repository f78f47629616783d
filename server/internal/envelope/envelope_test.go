package envelope_test

import (
	"encoding/base64"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/envelope"
)

const validEnvelope = "v1:TiZQ6fvhac/GXRS4:aepjj1vOkGm0+3pfXmH8/hr0DToutxcEBVESymrdEFmcrpDX6GE="

func TestValidateAcceptsAnEnvelopeOfTheApp(t *testing.T) {
	t.Parallel()
	assert.NoError(t, envelope.Validate("name", validEnvelope))
}

func TestValidateRejectsOtherValuesWithoutQuotingThem(t *testing.T) {
	t.Parallel()
	for name, value := range map[string]string{
		"plaintext":          "Lindqvist Bakery",
		"plaintext in parts": "v1:TiZQ6fvhac/GXRS4:Lindqvist Bakery in Hamburg",
		"other version":      strings.Replace(validEnvelope, "v1:", "v2:", 1),
		"short nonce":        strings.Replace(validEnvelope, "TiZQ", "", 1),
		"tag only":           "v1:TiZQ6fvhac/GXRS4:" + base64.StdEncoding.EncodeToString(make([]byte, 16)),
		"line break":         validEnvelope + "\n",
		"extra part":         validEnvelope + ":AAAA",
	} {
		err := envelope.Validate("name", value)
		require.True(t, apperror.HasCode(err, apperror.CodeInvalidEnvelope), name)
		assert.NotContains(t, err.Error(), value, name)
	}
}

func TestValidateNamesTheSizeLimit(t *testing.T) {
	t.Parallel()
	atLimit := "v1:TiZQ6fvhac/GXRS4:" + strings.Repeat("A", envelope.MaxBytes-20)
	require.NoError(t, envelope.Validate("payload", atLimit))

	err := envelope.Validate("payload", atLimit+"AAAA")

	require.True(t, apperror.HasCode(err, apperror.CodePayloadTooLarge))
	assert.ErrorContains(t, err, "8388608")
}

func FuzzValidate(f *testing.F) {
	pattern := regexp.MustCompile(`^v1:[A-Za-z0-9+/]{16}:(?:[A-Za-z0-9+/]{4}){5}(?:[A-Za-z0-9+/]{3}=|(?:[A-Za-z0-9+/]{4})+(?:[A-Za-z0-9+/]{3}=|[A-Za-z0-9+/]{2}==)?)$`)
	for _, seed := range []string{validEnvelope, "", "v1::", validEnvelope + "\r\n"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, value string) {
		assert.Equal(t, pattern.MatchString(value), envelope.Validate("name", value) == nil)
	})
}
