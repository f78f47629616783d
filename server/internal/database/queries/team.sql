-- name: InsertUser :one
INSERT INTO users (tenant_id, email, display_name, password_hash, role, locale)
VALUES (@tenant_id, @email, @display_name, @password_hash, @role, @locale)
RETURNING id;

-- Lists all users of the tenant, or only the one with id.
-- name: ListTeamUsers :many
SELECT u.id, u.email, u.display_name, u.role, u.active, u.revision, u.created_at,
    ARRAY(
        SELECT m.group_id FROM group_members m
        WHERE m.tenant_id = u.tenant_id AND m.user_id = u.id ORDER BY m.group_id
    )::uuid[] AS group_ids,
    (SELECT count(*) FROM devices d WHERE d.tenant_id = u.tenant_id AND d.user_id = u.id) AS device_count,
    latest.last_seen_at
FROM users u
LEFT JOIN sessions latest ON latest.id = (
    SELECT s.id FROM sessions s
    WHERE s.tenant_id = u.tenant_id AND s.user_id = u.id ORDER BY s.last_seen_at DESC LIMIT 1
)
WHERE u.tenant_id = @tenant_id AND (sqlc.narg(id)::uuid IS NULL OR u.id = sqlc.narg(id))
ORDER BY lower(u.display_name), u.id;

-- name: UpdateUserRole :exec
UPDATE users SET role = @role, revision = revision + 1 WHERE tenant_id = @tenant_id AND id = @id;

-- name: UpdateUserActive :exec
UPDATE users SET active = @active, revision = revision + 1 WHERE tenant_id = @tenant_id AND id = @id;

-- name: IncrementUserRevisions :exec
UPDATE users SET revision = revision + 1 WHERE tenant_id = @tenant_id AND id = ANY(@ids::uuid[]);

-- name: CountActiveAdmins :one
SELECT count(*) FROM users WHERE tenant_id = @tenant_id AND role = 'admin' AND active;

-- name: ListExistingUserIDs :many
SELECT id FROM users WHERE tenant_id = @tenant_id AND id = ANY(@ids::uuid[]);

-- name: ListExistingGroupIDs :many
SELECT id FROM groups WHERE tenant_id = @tenant_id AND id = ANY(@ids::uuid[]) ORDER BY id;

-- Lists all groups of the tenant, or only the one with id.
-- name: ListGroups :many
SELECT g.id, g.name, g.revision,
    ARRAY(
        SELECT m.user_id FROM group_members m
        WHERE m.tenant_id = g.tenant_id AND m.group_id = g.id ORDER BY m.user_id
    )::uuid[] AS member_ids
FROM groups g
WHERE g.tenant_id = @tenant_id AND (sqlc.narg(id)::uuid IS NULL OR g.id = sqlc.narg(id))
ORDER BY lower(g.name);

-- name: InsertGroup :one
INSERT INTO groups (tenant_id, name) VALUES (@tenant_id, @name) RETURNING id;

-- name: UpdateGroupName :exec
UPDATE groups SET name = @name, revision = revision + 1 WHERE tenant_id = @tenant_id AND id = @id;

-- name: IncrementGroupRevisions :exec
UPDATE groups SET revision = revision + 1 WHERE tenant_id = @tenant_id AND id = ANY(@ids::uuid[]);

-- name: DeleteGroup :exec
DELETE FROM groups WHERE tenant_id = @tenant_id AND id = @id;

-- Adds every user to every group.
-- name: InsertGroupMembers :exec
INSERT INTO group_members (tenant_id, group_id, user_id)
SELECT g.tenant_id, g.id, u.id
FROM groups g
JOIN users u ON u.tenant_id = g.tenant_id
WHERE g.tenant_id = @tenant_id AND g.id = ANY(@group_ids::uuid[]) AND u.id = ANY(@user_ids::uuid[]);

-- name: DeleteGroupMembers :exec
DELETE FROM group_members
WHERE tenant_id = @tenant_id AND group_id = ANY(@group_ids::uuid[]) AND user_id = ANY(@user_ids::uuid[]);

-- name: ListGroupPermissions :many
SELECT id, group_id, target_type, target_id, level FROM permissions
WHERE tenant_id = @tenant_id
ORDER BY group_id, target_type, target_id;

-- name: UpsertGroupPermission :execrows
INSERT INTO permissions (tenant_id, group_id, target_type, target_id, level)
VALUES (@tenant_id, @group_id, @target_type, @target_id, @level)
ON CONFLICT (tenant_id, group_id, target_type, target_id)
DO UPDATE SET level = excluded.level WHERE permissions.level <> excluded.level;

-- name: DeleteGroupPermission :execrows
DELETE FROM permissions
WHERE tenant_id = @tenant_id AND group_id = @group_id AND target_type = @target_type AND target_id = @target_id;
