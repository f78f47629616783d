import { getEnvelopeNonce } from '../Core/crypto';

/**
 * @typedef {object} OutboxRow
 * @property {string} id The submission id.
 * @property {'draft'|'queued'|'failed'|'sent'} state
 * @property {string} formId
 * @property {number} formVersion
 * @property {string} schemaNonce Identifies the retained schema envelope.
 * @property {?string} taskId
 * @property {?string} revisesId The submission that this one corrects.
 * @property {number} attemptCount
 * @property {?number} nextRetryAt
 * @property {?string} errorCode
 * @property {number} createdAt
 * @property {number} updatedAt
 * @property {?number} sentAt
 * @property {?string} sentEpoch The server's epoch when the item was sent.
 * @property {string} summary Envelope of the form name and the title.
 * @property {string} [draft] Envelope of the editable content.
 * @property {?string} [payload] Envelope that is sent to the server.
 */

const LIST_COLUMNS = {
  id: 'id',
  state: 'state',
  formId: 'form_id',
  formVersion: 'form_version',
  schemaNonce: 'schema_nonce',
  taskId: 'task_id',
  revisesId: 'revises_id',
  attemptCount: 'attempt_count',
  nextRetryAt: 'next_retry_at',
  errorCode: 'error_code',
  createdAt: 'created_at',
  updatedAt: 'updated_at',
  sentAt: 'sent_at',
  sentEpoch: 'sent_epoch',
  summary: 'summary',
};
const COLUMNS = { ...LIST_COLUMNS, draft: 'draft', payload: 'payload' };

const buildSelect = columns =>
  `SELECT ${Object.entries(columns)
    .map(([property, column]) => `${column} AS ${property}`)
    .join(', ')} FROM outbox_items`;

const getColumnNames = row => Object.keys(row).map(key => COLUMNS[key]);

const buildUpdateStatement = (ids, changes) => [
  `UPDATE outbox_items
   SET ${getColumnNames(changes)
     .map(column => `${column} = ?`)
     .join(', ')}
   WHERE id IN (SELECT value FROM json_each(?))`,
  [...Object.values(changes), JSON.stringify(ids)],
];

const buildRetainStatement = schemaEnvelope => [
  'INSERT OR IGNORE INTO retained_schemas (nonce, envelope) VALUES (?, ?)',
  [getEnvelopeNonce(schemaEnvelope), schemaEnvelope],
];

const buildKeepAttachmentsStatement = (id, blobIds) => [
  `DELETE FROM outbox_attachments
   WHERE item_id = ? AND blob_id NOT IN (SELECT value FROM json_each(?))`,
  [id, JSON.stringify(blobIds)],
];

const buildAddAttachmentsStatement = (id, blobIds) => [
  `INSERT OR IGNORE INTO outbox_attachments (blob_id, item_id)
   SELECT value, ? FROM json_each(?)`,
  [id, JSON.stringify(blobIds)],
];

const DELETE_UNUSED_SCHEMAS = [
  `DELETE FROM retained_schemas
   WHERE nonce NOT IN (SELECT schema_nonce FROM outbox_items)`,
  [],
];

/**
 * Resolves to every item, without its draft and payload.
 *
 * @returns {Promise<OutboxRow[]>}
 */
export const listOutboxRows = async database =>
  (await database.execute(buildSelect(LIST_COLUMNS))).rows;

/**
 * Resolves to one whole item, or null.
 *
 * @returns {Promise<?OutboxRow>}
 */
export const readOutboxRow = async (database, id) => {
  const { rows } = await database.execute(
    `${buildSelect(COLUMNS)} WHERE id = ?`,
    [id],
  );
  return rows[0] ?? null;
};

/** Inserts an item with its form version and attachments in one transaction. */
export const insertOutboxRow = (database, row, { schemaEnvelope, blobIds }) =>
  database.executeBatch([
    buildRetainStatement(schemaEnvelope),
    [
      `INSERT INTO outbox_items (${getColumnNames(row).join(', ')})
       VALUES (${Object.keys(row)
         .map(() => '?')
         .join(', ')})`,
      Object.values(row),
    ],
    buildAddAttachmentsStatement(row.id, blobIds),
  ]);

/**
 * Changes columns of one item in one transaction.
 *
 * @param {object} database
 * @param {string} id
 * @param {Partial<OutboxRow>} changes
 * @param {object} [options]
 * @param {string[]} [options.blobIds] Becomes the item's list of attachments.
 * @param {string} [options.schemaEnvelope] A schema to retain for the item.
 */
export const updateOutboxRow = (
  database,
  id,
  changes,
  { blobIds, schemaEnvelope } = {},
) =>
  database.executeBatch([
    buildUpdateStatement([id], changes),
    ...(schemaEnvelope ? [buildRetainStatement(schemaEnvelope)] : []),
    ...(blobIds
      ? [
          buildKeepAttachmentsStatement(id, blobIds),
          buildAddAttachmentsStatement(id, blobIds),
        ]
      : []),
  ]);

/** Applies the same `changes` to several items. */
export const updateOutboxRows = (database, ids, changes) =>
  database.execute(...buildUpdateStatement(ids, changes));

/** Deletes items, their attachment rows and the form versions that only they use. */
export const deleteOutboxRows = (database, ids) =>
  database.executeBatch([
    [
      'DELETE FROM outbox_items WHERE id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(ids)],
    ],
    [
      'DELETE FROM outbox_attachments WHERE item_id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(ids)],
    ],
    DELETE_UNUSED_SCHEMAS,
  ]);

/** Resolves to the schema envelope that an item's `schemaNonce` names. */
export const readRetainedSchema = async (database, schemaNonce) => {
  const { rows } = await database.execute(
    'SELECT envelope FROM retained_schemas WHERE nonce = ?',
    [schemaNonce],
  );
  return rows[0].envelope;
};
