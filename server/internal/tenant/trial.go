package tenant

import (
	"context"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/jobs"
	"sealsheet/server/internal/mailer"
)

// reminderDayCount is how many days before the end of a trial its admins get a mail.
const reminderDayCount = 3

// TrialCheckArgs is the job that records ended trials and enqueues the reminders that are due.
type TrialCheckArgs struct{}

// Kind implements river.JobArgs.
func (TrialCheckArgs) Kind() string { return "trial_check" }

// TrialReminderMailArgs is the job that mails the reminder to one admin.
type TrialReminderMailArgs struct {
	UserID uuid.UUID `json:"userId"`
}

// Kind implements river.JobArgs.
func (TrialReminderMailArgs) Kind() string { return "trial_reminder_mail" }

// RegisterWorkers adds the workers of this package's jobs.
func (s *Service) RegisterWorkers(workers *river.Workers, sender *mailer.Mailer) {
	river.AddWorker(workers, river.WorkFunc(func(ctx context.Context, _ *river.Job[TrialCheckArgs]) error {
		if err := s.recordExpiredTrials(ctx); err != nil {
			return err
		}
		return s.enqueueReminders(ctx)
	}))
	river.AddWorker(workers, river.WorkFunc(func(ctx context.Context, job *river.Job[TrialReminderMailArgs]) error {
		return jobs.CancelIfRejected(s.sendReminder(ctx, sender, job.Args.UserID))
	}))
}

func (s *Service) recordExpiredTrials(ctx context.Context) error {
	tenantIDs, err := s.DB.RecordExpiredTrials(ctx)
	for _, tenantID := range tenantIDs {
		s.Feed.Notify(tenantID, api.TopicSync)
	}
	return err
}

func (s *Service) enqueueReminders(ctx context.Context) error {
	return s.DB.InTransaction(ctx, func(tx *database.Tx) error {
		adminIDs, err := tx.ClaimTrialReminders(ctx, reminderDayCount)
		if err != nil {
			return err
		}
		for _, adminID := range adminIDs {
			if _, err := s.Queue.InsertTx(ctx, tx.Pgx, TrialReminderMailArgs{UserID: adminID}, nil); err != nil {
				return err
			}
		}
		return nil
	})
}

func (s *Service) sendReminder(ctx context.Context, sender *mailer.Mailer, userID uuid.UUID) error {
	row, err := s.DB.GetTrialReminder(ctx, userID)
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return err
	}
	return sender.Send(ctx, mailer.Message{
		Recipient: row.Email,
		Language:  row.Locale,
		Template:  mailer.TrialReminderTemplate,
		Data: mailer.TrialReminderData{
			DisplayName:     row.DisplayName,
			TenantName:      row.TenantName,
			TrialEndsAt:     row.TrialEndsAt,
			OperatorContact: s.Config.OperatorContact,
		},
	})
}
