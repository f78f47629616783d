-- name: ListProfilesByID :many
SELECT * FROM tenant_profiles WHERE tenant_id = @tenant_id AND tenant_id = ANY (@ids::uuid[]);

-- name: GetProfileRevision :one
SELECT coalesce(max(revision), 0)::integer FROM tenant_profiles WHERE tenant_id = @tenant_id;

-- name: UpsertProfile :one
INSERT INTO tenant_profiles (tenant_id, payload, updated_at) VALUES (@tenant_id, @payload, @changed_at)
ON CONFLICT (tenant_id) DO UPDATE
SET payload = excluded.payload, revision = tenant_profiles.revision + 1, updated_at = excluded.updated_at
RETURNING *;
