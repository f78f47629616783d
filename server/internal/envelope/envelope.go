// Package envelope checks the form of encrypted values, so that a client bug cannot store plaintext.
package envelope

import (
	"encoding/base64"
	"strings"

	"sealsheet/server/internal/apperror"
)

// MaxBytes is the limit on the length of one envelope.
const MaxBytes = 8 << 20

const (
	prefix     = "v1:"
	nonceBytes = 12
	tagBytes   = 16
)

// Validate returns an error unless value has the form v1:<base64 nonce>:<base64 ciphertext and tag>.
// The error names propertyName and never quotes value.
func Validate(propertyName, value string) error {
	if len(value) > MaxBytes {
		return apperror.New(apperror.CodePayloadTooLarge, "%s has %d bytes; the limit is %d", propertyName, len(value), MaxBytes)
	}
	parts, hasPrefix := strings.CutPrefix(value, prefix)
	nonce, ciphertext, _ := strings.Cut(parts, ":")
	if !hasPrefix || getDecodedLength(nonce) != nonceBytes || getDecodedLength(ciphertext) <= tagBytes {
		return apperror.New(apperror.CodeInvalidEnvelope, "%s is not of the form v1:<nonce>:<ciphertext>", propertyName)
	}
	return nil
}

// getDecodedLength returns 0 unless text is standard base64 without line breaks.
func getDecodedLength(text string) int {
	decoded, err := base64.StdEncoding.DecodeString(text)
	if err != nil || base64.StdEncoding.EncodedLen(len(decoded)) != len(text) {
		return 0
	}
	return len(decoded)
}
