package credential

import (
	"crypto/rand"
	"crypto/sha256"

	"sealsheet/server/internal/apperror"
)

// GenerateCode returns a random code of at least 128 bits for a link, and the hash to store.
func GenerateCode() (code string, hash []byte) {
	code = rand.Text()
	return code, HashCode(code)
}

// HashCode returns the stored form of a code.
func HashCode(code string) []byte {
	hash := sha256.Sum256([]byte(code))
	return hash[:]
}

// NewInvalidCodeError returns the one error for a code that is unknown, used or expired.
func NewInvalidCodeError() error {
	return apperror.New(apperror.CodeInvalidCode, "code is unknown, used or expired")
}
