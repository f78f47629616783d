package account

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/credential"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
	"sealsheet/server/internal/jobs"
	"sealsheet/server/internal/mailer"
	"sealsheet/server/internal/portal"
)

const passwordResetLifetime = time.Hour

// PasswordResetMailArgs is the job that mails a reset link. Locale overrides the user's own.
type PasswordResetMailArgs struct {
	UserID uuid.UUID   `json:"userId"`
	Locale *api.Locale `json:"locale"`
}

// Kind implements river.JobArgs.
func (PasswordResetMailArgs) Kind() string { return "password_reset_mail" }

// CleanupArgs is the job that deletes expired reset codes, browser sessions and rate limit counters.
type CleanupArgs struct{}

// Kind implements river.JobArgs.
func (CleanupArgs) Kind() string { return "account_cleanup" }

// RegisterWorkers adds the workers of this package's jobs.
func (s *Service) RegisterWorkers(workers *river.Workers, sender *mailer.Mailer) {
	river.AddWorker(workers, river.WorkFunc(func(ctx context.Context, job *river.Job[PasswordResetMailArgs]) error {
		return jobs.CancelIfRejected(s.sendPasswordResetMail(ctx, sender, job.Args))
	}))
	river.AddWorker(workers, river.WorkFunc(func(ctx context.Context, _ *river.Job[CleanupArgs]) error {
		return errors.Join(
			s.DB.DeleteExpiredPasswordResetCodes(ctx),
			s.DB.DeleteExpiredBrowserSessions(ctx),
			s.DB.DeleteExpiredRateLimitCounters(ctx),
		)
	}))
}

// sendPasswordResetMail generates the code itself, so that only its hash is ever stored.
func (s *Service) sendPasswordResetMail(ctx context.Context, sender *mailer.Mailer, args PasswordResetMailArgs) error {
	user, err := s.DB.GetMailRecipient(ctx, args.UserID)
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return err
	}
	code, codeHash := credential.GenerateCode()
	err = s.DB.InsertPasswordResetCode(ctx, dbgen.InsertPasswordResetCodeParams{
		CodeHash: codeHash, UserID: args.UserID, ExpiresAt: time.Now().Add(passwordResetLifetime),
	})
	if err != nil {
		return err
	}
	if args.Locale != nil {
		user.Locale = string(*args.Locale)
	}
	return sender.Send(ctx, mailer.Message{
		Recipient: user.Email,
		Language:  user.Locale,
		Template:  mailer.PasswordResetTemplate,
		Data: mailer.PasswordResetData{
			DisplayName:     user.DisplayName,
			Link:            portal.BuildCodeLink(s.Config.PublicURL, portal.ResetPasswordPage, code),
			LifetimeMinutes: int(passwordResetLifetime.Minutes()),
		},
	})
}
