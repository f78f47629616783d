-- name: InsertAuditEvent :exec
INSERT INTO audit_events (tenant_id, actor_id, action, target_type, target_id, details)
VALUES (@tenant_id, @actor_id, @action, @target_type, @target_id, @details);

-- name: ListAuditEvents :many
SELECT e.*, u.display_name AS actor_name
FROM audit_events e
LEFT JOIN users u ON u.tenant_id = e.tenant_id AND u.id = e.actor_id
WHERE e.tenant_id = @tenant_id AND e.id < @before_id
    AND (sqlc.narg(action)::text IS NULL OR e.action = sqlc.narg(action))
    AND (sqlc.narg(actor_id)::uuid IS NULL OR e.actor_id = sqlc.narg(actor_id))
ORDER BY e.id DESC
LIMIT @row_limit;
