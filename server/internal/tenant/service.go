// Package tenant creates tenants, runs their trial and holds the operator's commands.
package tenant

import (
	"context"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/account"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/audit"
	"sealsheet/server/internal/changefeed"
	"sealsheet/server/internal/config"
	"sealsheet/server/internal/credential"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
	"sealsheet/server/internal/jobs"
	"sealsheet/server/internal/ratelimit"
	"sealsheet/server/internal/team"
)

const (
	trialDayCount            = 14
	defaultStorageLimitBytes = 50 << 30
)

// Service holds the dependencies of sign-up and of the trial jobs.
type Service struct {
	Config   config.Config
	DB       *database.DB
	Feed     *changefeed.Feed
	Queue    *jobs.Queue
	Limiter  *ratelimit.Limiter
	Hasher   *credential.PasswordHasher
	Accounts *account.Service
}

// CreateTenant creates a tenant with its first admin, starts the trial and signs the admin in.
func (s *Service) CreateTenant(ctx context.Context, clientAddress string, request api.CreateTenantRequest) (api.Session, error) {
	var session api.Session
	if err := s.Limiter.CountAttempt(ctx, ratelimit.SignUpPerAddress, clientAddress); err != nil {
		return session, err
	}
	name, err := team.NormalizeName("name", request.Name)
	if err != nil {
		return session, err
	}
	passwordHash, err := s.Hasher.HashPassword(request.Password)
	if err != nil {
		return session, err
	}
	err = s.DB.InTransaction(ctx, func(tx *database.Tx) error {
		if err := s.authorizeSignUp(ctx, tx, request.SignUpCode); err != nil {
			return err
		}
		tenantID, err := tx.InsertTenant(ctx, dbgen.InsertTenantParams{
			Name: name, KeyCheck: request.KeyCheck, KeySalt: request.KeySalt,
			TrialDayCount: trialDayCount, StorageLimitBytes: defaultStorageLimitBytes,
		})
		if err != nil {
			return err
		}
		admin, err := team.CreateUser(ctx, tx, team.NewUser{
			TenantID: tenantID, Email: request.Email, DisplayName: request.DisplayName, PasswordHash: passwordHash,
			Role: api.RoleAdmin, Locale: team.GetLocaleOrDefault(request.Locale),
		})
		if err != nil {
			return err
		}
		if session, err = s.Accounts.CreateSession(ctx, tx, tenantID, admin.ID, request.Device); err != nil {
			return err
		}
		return audit.Record(ctx, tx, access.Actor{TenantID: tenantID, UserID: admin.ID}, audit.Event{
			Action: api.AuditActionTenantCreated, TargetType: "tenant", TargetID: tenantID,
		})
	})
	return session, err
}

// authorizeSignUp uses up the code, unless the transaction rolls back.
func (s *Service) authorizeSignUp(ctx context.Context, tx *database.Tx, code *string) error {
	if s.Config.IsSignUpOpen {
		return nil
	}
	if code == nil {
		return apperror.New(apperror.CodeSignUpClosed, "signUpCode is required on this server")
	}
	rowCount, err := tx.ConsumeSignUpCode(ctx, credential.HashCode(*code))
	if err == nil && rowCount == 0 {
		return credential.NewInvalidCodeError()
	}
	return err
}
