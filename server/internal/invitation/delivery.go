package invitation

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
	"sealsheet/server/internal/jobs"
	"sealsheet/server/internal/mailer"
)

// MailArgs is the job that mails one delivery of an invitation.
type MailArgs struct {
	InvitationID   uuid.UUID `json:"invitationId"`
	DeliveryNumber int32     `json:"deliveryNumber"`
}

// Kind implements river.JobArgs.
func (MailArgs) Kind() string { return "invitation_mail" }

// RegisterWorkers adds the workers of this package's jobs.
func (s *Service) RegisterWorkers(workers *river.Workers, sender *mailer.Mailer) {
	river.AddWorker(workers, river.WorkFunc(func(ctx context.Context, job *river.Job[MailArgs]) error {
		return jobs.CancelIfRejected(s.sendMail(ctx, sender, job.Args))
	}))
}

func (s *Service) enqueueMail(ctx context.Context, tx *database.Tx, actor access.Actor, action api.AuditAction, invitation dbgen.Invitation) error {
	args := MailArgs{InvitationID: invitation.ID, DeliveryNumber: invitation.DeliveryNumber}
	if _, err := s.Queue.InsertTx(ctx, tx.Pgx, args, nil); err != nil {
		return err
	}
	return recordEvent(ctx, tx, actor, action, invitation)
}

// sendMail does nothing for an invitation that has since been accepted, cancelled or resent. The
// state is "failed" from the first error on, so that the admin can copy a link while retries go on.
func (s *Service) sendMail(ctx context.Context, sender *mailer.Mailer, args MailArgs) error {
	row, err := s.DB.GetInvitationDelivery(ctx, dbgen.GetInvitationDeliveryParams{ID: args.InvitationID, DeliveryNumber: args.DeliveryNumber})
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return err
	}
	link, err := s.issueLink(ctx, s.DB.Queries, row.Invitation)
	if database.IsForeignKeyViolation(err) {
		return nil
	}
	if err != nil {
		return err
	}
	sendErr := sender.Send(ctx, mailer.Message{
		Recipient: row.Invitation.Email,
		Language:  row.Invitation.Locale,
		Template:  mailer.InvitationTemplate,
		Data:      mailer.InvitationData{TenantName: row.TenantName, Link: link, ExpiresAt: row.Invitation.ExpiresAt},
	})
	state := api.DeliveryStateSent
	if sendErr != nil {
		state = api.DeliveryStateFailed
	}
	return errors.Join(sendErr, s.DB.UpdateInvitationDeliveryState(ctx, dbgen.UpdateInvitationDeliveryStateParams{
		ID: args.InvitationID, DeliveryNumber: args.DeliveryNumber, DeliveryState: string(state),
	}))
}
