-- name: GetCredentialsByEmail :one
SELECT id, tenant_id, password_hash FROM users WHERE email = @email AND active;

-- name: GetPasswordHash :one
SELECT password_hash FROM users WHERE tenant_id = @tenant_id AND id = @id;

-- Locks the user, and matches no row after a concurrent password change or deactivation.
-- name: ConfirmSignIn :execrows
UPDATE users SET locale = coalesce(sqlc.narg(locale), locale)
WHERE tenant_id = @tenant_id AND id = @id AND password_hash = @password_hash AND active;

-- name: UpdatePasswordHash :exec
UPDATE users SET password_hash = @password_hash WHERE tenant_id = @tenant_id AND id = @id;

-- name: GetMailRecipient :one
SELECT email, display_name, locale FROM users WHERE id = @id AND active;

-- name: InsertPasswordResetCode :exec
INSERT INTO password_reset_codes (code_hash, user_id, expires_at) VALUES (@code_hash, @user_id, @expires_at);

-- name: GetPasswordResetUser :one
SELECT u.id, u.tenant_id, u.email
FROM password_reset_codes c
JOIN users u ON u.id = c.user_id
WHERE c.code_hash = @code_hash AND c.expires_at > now() AND u.active;

-- name: DeletePasswordResetCodes :many
DELETE FROM password_reset_codes WHERE user_id = @user_id RETURNING code_hash;

-- name: DeleteExpiredPasswordResetCodes :exec
DELETE FROM password_reset_codes WHERE expires_at < now();
