-- One row. A new epoch makes every client sync from the start.
CREATE TABLE server_state (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    epoch uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO server_state DEFAULT VALUES;

CREATE TABLE tenants (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    key_check text NOT NULL,
    key_salt text NOT NULL,
    -- Requests compute expiry from trial_ends_at; 'expired' is only a record of it.
    status text NOT NULL DEFAULT 'trial' CHECK (status IN ('trial', 'active', 'expired')),
    trial_ends_at timestamptz NOT NULL,
    trial_reminder_sent_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE FUNCTION compute_tenant_status(stored_status text, trial_ends_at timestamptz) RETURNS text
LANGUAGE sql STABLE AS $$
    SELECT CASE WHEN stored_status = 'active' THEN 'active' WHEN trial_ends_at <= now() THEN 'expired' ELSE 'trial' END
$$;

-- The logical clock of sync. No foreign key may reference this table: its row lock would then
-- block inserts.
CREATE TABLE tenant_clocks (
    tenant_id uuid PRIMARY KEY REFERENCES tenants ON DELETE CASCADE,
    last_change_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sign_up_codes (
    code_hash bytea PRIMARY KEY,
    expires_at timestamptz NOT NULL
);

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    tenant_id uuid NOT NULL REFERENCES tenants ON DELETE CASCADE,
    -- Stored in lower case.
    email text NOT NULL UNIQUE,
    display_name text NOT NULL,
    password_hash text NOT NULL,
    role text NOT NULL CHECK (role IN ('admin', 'member')),
    active boolean NOT NULL DEFAULT true,
    locale text NOT NULL CHECK (locale IN ('en', 'de')),
    revision integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (tenant_id, id)
);

-- A row outlives its token, so that a device with an expired token still learns of a revocation.
CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    tenant_id uuid NOT NULL,
    user_id uuid NOT NULL,
    device_name text NOT NULL,
    platform text NOT NULL CHECK (platform IN ('android', 'ios', 'web')),
    is_password_changed boolean NOT NULL DEFAULT false,
    expires_at timestamptz NOT NULL,
    revoked_at timestamptz,
    last_seen_at timestamptz NOT NULL DEFAULT now(),
    created_at timestamptz NOT NULL DEFAULT now(),
    FOREIGN KEY (tenant_id, user_id) REFERENCES users (tenant_id, id) ON DELETE CASCADE
);
CREATE INDEX sessions_user_index ON sessions (tenant_id, user_id);

-- The sessions that can be revoked. A phone keeps its key and data after its token expires.
CREATE VIEW devices AS
SELECT id, tenant_id, user_id, device_name, platform, last_seen_at, created_at
FROM sessions
WHERE revoked_at IS NULL AND (platform <> 'web' OR expires_at > now());

CREATE TABLE password_reset_codes (
    code_hash bytea PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX password_reset_codes_user_index ON password_reset_codes (user_id);

CREATE TABLE groups (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    tenant_id uuid NOT NULL REFERENCES tenants ON DELETE CASCADE,
    name text NOT NULL,
    revision integer NOT NULL DEFAULT 1,
    UNIQUE (tenant_id, id)
);
CREATE UNIQUE INDEX groups_name_index ON groups (tenant_id, lower(name));

CREATE TABLE group_members (
    tenant_id uuid NOT NULL,
    group_id uuid NOT NULL,
    user_id uuid NOT NULL,
    PRIMARY KEY (tenant_id, group_id, user_id),
    FOREIGN KEY (tenant_id, group_id) REFERENCES groups (tenant_id, id) ON DELETE CASCADE,
    FOREIGN KEY (tenant_id, user_id) REFERENCES users (tenant_id, id) ON DELETE CASCADE
);
CREATE INDEX group_members_user_index ON group_members (tenant_id, user_id);

CREATE TABLE permissions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    tenant_id uuid NOT NULL,
    group_id uuid NOT NULL,
    target_type text NOT NULL CHECK (target_type IN ('form', 'submissions', 'folder', 'contactGroup')),
    target_id uuid NOT NULL,
    level text NOT NULL CHECK (level IN ('use', 'read', 'manage')),
    UNIQUE (tenant_id, group_id, target_type, target_id),
    FOREIGN KEY (tenant_id, group_id) REFERENCES groups (tenant_id, id) ON DELETE CASCADE
);
CREATE INDEX permissions_target_index ON permissions (tenant_id, target_id);

-- Accepting or cancelling an invitation deletes its row.
CREATE TABLE invitations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    tenant_id uuid NOT NULL REFERENCES tenants ON DELETE CASCADE,
    email text NOT NULL,
    role text NOT NULL CHECK (role IN ('admin', 'member')),
    group_ids uuid[] NOT NULL,
    locale text NOT NULL CHECK (locale IN ('en', 'de')),
    delivery_state text NOT NULL DEFAULT 'pending' CHECK (delivery_state IN ('pending', 'sent', 'failed')),
    -- Incremented by a resend, which supersedes the earlier mail job and all earlier codes.
    delivery_number integer NOT NULL DEFAULT 1,
    expires_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (tenant_id, email)
);

-- A mailed code and a copied link are separate rows, so a retried mail does not invalidate a link.
CREATE TABLE invitation_codes (
    code_hash bytea PRIMARY KEY,
    invitation_id uuid NOT NULL REFERENCES invitations ON DELETE CASCADE,
    delivery_number integer NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX invitation_codes_invitation_index ON invitation_codes (invitation_id);

CREATE TABLE audit_events (
    id bigint GENERATED ALWAYS AS IDENTITY,
    tenant_id uuid NOT NULL REFERENCES tenants ON DELETE CASCADE,
    actor_id uuid NOT NULL,
    action text NOT NULL,
    target_type text NOT NULL,
    target_id uuid NOT NULL,
    details jsonb NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (tenant_id, id)
);

-- Unlogged, because a crash may reset the counters without harm.
CREATE UNLOGGED TABLE rate_limit_counters (
    key_hash bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE storage_quotas (
    tenant_id uuid PRIMARY KEY REFERENCES tenants ON DELETE CASCADE,
    limit_bytes bigint NOT NULL,
    -- The sum of size_bytes over the tenant's blobs, complete or not.
    used_bytes bigint NOT NULL DEFAULT 0
);

CREATE TABLE blobs (
    tenant_id uuid NOT NULL REFERENCES tenants ON DELETE CASCADE,
    id uuid NOT NULL,
    -- Names the file. An id that is uploaded again after cleanup never shares a file with its predecessor.
    file_id uuid NOT NULL DEFAULT gen_random_uuid(),
    uploader_id uuid NOT NULL,
    size_bytes bigint NOT NULL,
    -- The blob is complete when this equals size_bytes.
    received_bytes bigint NOT NULL DEFAULT 0,
    owner_type text CHECK (owner_type IN ('submission', 'file')),
    owner_id uuid,
    -- '-infinity' once the owner has been deleted, so that the next cleanup removes the blob.
    unowned_since timestamptz DEFAULT now(),
    PRIMARY KEY (tenant_id, id),
    CHECK (received_bytes BETWEEN 0 AND size_bytes)
);
CREATE INDEX blobs_owner_index ON blobs (tenant_id, owner_id) WHERE owner_id IS NOT NULL;
CREATE INDEX blobs_unowned_index ON blobs (unowned_since) WHERE owner_id IS NULL;
