package account

import (
	"context"
	"time"

	"github.com/google/uuid"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/audit"
	"sealsheet/server/internal/credential"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
	"sealsheet/server/internal/ratelimit"
)

// SignIn creates a session. An unknown address, a wrong password and a deactivated user get the same error.
func (s *Service) SignIn(ctx context.Context, clientAddress string, request api.CreateSessionRequest) (api.Session, error) {
	if err := s.Limiter.CountAttempt(ctx, ratelimit.SignInPerAddress, clientAddress); err != nil {
		return api.Session{}, err
	}
	email := credential.NormalizeEmail(request.Email)
	user, err := s.DB.GetCredentialsByEmail(ctx, email)
	if err != nil && !database.IsNoRows(err) {
		return api.Session{}, err
	}
	invalidCredentials := apperror.New(apperror.CodeInvalidCredentials, "email or password is wrong")
	// With the hash in its subject, the counter of every client address restarts after a password reset.
	err = s.verifyPassword(ctx, user.PasswordHash, request.Password, invalidCredentials,
		attemptCounter{ratelimit.PasswordPerAccountAndAddress, clientAddress + " " + user.PasswordHash + " " + email},
		attemptCounter{ratelimit.PasswordPerAccount, email})
	if err != nil {
		return api.Session{}, err
	}

	var session api.Session
	err = s.DB.InTransaction(ctx, func(tx *database.Tx) error {
		rowCount, err := tx.ConfirmSignIn(ctx, dbgen.ConfirmSignInParams{
			TenantID: user.TenantID, ID: user.ID, PasswordHash: user.PasswordHash, Locale: (*string)(request.Locale),
		})
		if err != nil {
			return err
		}
		if rowCount == 0 {
			return invalidCredentials
		}
		if err := s.deletePreviousSession(ctx, tx, user, request.PreviousToken); err != nil {
			return err
		}
		if session, err = s.CreateSession(ctx, tx, user.TenantID, user.ID, request.Device); err != nil {
			return err
		}
		return audit.Record(ctx, tx, access.Actor{TenantID: user.TenantID, UserID: user.ID}, audit.Event{
			Action: api.AuditActionSignedIn, TargetType: "user", TargetID: user.ID,
			Details: map[string]string{"deviceName": request.Device.Name, "platform": string(request.Device.Platform)},
		})
	})
	return session, err
}

// deletePreviousSession ignores a token that is invalid or belongs to another user.
func (s *Service) deletePreviousSession(ctx context.Context, tx *database.Tx, user dbgen.GetCredentialsByEmailRow, token *string) error {
	if token == nil {
		return nil
	}
	if claims, err := s.parseToken(*token); err == nil {
		return tx.DeleteSession(ctx, dbgen.DeleteSessionParams{TenantID: user.TenantID, UserID: user.ID, ID: claims.sessionID})
	}
	return nil
}

// CreateSession signs in a user whose identity the caller has already established.
func (s *Service) CreateSession(ctx context.Context, tx *database.Tx, tenantID, userID uuid.UUID, device api.DeviceInfo) (api.Session, error) {
	expiresAt := s.computeTokenExpiry()
	sessionID, err := tx.InsertSession(ctx, dbgen.InsertSessionParams{
		TenantID: tenantID, UserID: userID, DeviceName: device.Name, Platform: string(device.Platform), ExpiresAt: expiresAt,
	})
	if err != nil {
		return api.Session{}, err
	}
	row, err := tx.GetSessionContext(ctx, sessionID)
	if err != nil {
		return api.Session{}, err
	}
	return s.buildSession(s.buildActor(sessionID, row), expiresAt)
}

// RenewSession issues a new token for the caller's session. The old token lasts until its own expiry.
func (s *Service) RenewSession(ctx context.Context, actor access.Actor) (api.Session, error) {
	expiresAt := s.computeTokenExpiry()
	err := s.DB.ExtendSession(ctx, dbgen.ExtendSessionParams{TenantID: actor.TenantID, ID: actor.SessionID, ExpiresAt: expiresAt})
	if err != nil {
		return api.Session{}, err
	}
	return s.buildSession(actor, expiresAt)
}

// SignOut deletes the caller's session.
func (s *Service) SignOut(ctx context.Context, actor access.Actor) error {
	return s.DB.DeleteSession(ctx, dbgen.DeleteSessionParams{TenantID: actor.TenantID, UserID: actor.UserID, ID: actor.SessionID})
}

func (s *Service) buildSession(actor access.Actor, expiresAt time.Time) (api.Session, error) {
	token, err := s.signToken(tokenClaims{sessionID: actor.SessionID, expiresAt: expiresAt})
	return api.Session{Token: token, ExpiresAt: expiresAt, User: actor.User, Tenant: actor.Tenant}, err
}
