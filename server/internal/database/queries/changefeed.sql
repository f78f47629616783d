-- name: AdvanceClock :one
UPDATE tenant_clocks
SET last_change_at = greatest(clock_timestamp(), last_change_at + interval '1 microsecond')
WHERE tenant_id = @tenant_id
RETURNING last_change_at;

-- name: GetClock :one
SELECT last_change_at FROM tenant_clocks WHERE tenant_id = @tenant_id;

-- name: SendNotifications :exec
SELECT pg_notify(@channel::text, unnest(@payloads::text[]));

-- The arrays are parallel. An empty target type and the nil UUID stand for null.
-- name: UpsertSyncEntries :exec
INSERT INTO sync_entries (
    tenant_id, record_type, record_id, audience, target_type, target_id, user_id, size_bytes, changed_at
)
SELECT @tenant_id, unnest(@record_types::text[]), unnest(@record_ids::uuid[]), unnest(@audiences::text[]),
    nullif(unnest(@target_types::text[]), ''),
    nullif(unnest(@target_ids::uuid[]), '00000000-0000-0000-0000-000000000000'),
    nullif(unnest(@user_ids::uuid[]), '00000000-0000-0000-0000-000000000000'),
    unnest(@sizes::integer[]), @changed_at
ON CONFLICT (tenant_id, record_type, record_id) DO UPDATE
SET audience = excluded.audience, target_id = excluded.target_id, user_id = excluded.user_id,
    size_bytes = excluded.size_bytes, is_deleted = false, changed_at = excluded.changed_at,
    has_moved = sync_entries.has_moved OR sync_entries.target_id IS DISTINCT FROM excluded.target_id;

-- name: MarkSyncEntriesDeleted :exec
UPDATE sync_entries SET is_deleted = true, changed_at = @changed_at
WHERE tenant_id = @tenant_id AND record_type = @record_type AND record_id = ANY (@record_ids::uuid[]);

-- name: MarkTargetSyncEntriesDeleted :exec
UPDATE sync_entries SET is_deleted = true, changed_at = @changed_at
WHERE tenant_id = @tenant_id AND target_type = @target_type::text AND target_id = ANY (@target_ids::uuid[])
    AND NOT is_deleted;

-- ListSyncEntries returns the entries after a position. For one user, the timestamp of an entry is
-- the later of its own change and the change of the user's access to its target.
-- name: ListSyncEntries :many
WITH record_changes AS (
    SELECT e.changed_at, e.record_id, e.record_type, e.audience, e.user_id, e.is_deleted, e.size_bytes,
        a.level, a.submissions_level
    FROM sync_entries e
    LEFT JOIN user_access a ON a.tenant_id = e.tenant_id AND a.user_id = @user_id::uuid
        AND a.target_type = e.target_type AND a.target_id = e.target_id
    WHERE e.tenant_id = @tenant_id::uuid AND e.audience <> 'submitter'
        AND (e.changed_at, e.record_id) > (@since::timestamptz, @after_id::uuid)
        -- A user who never had access to the only target of a record cannot hold that record.
        AND coalesce(a.changed_at < e.changed_at, e.has_moved OR e.audience = 'tenant')
    ORDER BY e.changed_at, e.record_id
    LIMIT @row_limit::integer
), access_changes AS (
    SELECT a.changed_at, e.record_id, e.record_type, e.audience, e.user_id, e.is_deleted, e.size_bytes,
        a.level, a.submissions_level
    FROM user_access a
    CROSS JOIN LATERAL (
        SELECT t.record_id, t.record_type, t.audience, t.user_id, t.is_deleted, t.size_bytes
        FROM sync_entries t
        WHERE t.tenant_id = a.tenant_id AND t.target_type = a.target_type AND t.target_id = a.target_id
            AND t.changed_at <= a.changed_at AND (a.changed_at, t.record_id) > (@since::timestamptz, @after_id::uuid)
            -- Implied by the line above; it lets the index scan start where the previous page ended.
            AND t.record_id >= CASE WHEN a.changed_at = @since::timestamptz
                THEN @after_id::uuid ELSE '00000000-0000-0000-0000-000000000000' END
        ORDER BY t.record_id
        LIMIT @row_limit::integer
    ) e
    WHERE a.tenant_id = @tenant_id::uuid AND a.user_id = @user_id::uuid AND a.changed_at >= @since::timestamptz
    ORDER BY a.changed_at, e.record_id
    LIMIT @row_limit::integer
), review_changes AS (
    SELECT e.changed_at, e.record_id, e.record_type, e.audience, e.user_id, e.is_deleted, e.size_bytes,
        NULL::text AS level, NULL::text AS submissions_level
    FROM sync_entries e
    WHERE e.tenant_id = @tenant_id::uuid AND e.audience = 'submitter' AND e.user_id = @user_id::uuid
        AND (e.changed_at, e.record_id) > (@since::timestamptz, @after_id::uuid)
    ORDER BY e.changed_at, e.record_id
    LIMIT @row_limit::integer
)
SELECT * FROM record_changes
UNION ALL SELECT * FROM access_changes
UNION ALL SELECT * FROM review_changes
ORDER BY changed_at, record_id
LIMIT @row_limit::integer;
