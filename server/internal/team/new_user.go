package team

import (
	"context"

	"github.com/google/uuid"

	"sealsheet/server/internal/api"
	"sealsheet/server/internal/apperror"
	"sealsheet/server/internal/credential"
	"sealsheet/server/internal/database"
	"sealsheet/server/internal/database/dbgen"
)

// NewUser describes a user to create. GroupIDs that no longer exist are ignored.
type NewUser struct {
	TenantID     uuid.UUID
	Email        string
	DisplayName  string
	PasswordHash string
	Role         api.Role
	Locale       api.Locale
	GroupIDs     []uuid.UUID
}

// CreateUser stores a user with their groups. The caller authorises it and refreshes the user's access.
func CreateUser(ctx context.Context, tx *database.Tx, newUser NewUser) (api.User, error) {
	email := credential.NormalizeEmail(newUser.Email)
	if !credential.IsValidEmail(email) {
		return api.User{}, apperror.New(apperror.CodeInvalidRequest, "email is not a mail address")
	}
	displayName, err := NormalizeName("displayName", newUser.DisplayName)
	if err != nil {
		return api.User{}, err
	}
	userID, err := tx.InsertUser(ctx, dbgen.InsertUserParams{
		TenantID:     newUser.TenantID,
		Email:        email,
		DisplayName:  displayName,
		PasswordHash: newUser.PasswordHash,
		Role:         string(newUser.Role),
		Locale:       string(newUser.Locale),
	})
	if database.IsUniqueViolation(err) {
		return api.User{}, apperror.New(apperror.CodeEmailTaken, "email already belongs to a user")
	}
	if err != nil {
		return api.User{}, err
	}
	_, err = replaceUserGroups(ctx, tx, newUser.TenantID, userID, nil, newUser.GroupIDs)
	return api.User{ID: userID, TenantID: newUser.TenantID, Email: email, DisplayName: displayName, Role: newUser.Role, Active: true}, err
}

// GetLocaleOrDefault returns English for a request that names no locale.
func GetLocaleOrDefault(locale *api.Locale) api.Locale {
	if locale == nil {
		return api.LocaleEn
	}
	return *locale
}
