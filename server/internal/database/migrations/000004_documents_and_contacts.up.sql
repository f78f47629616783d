CREATE TABLE folders (
    tenant_id  uuid NOT NULL REFERENCES tenants (id) ON DELETE CASCADE,
    id         uuid NOT NULL,
    parent_id  uuid,
    -- The ids from the top-level folder down to this one, inclusive.
    path       uuid[] NOT NULL,
    name       text NOT NULL,
    revision   integer NOT NULL DEFAULT 1,
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (tenant_id, id),
    FOREIGN KEY (tenant_id, parent_id) REFERENCES folders (tenant_id, id) ON DELETE CASCADE
);
CREATE INDEX folders_parent ON folders (tenant_id, parent_id);

CREATE TABLE files (
    tenant_id  uuid NOT NULL,
    id         uuid NOT NULL,
    folder_id  uuid NOT NULL,
    name       text NOT NULL,
    mime       text NOT NULL,
    size_bytes bigint NOT NULL,
    blob_id    uuid NOT NULL,
    version    integer NOT NULL DEFAULT 1,
    revision   integer NOT NULL DEFAULT 1,
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (tenant_id, id),
    FOREIGN KEY (tenant_id, folder_id) REFERENCES folders (tenant_id, id) ON DELETE CASCADE
);
CREATE INDEX files_folder ON files (tenant_id, folder_id);

CREATE TABLE contact_groups (
    tenant_id  uuid NOT NULL REFERENCES tenants (id) ON DELETE CASCADE,
    id         uuid NOT NULL,
    name       text NOT NULL,
    revision   integer NOT NULL DEFAULT 1,
    updated_at timestamptz NOT NULL,
    PRIMARY KEY (tenant_id, id)
);

CREATE TABLE contacts (
    tenant_id        uuid NOT NULL,
    id               uuid NOT NULL,
    contact_group_id uuid NOT NULL,
    payload          text NOT NULL,
    revision         integer NOT NULL DEFAULT 1,
    updated_at       timestamptz NOT NULL,
    PRIMARY KEY (tenant_id, id),
    FOREIGN KEY (tenant_id, contact_group_id) REFERENCES contact_groups (tenant_id, id) ON DELETE CASCADE
);
CREATE INDEX contacts_group ON contacts (tenant_id, contact_group_id);
