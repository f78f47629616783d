export default [
  `CREATE TABLE sync_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    json TEXT NOT NULL
  )`,

  // A record as the API returned it, with its envelopes still encrypted.
  `CREATE TABLE records (
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (type, id)
  )`,

  // The schema envelopes that outbox items use. They outlive a revocation. The
  // key is the nonce, because a version number can recur after a server restore.
  `CREATE TABLE retained_schemas (
    nonce TEXT PRIMARY KEY,
    envelope TEXT NOT NULL
  )`,

  // summary and draft are envelopes of the local store key, and payload is an
  // envelope of the tenant key. Times are milliseconds since 1970.
  `CREATE TABLE outbox_items (
    id TEXT PRIMARY KEY,
    state TEXT NOT NULL CHECK (state IN ('draft', 'queued', 'failed', 'sent')),
    form_id TEXT NOT NULL,
    form_version INTEGER NOT NULL,
    schema_nonce TEXT NOT NULL,
    task_id TEXT,
    revises_id TEXT,
    attempt_count INTEGER NOT NULL DEFAULT 0,
    next_retry_at INTEGER,
    error_code TEXT,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    sent_at INTEGER,
    sent_epoch TEXT,
    summary TEXT NOT NULL,
    draft TEXT NOT NULL,
    payload TEXT
  )`,

  `CREATE TABLE outbox_attachments (
    blob_id TEXT PRIMARY KEY,
    item_id TEXT NOT NULL,
    is_uploaded INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX outbox_attachments_item_id ON outbox_attachments (item_id)',
];
