package account

import (
	"context"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/audit"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
	"sealsheet/server/internal/ratelimit"
)

// ChangePassword sets a new password and expires the user's other sessions.
func (s *Service) ChangePassword(ctx context.Context, actor access.Actor, request api.ChangePasswordRequest) error {
	if err := s.verifyActorPassword(ctx, actor, request.CurrentPassword); err != nil {
		return err
	}
	passwordHash, err := s.Hasher.HashPassword(request.NewPassword)
	if err != nil {
		return err
	}
	return s.DB.InTransaction(ctx, func(tx *database.Tx) error {
		if _, err := tx.DeletePasswordResetCodes(ctx, actor.UserID); err != nil {
			return err
		}
		return s.storePassword(ctx, tx, actor, passwordHash, api.AuditActionPasswordChanged)
	})
}

// AuthorizeKeyDisplay verifies an admin's password, and records that their client shows the tenant key.
func (s *Service) AuthorizeKeyDisplay(ctx context.Context, actor access.Actor, password string) error {
	if err := access.RequireAdmin(actor); err != nil {
		return err
	}
	if err := s.verifyActorPassword(ctx, actor, password); err != nil {
		return err
	}
	return s.DB.InTransaction(ctx, func(tx *database.Tx) error {
		return audit.Record(ctx, tx, actor, audit.Event{Action: api.AuditActionKeyDisplayed, TargetType: "tenant", TargetID: actor.TenantID})
	})
}

// storePassword expires every session of the user but actor.SessionID, which may be zero.
func (s *Service) storePassword(ctx context.Context, tx *database.Tx, actor access.Actor, passwordHash string, action api.AuditAction) error {
	err := tx.UpdatePasswordHash(ctx, dbgen.UpdatePasswordHashParams{TenantID: actor.TenantID, ID: actor.UserID, PasswordHash: passwordHash})
	if err != nil {
		return err
	}
	err = tx.ExpireOtherSessions(ctx, dbgen.ExpireOtherSessionsParams{
		TenantID: actor.TenantID, UserID: actor.UserID, CurrentSessionID: actor.SessionID,
	})
	if err != nil {
		return err
	}
	s.notifyAfterCommit(tx, actor.TenantID)
	return audit.Record(ctx, tx, actor, audit.Event{Action: action, TargetType: "user", TargetID: actor.UserID})
}

func (s *Service) verifyActorPassword(ctx context.Context, actor access.Actor, password string) error {
	passwordHash, err := s.DB.GetPasswordHash(ctx, dbgen.GetPasswordHashParams{TenantID: actor.TenantID, ID: actor.UserID})
	if err != nil {
		return err
	}
	return s.verifyPassword(ctx, passwordHash, password, apperror.New(apperror.CodeWrongPassword, "password is wrong"),
		attemptCounter{ratelimit.PasswordPerSession, actor.SessionID.String()})
}

type attemptCounter struct {
	rule    ratelimit.Rule
	subject string
}

// verifyPassword returns mismatchError for a wrong password. The attempt is counted first, so that
// parallel guesses cannot exceed a limit, and an attempt that one counter refuses does not reach the
// next. A correct password resets the counters.
func (s *Service) verifyPassword(ctx context.Context, passwordHash, password string, mismatchError error, counters ...attemptCounter) error {
	for _, counter := range counters {
		if err := s.Limiter.CountAttempt(ctx, counter.rule, counter.subject); err != nil {
			return err
		}
	}
	if !s.Hasher.VerifyPassword(passwordHash, password) {
		return mismatchError
	}
	for _, counter := range counters {
		if err := s.Limiter.ResetAttempts(ctx, counter.rule, counter.subject); err != nil {
			return err
		}
	}
	return nil
}
