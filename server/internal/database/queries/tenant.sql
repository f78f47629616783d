-- name: InsertTenant :one
WITH tenant AS (
    INSERT INTO tenants (name, key_check, key_salt, trial_ends_at)
    VALUES (@name, @key_check, @key_salt, now() + sqlc.arg(trial_day_count)::integer * interval '24 hours')
    RETURNING id
), clock AS (
    INSERT INTO tenant_clocks (tenant_id) SELECT id FROM tenant
)
INSERT INTO storage_quotas (tenant_id, limit_bytes)
SELECT id, @storage_limit_bytes::bigint FROM tenant
RETURNING tenant_id;

-- name: InsertSignUpCode :exec
INSERT INTO sign_up_codes (code_hash, expires_at) VALUES (@code_hash, @expires_at);

-- name: ConsumeSignUpCode :execrows
DELETE FROM sign_up_codes WHERE code_hash = @code_hash AND expires_at > now();

-- name: ListTenantSummaries :many
SELECT t.id, t.name, compute_tenant_status(t.status, t.trial_ends_at)::text AS status, t.trial_ends_at,
    q.used_bytes, q.limit_bytes,
    (SELECT count(*) FROM users u WHERE u.tenant_id = t.id AND u.active) AS user_count
FROM tenants t
JOIN storage_quotas q ON q.tenant_id = t.id
ORDER BY t.created_at, t.id;

-- name: GetTenantName :one
SELECT name FROM tenants WHERE id = @id;

-- name: ActivateTenant :exec
UPDATE tenants SET status = 'active' WHERE id = @id;

-- name: ExtendTenantTrial :one
UPDATE tenants
SET status = 'trial', trial_reminder_sent_at = NULL,
    trial_ends_at = greatest(trial_ends_at, now()) + sqlc.arg(day_count)::integer * interval '24 hours'
WHERE id = @id AND status <> 'active'
RETURNING trial_ends_at;

-- name: SetTenantStorageLimit :exec
UPDATE storage_quotas SET limit_bytes = @limit_bytes WHERE tenant_id = @tenant_id;

-- name: DeleteTenant :exec
DELETE FROM tenants WHERE id = @id;

-- name: ResetSyncEpoch :one
UPDATE server_state SET epoch = gen_random_uuid() RETURNING epoch;

-- name: RecordExpiredTrials :many
UPDATE tenants SET status = 'expired' WHERE status = 'trial' AND trial_ends_at <= now() RETURNING id;

-- Returns the admins of each trial that ends soon, once per trial.
-- name: ClaimTrialReminders :many
WITH due AS (
    UPDATE tenants SET trial_reminder_sent_at = now()
    WHERE status = 'trial' AND trial_reminder_sent_at IS NULL
        AND trial_ends_at BETWEEN now() AND now() + sqlc.arg(day_count)::integer * interval '24 hours'
    RETURNING id
)
SELECT u.id FROM users u JOIN due ON due.id = u.tenant_id WHERE u.role = 'admin' AND u.active;

-- name: GetTrialReminder :one
SELECT u.email, u.display_name, u.locale, t.name AS tenant_name, t.trial_ends_at
FROM users u
JOIN tenants t ON t.id = u.tenant_id
WHERE u.id = @user_id AND u.active AND t.status = 'trial';
