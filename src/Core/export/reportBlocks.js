import {
  describeChanges,
  FIELD_TYPES,
  formatValue,
  getColumnTotals,
  getReportFields,
  isValueEmpty,
} from '../form';
import { createFormatters } from '../format';
import { getReportNumber } from './reportNumber';
import { listContactParts } from './rows';

const EMPTY_TEXT = '–';
const MAX_NARROW_TEXT_LENGTH = 60;

const getValueKind = field => FIELD_TYPES[field.type].valueKind;

// An empty or malformed value gets no block of its own, only a line of text.
const hasAnswer = (field, values) =>
  !isValueEmpty(field, values[field.id]) &&
  FIELD_TYPES[field.type].parse(values[field.id]) !== undefined;

const createAnswer = (field, values, context) => {
  const value = values[field.id];

  let text = formatValue(field, value, context) || EMPTY_TEXT;
  if (field.type === 'contact' && hasAnswer(field, values)) {
    text = listContactParts(value).join('\n');
  }
  if (field.type === 'signature' && context.correction?.isOriginalSigned) {
    text = context.t('report:correction.seeOriginal', {
      reportNumber: getReportNumber(context.correction.originalSubmissionId),
    });
  }
  const isWide =
    field.type === 'multilineText' ||
    (field.type !== 'contact' && text.length > MAX_NARROW_TEXT_LENGTH);
  return { id: field.id, label: field.label, text, isWide };
};

const createAttachmentBlock = (
  field,
  value,
  { id, label },
  { t, formatters },
) =>
  field.type === 'photo'
    ? { type: 'photos', id, label, attachments: value }
    : {
        type: 'signature',
        id,
        label,
        attachment: value,
        agreementText: field.agreementText ?? '',
        signerName: value.signerName ?? '',
        signedAtText: t('report:signedAt', {
          time: formatters.formatDateTime(value.signedAt),
        }),
      };

const createRowAttachmentBlocks = (table, row, rowIndex, context) =>
  table.columns
    .filter(column => getValueKind(column) === 'attachment')
    .filter(column => hasAnswer(column, row.values))
    .map(column => {
      const label = context.t('report:rowAttachment', {
        column: column.label,
        rowNumber: rowIndex + 1,
      });
      const id = `${row.id}/${column.id}`;
      const value = row.values[column.id];
      return createAttachmentBlock(column, value, { id, label }, context);
    });

// A total is shown only if its own field is on the report.
const listTotals = (schema, table, fields) =>
  Object.entries(getColumnTotals(schema, table))
    .filter(([columnId]) => table.columns.some(({ id }) => id === columnId))
    .filter(([, total]) => fields.some(({ id }) => id === total.id))
    .map(([columnId, field]) => ({ columnId, field }));

const createFooter = (table, totals, values, context) => ({
  label:
    totals.length === 1 ? totals[0].field.label : context.t('report:total'),
  cells: table.columns.map(column => {
    const total = totals.find(({ columnId }) => columnId === column.id);
    return total
      ? formatValue(total.field, values[total.field.id], context)
      : '';
  }),
});

const createTableBlock = (table, totals, values, context) => {
  const columns = table.columns.filter(
    column => FIELD_TYPES[column.type].hasValue,
  );
  return {
    type: 'table',
    id: table.id,
    label: table.label,
    columns: columns.map(column => ({
      id: column.id,
      label: column.label,
      isNumeric: getValueKind(column) === 'number',
    })),
    rows: values[table.id].map((row, rowIndex) => ({
      id: row.id,
      cells: columns.map(column =>
        formatValue(column, row.values[column.id], context),
      ),
      attachmentBlocks: createRowAttachmentBlocks(
        table,
        row,
        rowIndex,
        context,
      ),
    })),
    footer:
      totals.length > 0
        ? createFooter({ columns }, totals, values, context)
        : null,
  };
};

const createCorrectionBlock = (schema, context) => {
  const { correction, t } = context;
  const reportNumber = getReportNumber(correction.originalSubmissionId);
  const changes = describeChanges(schema, correction.changes, context);
  return {
    type: 'correction',
    id: 'correction',
    label: t('report:correction.title', { reportNumber }),
    text: t(
      correction.isOriginalSigned
        ? 'report:correction.signedOriginal'
        : 'report:correction.unsignedOriginal',
    ),
    emptyText: t('report:correction.noChanges'),
    headers: ['answer', 'before', 'after'].map(key =>
      t(`report:correction.${key}`),
    ),
    changes: changes.map(({ label, before, after }) => ({
      label,
      before: before || EMPTY_TEXT,
      after: after || EMPTY_TEXT,
    })),
  };
};

const appendAnswer = (blocks, answer) => {
  const lastBlock = blocks[blocks.length - 1];
  if (lastBlock?.type === 'answers') {
    lastBlock.answers.push(answer);
  } else {
    blocks.push({ type: 'answers', id: answer.id, answers: [answer] });
  }
};

/**
 * Lays out a submission as translated, serialisable blocks, which both the
 * report view and the PDF draw. Block types: `correction`, `section`, `note`,
 * `answers`, `table`, `photos` and `signature`.
 *
 * @param {object} schema The submission's own form version.
 * @param {{ values: object, correction?: object }} payload
 * @param {{ t: Function, locale: string, includeInternal: boolean }} options
 * @returns {object[]}
 */
export const createReportBlocks = (schema, { values, correction }, options) => {
  const formatters = createFormatters(options.locale);
  const context = { ...options, formatters, correction };
  const fields = getReportFields(schema, values, options);
  const blocks = correction ? [createCorrectionBlock(schema, context)] : [];

  const totalsByTableId = new Map(
    fields
      .filter(({ type }) => type === 'table')
      .filter(table => hasAnswer(table, values))
      .map(table => [table.id, listTotals(schema, table, fields)]),
  );
  // A table's only total lends its label to the footer and is not repeated.
  const footerFieldIds = [...totalsByTableId.values()]
    .filter(totals => totals.length === 1)
    .map(([total]) => total.field.id);

  fields.forEach(field => {
    const { id, label, type } = field;
    if (type === 'section' || type === 'note') {
      blocks.push({ type, id, label, text: field.text ?? '' });
    } else if (totalsByTableId.has(id)) {
      const totals = totalsByTableId.get(id);
      blocks.push(createTableBlock(field, totals, values, context));
    } else if (
      getValueKind(field) === 'attachment' &&
      hasAnswer(field, values)
    ) {
      blocks.push(createAttachmentBlock(field, values[id], field, context));
    } else if (!footerFieldIds.includes(id)) {
      appendAnswer(blocks, createAnswer(field, values, context));
    }
  });
  return blocks;
};

/** Lists the photos and signatures that the blocks show. */
export const listBlockAttachments = blocks =>
  blocks.flatMap(block =>
    block.type === 'table'
      ? listBlockAttachments(block.rows.flatMap(row => row.attachmentBlocks))
      : block.attachments ?? block.attachment ?? [],
  );
