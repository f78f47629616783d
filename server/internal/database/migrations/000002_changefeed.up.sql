-- The effective levels of each user, derived from roles, groups and permissions. A revoked row
-- stays, with null levels, so that sync can report the revocation.
CREATE TABLE user_access (
    tenant_id         uuid NOT NULL REFERENCES tenants (id) ON DELETE CASCADE,
    user_id           uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    target_type       text NOT NULL CHECK (target_type IN ('form', 'folder', 'contactGroup')),
    target_id         uuid NOT NULL,
    level             text CHECK (level IN ('use', 'read', 'manage')),
    -- The level on the submissions of a form.
    submissions_level text CHECK (submissions_level IN ('read', 'manage')),
    changed_at        timestamptz NOT NULL,
    PRIMARY KEY (tenant_id, user_id, target_type, target_id)
);
CREATE INDEX user_access_changes ON user_access (user_id, changed_at);
CREATE INDEX user_access_target ON user_access (tenant_id, target_id);

-- One row for each synced record, with its last change. The row of a deleted record is its
-- tombstone and is never purged.
CREATE TABLE sync_entries (
    tenant_id   uuid NOT NULL REFERENCES tenants (id) ON DELETE CASCADE,
    record_type text NOT NULL,
    record_id   uuid NOT NULL,
    audience    text NOT NULL CHECK (audience IN ('tenant', 'target', 'managers', 'assignee', 'submitter')),
    target_type text,
    target_id   uuid,
    -- The assignee or the submitter.
    user_id     uuid,
    size_bytes  integer NOT NULL,
    is_deleted  boolean NOT NULL DEFAULT false,
    -- True once target_id has changed: users without access to the new target may hold the record.
    has_moved   boolean NOT NULL DEFAULT false,
    changed_at  timestamptz NOT NULL,
    PRIMARY KEY (tenant_id, record_type, record_id)
);
CREATE INDEX sync_entries_changes ON sync_entries (tenant_id, changed_at, record_id)
    WHERE audience <> 'submitter';
CREATE INDEX sync_entries_submitter_changes ON sync_entries (tenant_id, user_id, changed_at, record_id)
    WHERE audience = 'submitter';
CREATE INDEX sync_entries_target ON sync_entries (tenant_id, target_id, record_id)
    WHERE target_id IS NOT NULL;

CREATE TABLE tenant_profiles (
    tenant_id  uuid PRIMARY KEY REFERENCES tenants (id) ON DELETE CASCADE,
    payload    text NOT NULL,
    revision   integer NOT NULL DEFAULT 1,
    updated_at timestamptz NOT NULL
);
