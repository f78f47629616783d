package account

import (
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"sealsheet/server/internal/apperror"
)

// tokenClaims is the content of a token, which only names a session row.
type tokenClaims struct {
	sessionID uuid.UUID
	expiresAt time.Time
}

// computeTokenExpiry is truncated to the precision of a JWT.
func (s *Service) computeTokenExpiry() time.Time {
	return time.Now().UTC().Add(s.Config.TokenLifetime).Truncate(time.Second)
}

func (s *Service) signToken(claims tokenClaims) (string, error) {
	token := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Subject:   claims.sessionID.String(),
		IssuedAt:  jwt.NewNumericDate(time.Now()),
		ExpiresAt: jwt.NewNumericDate(claims.expiresAt),
	})
	return token.SignedString([]byte(s.Config.SessionSecret))
}

// parseToken verifies the signature. It accepts an expired token, because the caller checks
// revocation before expiry.
func (s *Service) parseToken(token string) (tokenClaims, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return []byte(s.Config.SessionSecret), nil }
	_, tokenErr := jwt.ParseWithClaims(token, &claims, getKey,
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithoutClaimsValidation())
	sessionID, subjectErr := uuid.Parse(claims.Subject)
	if tokenErr != nil || subjectErr != nil || claims.ExpiresAt == nil {
		return tokenClaims{}, apperror.New(apperror.CodeSessionExpired, "bearer token is missing or invalid")
	}
	return tokenClaims{sessionID: sessionID, expiresAt: claims.ExpiresAt.Time}, nil
}
