-- name: GetContactGroup :one
SELECT * FROM contact_groups WHERE tenant_id = @tenant_id AND id = @id;

-- name: ListContactGroupsByID :many
SELECT * FROM contact_groups WHERE tenant_id = @tenant_id AND id = ANY (@ids::uuid[]);

-- name: InsertContactGroup :one
INSERT INTO contact_groups (tenant_id, id, name, updated_at) VALUES (@tenant_id, @id, @name, @changed_at)
RETURNING *;

-- name: UpdateContactGroup :one
UPDATE contact_groups SET name = @name, revision = revision + 1, updated_at = @changed_at
WHERE tenant_id = @tenant_id AND id = @id
RETURNING *;

-- name: DeleteContactGroup :exec
DELETE FROM contact_groups WHERE tenant_id = @tenant_id AND id = @id;

-- name: ListContactsByID :many
SELECT * FROM contacts WHERE tenant_id = @tenant_id AND id = ANY (@ids::uuid[]);

-- name: InsertContacts :many
INSERT INTO contacts (tenant_id, contact_group_id, id, payload, updated_at)
SELECT @tenant_id, @contact_group_id, unnest(@ids::uuid[]), unnest(@payloads::text[]), @changed_at
ON CONFLICT (tenant_id, id) DO NOTHING
RETURNING *;

-- name: UpdateContact :one
UPDATE contacts
SET contact_group_id = @contact_group_id, payload = @payload, revision = revision + 1, updated_at = @changed_at
WHERE tenant_id = @tenant_id AND id = @id
RETURNING *;

-- name: MoveContacts :many
UPDATE contacts SET contact_group_id = @contact_group_id, revision = revision + 1, updated_at = @changed_at
WHERE tenant_id = @tenant_id AND id = ANY (@ids::uuid[])
RETURNING *;

-- name: DeleteContacts :exec
DELETE FROM contacts WHERE tenant_id = @tenant_id AND id = ANY (@ids::uuid[]);

-- name: CountContactTombstones :one
SELECT count(*) FROM sync_entries
WHERE tenant_id = @tenant_id AND record_type = 'contact' AND record_id = ANY (@ids::uuid[]) AND is_deleted;
