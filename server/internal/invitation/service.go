// Package invitation invites users by mail or link, and creates the user who accepts.
package invitation

import (
	"context"
	"time"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/api"
	"sealsheet/server/internal/audit"
	"sealsheet/server/internal/changefeed"
	"sealsheet/server/internal/config"
	"sealsheet/server/internal/credential"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
	"sealsheet/server/internal/jobs"
	"sealsheet/server/internal/portal"
	"sealsheet/server/internal/ratelimit"
)

const lifetime = 7 * 24 * time.Hour

// Service holds the dependencies of the invitation operations.
type Service struct {
	Config  config.Config
	DB      *database.DB
	Feed    *changefeed.Feed
	Queue   *jobs.Queue
	Limiter *ratelimit.Limiter
	Hasher  *credential.PasswordHasher
}

// issueLink stores the hash of a new code, and returns the only copy of the code in its link.
func (s *Service) issueLink(ctx context.Context, queries *dbgen.Queries, invitation dbgen.Invitation) (string, error) {
	code, codeHash := credential.GenerateCode()
	err := queries.InsertInvitationCode(ctx, dbgen.InsertInvitationCodeParams{
		CodeHash: codeHash, InvitationID: invitation.ID, DeliveryNumber: invitation.DeliveryNumber, ExpiresAt: invitation.ExpiresAt,
	})
	return portal.BuildCodeLink(s.Config.PublicURL, portal.InvitationPage, code), err
}

func recordEvent(ctx context.Context, tx *database.Tx, actor access.Actor, action api.AuditAction, invitation dbgen.Invitation) error {
	return audit.Record(ctx, tx, actor, audit.Event{
		Action: action, TargetType: "invitation", TargetID: invitation.ID,
		Details: map[string]string{"email": invitation.Email, "role": invitation.Role},
	})
}

func convertInvitation(row dbgen.Invitation) api.Invitation {
	return api.Invitation{
		ID:            row.ID,
		Email:         row.Email,
		Role:          api.Role(row.Role),
		GroupIds:      row.GroupIds,
		Locale:        api.Locale(row.Locale),
		DeliveryState: api.DeliveryState(row.DeliveryState),
		ExpiresAt:     row.ExpiresAt,
		CreatedAt:     row.CreatedAt,
	}
}
