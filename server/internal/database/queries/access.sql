-- name: GetAccessLevels :one
SELECT level, submissions_level FROM user_access
WHERE tenant_id = @tenant_id AND user_id = @user_id AND target_type = @target_type AND target_id = @target_id;

-- name: ListAccessLevels :many
SELECT target_type, target_id, level, submissions_level FROM user_access
WHERE tenant_id = @tenant_id AND user_id = @user_id AND (level IS NOT NULL OR submissions_level IS NOT NULL)
ORDER BY target_type, target_id;

-- name: HasAccessChanged :one
SELECT EXISTS (
    SELECT FROM user_access WHERE tenant_id = @tenant_id AND user_id = @user_id AND changed_at > @since
);

-- name: HasAccessTarget :one
SELECT CASE @target_type::text
    WHEN 'form' THEN EXISTS (SELECT FROM forms f WHERE f.tenant_id = @tenant_id AND f.id = @id)
    WHEN 'folder' THEN EXISTS (SELECT FROM folders f WHERE f.tenant_id = @tenant_id AND f.id = @id)
    ELSE EXISTS (SELECT FROM contact_groups g WHERE g.tenant_id = @tenant_id AND g.id = @id)
END::boolean;

-- RefreshAccess recomputes user_access for user_ids (all users if null) on target_id with its
-- subfolders (all targets if null). Only rows whose levels differ get the new changed_at.
-- name: RefreshAccess :exec
WITH all_targets AS (
    SELECT 'form'::text AS target_type, f.id, ARRAY[f.id] AS path FROM forms f WHERE f.tenant_id = @tenant_id
    UNION ALL
    SELECT 'folder', f.id, f.path FROM folders f WHERE f.tenant_id = @tenant_id
    UNION ALL
    SELECT 'contactGroup', g.id, ARRAY[g.id] FROM contact_groups g WHERE g.tenant_id = @tenant_id
), targets AS (
    SELECT target_type, id, path FROM all_targets
    WHERE sqlc.narg(target_id)::uuid IS NULL OR sqlc.narg(target_id)::uuid = ANY (path)
), selected_users AS (
    SELECT u.id, u.role FROM users u
    WHERE u.tenant_id = @tenant_id AND (sqlc.narg(user_ids)::uuid[] IS NULL OR u.id = ANY (sqlc.narg(user_ids)::uuid[]))
), sources AS (
    SELECT target_type, id, unnest(path) AS source_id FROM targets
), candidates AS (
    SELECT m.user_id, s.target_type, s.id AS target_id,
        CASE WHEN p.target_type <> 'submissions' THEN p.level END AS level,
        CASE WHEN p.target_type = 'submissions' THEN p.level END AS submissions_level
    FROM sources s
    JOIN permissions p ON p.tenant_id = @tenant_id AND p.target_id = s.source_id
        AND (p.target_type = s.target_type OR (p.target_type = 'submissions' AND s.target_type = 'form'))
    JOIN group_members m ON m.tenant_id = @tenant_id AND m.group_id = p.group_id
    JOIN selected_users u ON u.id = m.user_id
    UNION ALL
    SELECT u.id, t.target_type, t.id, 'manage', CASE WHEN t.target_type = 'form' THEN 'manage' END
    FROM selected_users u CROSS JOIN targets t
    WHERE u.role = 'admin'
    UNION ALL
    -- Existing rows take part without a level, so that they become null when nothing grants one.
    SELECT a.user_id, a.target_type, a.target_id, NULL, NULL
    FROM user_access a
    JOIN targets t ON t.target_type = a.target_type AND t.id = a.target_id
    JOIN selected_users u ON u.id = a.user_id
    WHERE a.tenant_id = @tenant_id
)
INSERT INTO user_access (tenant_id, user_id, target_type, target_id, level, submissions_level, changed_at)
-- min selects the highest level, because 'manage' sorts before 'read' and 'use'.
SELECT @tenant_id, c.user_id, c.target_type, c.target_id, min(c.level), min(c.submissions_level), @changed_at
FROM candidates c
GROUP BY c.user_id, c.target_type, c.target_id
ON CONFLICT (tenant_id, user_id, target_type, target_id) DO UPDATE
SET level = excluded.level, submissions_level = excluded.submissions_level, changed_at = excluded.changed_at
WHERE user_access.level IS DISTINCT FROM excluded.level
    OR user_access.submissions_level IS DISTINCT FROM excluded.submissions_level;

-- name: RevokeTargetAccess :exec
WITH deleted_permissions AS (
    DELETE FROM permissions p
    WHERE p.tenant_id = @tenant_id AND p.target_id = ANY (@target_ids::uuid[])
        AND (p.target_type = @target_type OR (p.target_type = 'submissions' AND @target_type = 'form'))
)
UPDATE user_access a SET level = NULL, submissions_level = NULL, changed_at = @changed_at
WHERE a.tenant_id = @tenant_id AND a.target_type = @target_type AND a.target_id = ANY (@target_ids::uuid[]);

-- name: ListReadableFormIDs :many
SELECT target_id FROM user_access
WHERE tenant_id = @tenant_id AND user_id = @user_id AND target_type = 'form' AND submissions_level IS NOT NULL;
