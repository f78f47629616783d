-- name: SetBlobOwner :many
UPDATE blobs SET owner_type = @owner_type::text, owner_id = @owner_id::uuid, unowned_since = NULL
WHERE tenant_id = @tenant_id AND id = ANY (@ids::uuid[]) AND uploader_id = @uploader_id
    AND owner_id IS NULL AND unowned_since > '-infinity' AND received_bytes = size_bytes
RETURNING id;

-- name: HasOwnedBlob :one
SELECT EXISTS (SELECT FROM blobs WHERE tenant_id = @tenant_id AND id = ANY (@ids::uuid[]) AND owner_id IS NOT NULL);

-- An unowned_since of -infinity makes the next cleanup run delete the blob.
-- name: ClearBlobOwner :exec
UPDATE blobs SET owner_type = NULL, owner_id = NULL, unowned_since = '-infinity'
WHERE tenant_id = @tenant_id AND owner_type = @owner_type::text AND owner_id = ANY (@owner_ids::uuid[]);
