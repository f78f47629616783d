-- InsertSubmission returns no row if the id exists, the user may not use the form, or the version
-- does not match. The access check is part of the statement to save a round trip.
-- name: InsertSubmission :one
INSERT INTO submissions (
    tenant_id, id, form_id, form_version, user_id, payload, attachments, content_hash,
    root_id, revises_id, task_id, created_at, is_current
)
SELECT v.tenant_id, @id::uuid, v.form_id, v.version, a.user_id, @payload::text, @attachments::uuid[],
    @content_hash::bytea, @root_id::uuid, sqlc.narg(revises_id)::uuid, sqlc.narg(task_id)::uuid,
    @created_at::timestamptz,
    -- After a restore, a correction can arrive before its original.
    NOT EXISTS (
        SELECT FROM submissions r
        WHERE r.tenant_id = v.tenant_id AND r.revises_id = @id::uuid AND NOT r.is_deleted
    )
FROM form_versions v
JOIN user_access a ON a.tenant_id = v.tenant_id AND a.target_type = 'form' AND a.target_id = v.form_id
WHERE v.tenant_id = @tenant_id AND v.form_id = @form_id AND v.version = @form_version
    AND v.schema_nonce = coalesce(sqlc.narg(schema_nonce)::text, v.schema_nonce)
    AND a.user_id = @user_id::uuid AND a.level IS NOT NULL
ON CONFLICT (tenant_id, id) DO NOTHING
RETURNING root_id, received_at;

-- Includes deleted submissions.
-- name: ListSubmissionHeaders :many
SELECT id, form_id, user_id, content_hash, root_id, task_id, revision, is_deleted, received_at
FROM submissions WHERE tenant_id = @tenant_id AND id = ANY (@ids::uuid[]);

-- name: GetSubmissionHeader :one
SELECT id, form_id, user_id, content_hash, root_id, task_id, revision, is_deleted, received_at
FROM submissions WHERE tenant_id = @tenant_id AND id = @id;

-- name: HasOwnSubmission :one
SELECT EXISTS (
    SELECT FROM submissions
    WHERE tenant_id = @tenant_id AND user_id = @user_id AND form_id = @form_id AND form_version = @form_version
        AND NOT is_deleted
);

-- name: ListSubmissionsByID :many
SELECT s.id, s.form_id, s.form_version, s.user_id, u.display_name AS user_name, s.payload, s.attachments,
    s.root_id, s.revises_id, s.task_id, s.is_current, s.review_state, s.review_comment,
    r.display_name AS reviewer_name, s.reviewed_at, s.revision, s.created_at, s.received_at
FROM submissions s
JOIN users u ON u.id = s.user_id
LEFT JOIN users r ON r.id = s.reviewer_id
WHERE s.tenant_id = @tenant_id AND s.id = ANY (@ids::uuid[]) AND NOT s.is_deleted;

-- name: ListSubmitters :many
SELECT u.id, u.display_name FROM users u
WHERE u.tenant_id = @tenant_id AND EXISTS (
    SELECT FROM submissions s
    WHERE s.tenant_id = u.tenant_id AND s.user_id = u.id AND s.form_id = ANY (@form_ids::uuid[]) AND NOT s.is_deleted
    -- OFFSET 0 keeps this an index probe for each user, in place of a join over all submissions.
    OFFSET 0
)
ORDER BY u.display_name, u.id;

-- name: ListReviewsByID :many
SELECT s.id, s.form_id, s.form_version, s.user_id, s.root_id, s.is_current, s.review_state, s.review_comment,
    r.display_name AS reviewer_name, s.reviewed_at, s.revision, s.received_at
FROM submissions s
LEFT JOIN users r ON r.id = s.reviewer_id
WHERE s.tenant_id = @tenant_id AND s.id = ANY (@ids::uuid[]) AND NOT s.is_deleted;

-- name: UpdateReviews :exec
UPDATE submissions
SET review_state = @review_state, review_comment = @review_comment, reviewer_id = @reviewer_id,
    reviewed_at = @reviewed_at, revision = revision + 1
WHERE tenant_id = @tenant_id AND id = ANY (@ids::uuid[]);

-- name: MarkSubmissionsDeleted :exec
UPDATE submissions
SET is_deleted = true, is_current = false, payload = '', attachments = '{}', review_comment = NULL
WHERE tenant_id = @tenant_id AND id = ANY (@ids::uuid[]);

-- The comparisons of id with root_id let the primary key and the partial index find the rows.
-- name: ListRevisions :many
SELECT id, revises_id, is_current FROM submissions
WHERE tenant_id = @tenant_id AND form_id = @form_id AND NOT is_deleted
    AND ((id = @root_id AND root_id = id) OR (root_id = @root_id AND root_id <> id))
ORDER BY received_at, id;

-- name: UpdateRevisionRoots :many
UPDATE submissions SET root_id = @new_root_id
WHERE tenant_id = @tenant_id AND form_id = @form_id AND user_id = @user_id AND root_id = @old_root_id AND root_id <> id
RETURNING id;

-- name: UpdateCurrentRevision :exec
UPDATE submissions SET is_current = (id = @current_id), revision = revision + 1
WHERE tenant_id = @tenant_id AND id = ANY (@ids::uuid[]);

-- name: IsRootTaken :one
SELECT (
    EXISTS (
        SELECT FROM submissions s
        WHERE s.tenant_id = @tenant_id AND s.user_id <> @user_id
            AND (s.id = @root_id OR (s.root_id = @root_id AND s.root_id <> s.id))
    ) OR EXISTS (SELECT FROM tasks t WHERE t.tenant_id = @tenant_id AND t.id = @root_id)
)::boolean;
