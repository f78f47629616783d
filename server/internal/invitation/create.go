package invitation

import (
	"context"
	"slices"
	"time"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/credential"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
	"sealsheet/server/internal/ratelimit"
	"sealsheet/server/internal/team"
)

// CreateInvitations invites each distinct address, and reports the ones it skipped. An address
// that belongs to another tenant is invited like any other, so the result does not reveal it.
func (s *Service) CreateInvitations(ctx context.Context, actor access.Actor, request api.CreateInvitationsRequest) (api.CreateInvitationsResult, error) {
	result := api.CreateInvitationsResult{Invitations: []api.Invitation{}, Skipped: []api.SkippedInvitation{}}
	if err := access.RequireActiveAdmin(actor); err != nil {
		return result, err
	}
	skip := func(email string, reason api.SkippedInvitationReason) {
		result.Skipped = append(result.Skipped, api.SkippedInvitation{Email: email, Reason: reason})
	}
	emails, invalidEmails := partitionEmails(request.Emails)
	for _, email := range invalidEmails {
		skip(email, api.SkippedInvitationReasonInvalidEmail)
	}
	if err := s.Limiter.CountAttempts(ctx, ratelimit.InvitationPerTenant, actor.TenantID.String(), len(emails)); err != nil {
		return result, err
	}

	err := s.DB.InTransaction(ctx, func(tx *database.Tx) error {
		groupIDs, err := team.RequireGroups(ctx, tx, actor.TenantID, request.GroupIds)
		if err != nil {
			return err
		}
		memberEmails, err := tx.ListMemberEmails(ctx, dbgen.ListMemberEmailsParams{TenantID: actor.TenantID, Emails: emails})
		if err != nil {
			return err
		}
		for _, email := range emails {
			if slices.Contains(memberEmails, email) {
				skip(email, api.SkippedInvitationReasonAlreadyMember)
				continue
			}
			invitation, err := tx.InsertInvitation(ctx, dbgen.InsertInvitationParams{
				TenantID: actor.TenantID, Email: email, Role: string(request.Role), GroupIds: groupIDs,
				Locale: string(team.GetLocaleOrDefault(request.Locale)), ExpiresAt: time.Now().Add(lifetime),
			})
			if database.IsNoRows(err) {
				skip(email, api.SkippedInvitationReasonAlreadyInvited)
				continue
			}
			if err != nil {
				return err
			}
			if err := s.enqueueMail(ctx, tx, actor, api.AuditActionInvitationCreated, invitation); err != nil {
				return err
			}
			result.Invitations = append(result.Invitations, convertInvitation(invitation))
		}
		return nil
	})
	return result, err
}

// partitionEmails sorts the valid addresses, so that concurrent requests lock rows in one order.
func partitionEmails(inputs []string) (validEmails, invalidInputs []string) {
	for _, input := range inputs {
		if email := credential.NormalizeEmail(input); credential.IsValidEmail(email) {
			validEmails = append(validEmails, email)
		} else {
			invalidInputs = append(invalidInputs, input)
		}
	}
	slices.Sort(validEmails)
	return slices.Compact(validEmails), invalidInputs
}
