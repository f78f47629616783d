-- name: GetForm :one
SELECT * FROM forms WHERE tenant_id = @tenant_id AND id = @id;

-- name: ListFormsByID :many
SELECT * FROM forms WHERE tenant_id = @tenant_id AND id = ANY (@ids::uuid[]);

-- name: InsertForm :one
INSERT INTO forms (tenant_id, id, name, template_id, created_at, updated_at)
VALUES (@tenant_id, @id, @name, @template_id, @changed_at, @changed_at)
RETURNING *;

-- name: UpdateForm :one
UPDATE forms
SET name = @name, status = @status, version = @version, has_draft = @has_draft,
    revision = revision + 1, updated_at = @changed_at
WHERE tenant_id = @tenant_id AND id = @id
RETURNING *;

-- name: DeleteForm :exec
DELETE FROM forms WHERE tenant_id = @tenant_id AND id = @id;

-- name: GetFormDraft :one
SELECT name, schema FROM form_drafts WHERE tenant_id = @tenant_id AND form_id = @form_id;

-- name: UpsertFormDraft :exec
INSERT INTO form_drafts (tenant_id, form_id, name, schema) VALUES (@tenant_id, @form_id, @name, @schema)
ON CONFLICT (tenant_id, form_id) DO UPDATE SET name = excluded.name, schema = excluded.schema;

-- name: DeleteFormDraft :exec
DELETE FROM form_drafts WHERE tenant_id = @tenant_id AND form_id = @form_id;

-- name: GetFormVersion :one
SELECT * FROM form_versions WHERE tenant_id = @tenant_id AND form_id = @form_id AND version = @version;

-- name: ListFormVersions :many
SELECT * FROM form_versions WHERE tenant_id = @tenant_id AND form_id = @form_id ORDER BY version;

-- name: ListFormVersionsByID :many
SELECT * FROM form_versions WHERE tenant_id = @tenant_id AND id = ANY (@ids::uuid[]);

-- name: InsertFormVersion :one
INSERT INTO form_versions (tenant_id, form_id, version, schema, published_at)
VALUES (@tenant_id, @form_id, @version, @schema, @changed_at)
RETURNING *;
