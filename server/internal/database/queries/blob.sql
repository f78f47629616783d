-- name: GetBlob :one
SELECT file_id, uploader_id, size_bytes, received_bytes, owner_type, owner_id,
    (owner_id IS NULL AND unowned_since = '-infinity')::boolean AS is_released
FROM blobs WHERE tenant_id = @tenant_id AND id = @id;

-- name: InsertBlob :execrows
INSERT INTO blobs (tenant_id, id, uploader_id, size_bytes) VALUES (@tenant_id, @id, @uploader_id, @size_bytes)
ON CONFLICT DO NOTHING;

-- name: IncreaseStorageUsage :one
UPDATE storage_quotas SET used_bytes = used_bytes + @size_bytes WHERE tenant_id = @tenant_id
RETURNING used_bytes, limit_bytes;

-- name: LockBlob :one
SELECT received_bytes FROM blobs WHERE tenant_id = @tenant_id AND id = @id AND file_id = @file_id FOR UPDATE;

-- name: UpdateBlobReceivedBytes :exec
UPDATE blobs SET received_bytes = @received_bytes, unowned_since = now() WHERE tenant_id = @tenant_id AND id = @id;

-- SKIP LOCKED leaves out a blob that a concurrent transaction is giving an owner.
-- name: ReleaseExpiredBlobs :exec
UPDATE blobs SET unowned_since = '-infinity'
WHERE (tenant_id, id) IN (
    SELECT b.tenant_id, b.id FROM blobs b
    WHERE b.owner_id IS NULL AND b.unowned_since > '-infinity' AND b.unowned_since < @cutoff::timestamptz
    FOR UPDATE SKIP LOCKED
);

-- name: LockReleasedBlobs :many
SELECT tenant_id, id, file_id FROM blobs
WHERE owner_id IS NULL AND unowned_since = '-infinity'
LIMIT @row_limit
FOR UPDATE SKIP LOCKED;

-- The arrays are parallel.
-- name: DeleteBlobs :exec
WITH deleted AS (
    DELETE FROM blobs
    WHERE (tenant_id, id) IN (SELECT unnest(@tenant_ids::uuid[]), unnest(@ids::uuid[]))
    RETURNING tenant_id, size_bytes
)
UPDATE storage_quotas q SET used_bytes = q.used_bytes - totals.size_bytes
FROM (SELECT d.tenant_id, sum(d.size_bytes) AS size_bytes FROM deleted d GROUP BY d.tenant_id) totals
WHERE q.tenant_id = totals.tenant_id;
