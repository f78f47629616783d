// Package credential validates and hashes passwords, addresses and single-use codes.
package credential

import (
	"crypto/rand"
	"sync"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"sealsheet/server/internal/apperror"
)

const (
	minPasswordLength = 10
	// maxPasswordBytes is the longest input of bcrypt.
	maxPasswordBytes = 72
)

// PasswordHasher hashes and verifies passwords with bcrypt.
type PasswordHasher struct {
	cost         int
	getDummyHash func() ([]byte, error)
}

// NewPasswordHasher returns a hasher with the given bcrypt cost.
func NewPasswordHasher(cost int) *PasswordHasher {
	return &PasswordHasher{cost: cost, getDummyHash: sync.OnceValues(func() ([]byte, error) {
		return bcrypt.GenerateFromPassword([]byte(rand.Text()), cost)
	})}
}

// HashPassword returns the hash of a new password, or invalid_password if it is too short or too long.
func (h *PasswordHasher) HashPassword(password string) (string, error) {
	if utf8.RuneCountInString(password) < minPasswordLength || len(password) > maxPasswordBytes {
		return "", apperror.New(apperror.CodeInvalidPassword,
			"password must have at least %d characters and at most %d bytes", minPasswordLength, maxPasswordBytes)
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), h.cost)
	return string(hash), err
}

// VerifyPassword reports whether password matches hash. An empty hash stands for an unknown
// user: it never matches but takes as long, so the response time does not reveal an address.
func (h *PasswordHasher) VerifyPassword(hash, password string) bool {
	comparedHash := []byte(hash)
	if hash == "" {
		comparedHash, _ = h.getDummyHash()
	}
	isMatch := bcrypt.CompareHashAndPassword(comparedHash, []byte(password)) == nil
	// bcrypt's comparison ignores the bytes after maxPasswordBytes.
	return isMatch && len(password) <= maxPasswordBytes
}
