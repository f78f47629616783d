CREATE TABLE forms (
    tenant_id   uuid NOT NULL REFERENCES tenants (id) ON DELETE CASCADE,
    id          uuid NOT NULL,
    name        text NOT NULL,
    status      text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'published', 'archived')),
    version     integer NOT NULL DEFAULT 0,
    template_id uuid,
    has_draft   boolean NOT NULL DEFAULT true,
    revision    integer NOT NULL DEFAULT 1,
    created_at  timestamptz NOT NULL,
    updated_at  timestamptz NOT NULL,
    PRIMARY KEY (tenant_id, id)
);

CREATE TABLE form_drafts (
    tenant_id uuid NOT NULL,
    form_id   uuid NOT NULL,
    schema    text NOT NULL,
    PRIMARY KEY (tenant_id, form_id),
    FOREIGN KEY (tenant_id, form_id) REFERENCES forms (tenant_id, id) ON DELETE CASCADE
);

CREATE TABLE form_versions (
    tenant_id    uuid NOT NULL,
    form_id      uuid NOT NULL,
    version      integer NOT NULL,
    id           uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
    schema       text NOT NULL,
    -- Identifies the envelope, so that a submission is checked without reading the schema.
    schema_nonce text NOT NULL GENERATED ALWAYS AS (split_part(schema, ':', 2)) STORED,
    published_at timestamptz NOT NULL,
    PRIMARY KEY (tenant_id, form_id, version),
    FOREIGN KEY (tenant_id, form_id) REFERENCES forms (tenant_id, id) ON DELETE CASCADE
);

-- task_id and revises_id have no foreign key: after a restore, phones resend submissions whose
-- task is lost or whose original arrives later. A deleted submission keeps its row, without
-- content, so that a resend does not revive it.
CREATE TABLE submissions (
    tenant_id      uuid NOT NULL,
    id             uuid NOT NULL,
    form_id        uuid NOT NULL,
    form_version   integer NOT NULL,
    user_id        uuid NOT NULL,
    payload        text NOT NULL,
    attachments    uuid[] NOT NULL,
    content_hash   bytea NOT NULL,
    root_id        uuid NOT NULL,
    revises_id     uuid,
    task_id        uuid,
    is_current     boolean NOT NULL,
    review_state   text NOT NULL DEFAULT 'pending' CHECK (review_state IN ('pending', 'approved', 'returned')),
    review_comment text,
    reviewer_id    uuid,
    reviewed_at    timestamptz,
    revision       integer NOT NULL DEFAULT 1,
    is_deleted     boolean NOT NULL DEFAULT false,
    created_at     timestamptz NOT NULL,
    received_at    timestamptz NOT NULL DEFAULT clock_timestamp(),
    PRIMARY KEY (tenant_id, id),
    FOREIGN KEY (tenant_id, form_id, form_version)
        REFERENCES form_versions (tenant_id, form_id, version) ON DELETE CASCADE
);
-- Ciphertext does not compress, so the attempt is skipped.
ALTER TABLE submissions ALTER COLUMN payload SET STORAGE EXTERNAL;
CREATE INDEX submissions_received ON submissions (tenant_id, received_at, id);
CREATE INDEX submissions_form ON submissions (tenant_id, form_id, received_at, id);
CREATE INDEX submissions_user ON submissions (tenant_id, user_id, form_id);
CREATE INDEX submissions_root ON submissions (tenant_id, root_id) WHERE root_id <> id;
CREATE INDEX submissions_revises ON submissions (tenant_id, revises_id) WHERE revises_id IS NOT NULL;

CREATE TABLE tasks (
    tenant_id           uuid NOT NULL,
    id                  uuid NOT NULL,
    form_id             uuid NOT NULL,
    assignee_id         uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    -- Work that these users captured before a reassignment still belongs to the task.
    former_assignee_ids uuid[] NOT NULL DEFAULT '{}',
    due_date            date NOT NULL,
    due_time            text,
    payload             text NOT NULL,
    status              text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'done', 'cancelled')),
    submission_id       uuid,
    completed_at        timestamptz,
    revision            integer NOT NULL DEFAULT 1,
    created_at          timestamptz NOT NULL,
    updated_at          timestamptz NOT NULL,
    PRIMARY KEY (tenant_id, id),
    FOREIGN KEY (tenant_id, form_id) REFERENCES forms (tenant_id, id) ON DELETE CASCADE
);
CREATE INDEX tasks_assignee ON tasks (assignee_id);
