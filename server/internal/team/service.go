// Package team manages a tenant's users, groups and permissions. Every operation is for admins.
package team

import (
	"context"
	"strings"

	"sealsheet/server/internal/access"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/changefeed"
	"sealsheet/server/internal/database"
)

// Service holds the dependencies of the team operations.
type Service struct {
	DB   *database.DB
	Feed *changefeed.Feed
}

// writeAsAdmin runs an edit under the tenant's clock lock, which serialises all team changes.
func (s *Service) writeAsAdmin(ctx context.Context, actor access.Actor, write func(tx *changefeed.Tx) error) error {
	if err := access.RequireActiveAdmin(actor); err != nil {
		return err
	}
	return s.Feed.Write(ctx, actor.TenantID, write)
}

// NormalizeName trims a name that a user typed, and refuses one that is then empty.
func NormalizeName(propertyName, value string) (string, error) {
	name := strings.TrimSpace(value)
	if name == "" {
		return "", apperror.New(apperror.CodeInvalidRequest, "%s must not be blank", propertyName)
	}
	return name, nil
}
