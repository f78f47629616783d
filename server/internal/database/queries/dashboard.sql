-- name: CountFormsByStatus :one
SELECT count(*) FILTER (WHERE f.status = 'published') AS published_count,
    count(*) FILTER (WHERE f.status = 'draft' AND a.level = 'manage') AS draft_count
FROM forms f
JOIN user_access a ON a.tenant_id = f.tenant_id AND a.target_type = 'form' AND a.target_id = f.id
WHERE f.tenant_id = @tenant_id AND a.user_id = @user_id AND (a.level IS NOT NULL OR a.submissions_level IS NOT NULL);

-- name: CountSubmissionsPerForm :many
SELECT form_id, count(*) AS submission_count,
    count(*) FILTER (WHERE is_current AND review_state = 'pending') AS pending_count
FROM submissions
WHERE tenant_id = @tenant_id AND form_id = ANY (@form_ids::uuid[]) AND NOT is_deleted
GROUP BY form_id
ORDER BY form_id;

-- day_starts is ascending, and day_number counts from 1.
-- name: CountSubmissionsPerDay :many
SELECT width_bucket(received_at, @day_starts::timestamptz[])::integer AS day_number, count(*) AS submission_count
FROM submissions
WHERE tenant_id = @tenant_id AND form_id = ANY (@form_ids::uuid[]) AND NOT is_deleted
    AND received_at >= (@day_starts::timestamptz[])[1]
GROUP BY day_number;

-- name: CountTeam :one
SELECT
    (SELECT count(*) FROM users u WHERE u.tenant_id = @tenant_id AND u.active) AS user_count,
    (SELECT count(*) FROM invitations i WHERE i.tenant_id = @tenant_id AND i.expires_at > now()) AS invitation_count,
    (SELECT count(*) FROM groups g WHERE g.tenant_id = @tenant_id) AS group_count,
    (SELECT count(*) FROM permissions p WHERE p.tenant_id = @tenant_id) AS permission_count;
