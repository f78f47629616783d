-- name: GetSessionContext :one
SELECT s.is_password_changed,
    (s.revoked_at IS NOT NULL OR NOT u.active)::boolean AS is_revoked,
    (s.last_seen_at < now() - interval '1 minute')::boolean AS is_last_seen_stale,
    u.id AS user_id, u.email, u.display_name, u.role,
    t.id AS tenant_id, t.name AS tenant_name, t.key_check, t.key_salt, t.trial_ends_at,
    t.created_at AS tenant_created_at,
    compute_tenant_status(t.status, t.trial_ends_at)::text AS tenant_status,
    c.last_change_at,
    (SELECT epoch FROM server_state)::uuid AS epoch
FROM sessions s
JOIN users u ON u.id = s.user_id
JOIN tenants t ON t.id = s.tenant_id
JOIN tenant_clocks c ON c.tenant_id = s.tenant_id
WHERE s.id = @id;

-- name: UpdateSessionLastSeen :exec
UPDATE sessions SET last_seen_at = now()
WHERE tenant_id = @tenant_id AND id = @id AND last_seen_at < now() - interval '1 minute';

-- name: InsertSession :one
INSERT INTO sessions (tenant_id, user_id, device_name, platform, expires_at)
VALUES (@tenant_id, @user_id, @device_name, @platform, @expires_at)
RETURNING id;

-- name: ExtendSession :exec
UPDATE sessions SET expires_at = @expires_at WHERE tenant_id = @tenant_id AND id = @id;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE tenant_id = @tenant_id AND user_id = @user_id AND id = @id AND revoked_at IS NULL;

-- name: ExpireOtherSessions :exec
UPDATE sessions SET is_password_changed = true
WHERE tenant_id = @tenant_id AND user_id = @user_id AND id <> @current_session_id;

-- name: ListDevices :many
SELECT * FROM devices WHERE tenant_id = @tenant_id AND user_id = @user_id ORDER BY last_seen_at DESC, id;

-- name: GetSessionOwner :one
SELECT user_id FROM sessions WHERE tenant_id = @tenant_id AND id = @id;

-- name: RevokeSession :execrows
UPDATE sessions SET revoked_at = now() WHERE tenant_id = @tenant_id AND id = @id AND revoked_at IS NULL;

-- name: RevokeUserSessions :exec
UPDATE sessions SET revoked_at = now() WHERE tenant_id = @tenant_id AND user_id = @user_id AND revoked_at IS NULL;

-- name: DeleteExpiredBrowserSessions :exec
DELETE FROM sessions WHERE platform = 'web' AND expires_at < now() - interval '1 year';
