package account

import (
	"bytes"
	"context"
	"slices"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/credential"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/ratelimit"
)

// RequestPasswordReset enqueues a mail job. It does the same work for an unknown address, whose
// job has no user, so that neither the result nor the response time reveals an address.
func (s *Service) RequestPasswordReset(ctx context.Context, clientAddress string, request api.RequestPasswordResetRequest) error {
	email := credential.NormalizeEmail(request.Email)
	if err := s.Limiter.CountAttempt(ctx, ratelimit.PasswordResetPerAddress, clientAddress); err != nil {
		return err
	}
	if err := s.Limiter.CountAttempt(ctx, ratelimit.PasswordResetPerAccount, email); err != nil {
		return err
	}
	user, err := s.DB.GetCredentialsByEmail(ctx, email)
	if err != nil && !database.IsNoRows(err) {
		return err
	}
	_, err = s.Queue.Insert(ctx, PasswordResetMailArgs{UserID: user.ID, Locale: request.Locale}, nil)
	return err
}

// ResetPassword sets the password of the code's user, and expires all their sessions and codes.
func (s *Service) ResetPassword(ctx context.Context, clientAddress string, request api.ResetPasswordRequest) error {
	if err := s.Limiter.CountAttempt(ctx, ratelimit.CodePerAddress, clientAddress); err != nil {
		return err
	}
	codeHash := credential.HashCode(request.Code)
	user, err := s.DB.GetPasswordResetUser(ctx, codeHash)
	if database.IsNoRows(err) {
		return credential.NewInvalidCodeError()
	}
	if err != nil {
		return err
	}
	passwordHash, err := s.Hasher.HashPassword(request.Password)
	if err != nil {
		return err
	}
	// The user may have locked the account with wrong passwords before asking for the reset.
	if err := s.Limiter.ResetAttempts(ctx, ratelimit.PasswordPerAccount, user.Email); err != nil {
		return err
	}
	return s.DB.InTransaction(ctx, func(tx *database.Tx) error {
		deletedHashes, err := tx.DeletePasswordResetCodes(ctx, user.ID)
		if err != nil {
			return err
		}
		// Only one of several concurrent requests deletes the code.
		if !slices.ContainsFunc(deletedHashes, func(hash []byte) bool { return bytes.Equal(hash, codeHash) }) {
			return credential.NewInvalidCodeError()
		}
		actor := access.Actor{TenantID: user.TenantID, UserID: user.ID}
		return s.storePassword(ctx, tx, actor, passwordHash, api.AuditActionPasswordReset)
	})
}
