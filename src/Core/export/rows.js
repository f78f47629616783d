import { FIELD_TYPES, getContactName, isValueEmpty } from '../form';
import { getReportNumber } from './reportNumber';

const ATTACHMENT_DIRECTORY = 'attachments';
const LIST_SEPARATOR = '; ';

/** Returns the non-empty parts of a contact answer, the name first. */
export const listContactParts = contact =>
  [
    getContactName(contact),
    contact.company,
    contact.address,
    contact.phone,
    contact.mobile,
    contact.email,
  ].filter(Boolean);

const padNumber = number => String(number).padStart(2, '0');

// A spreadsheet has no time zones, so a timestamp is written in local time.
const createDateTimeCell = timestamp => {
  const date = new Date(timestamp);
  if (Number.isNaN(date.getTime())) {
    return null;
  }
  const day = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  const time = [date.getHours(), date.getMinutes(), date.getSeconds()];
  return {
    type: 'dateTime',
    text: `${day.map(padNumber).join('-')} ${time.map(padNumber).join(':')}`,
  };
};

const createAttachmentCell = (value, pathPrefix, files) =>
  [value]
    .flat()
    .map((attachment, index) => {
      const extension = attachment.mime === 'image/png' ? 'png' : 'jpg';
      const path = `${pathPrefix}-${index + 1}.${extension}`;
      files.push({ path, attachment });
      return path;
    })
    .join(LIST_SEPARATOR);

const createCell = (column, values, { version, pathPrefix, files }) => {
  const field = column.fieldsByVersion[version];
  const value = values[column.id];
  if (!field || isValueEmpty(field, value)) {
    return null;
  }
  const { valueKind, parse } = FIELD_TYPES[field.type];
  // A value that does not fit its field is kept, but only as inert text.
  if (parse(value) === undefined) {
    return JSON.stringify(value);
  }
  switch (valueKind) {
    case 'date':
    case 'time':
      return { type: valueKind, text: value };
    case 'list':
      return value.join(LIST_SEPARATOR);
    case 'contact':
      return listContactParts(value).join(LIST_SEPARATOR);
    case 'location':
      return `${value.latitude}, ${value.longitude}`;
    case 'attachment':
      return createAttachmentCell(value, pathPrefix + column.header, files);
    case 'table':
      return value.length;
    default:
      return value;
  }
};

const createFormRow = (sheet, submission, context) => [
  submission.id,
  context.reportNumber,
  submission.formVersion,
  submission.userName,
  createDateTimeCell(submission.payload.submittedAt),
  createDateTimeCell(submission.receivedAt),
  context.reviewStateLabels[submission.reviewState],
  submission.isCurrent,
  submission.rootId,
  ...sheet.columns.map(column =>
    createCell(column, submission.payload.values, context),
  ),
];

const createTableRows = ({ table, columns }, submission, context) => {
  if (table.fieldsByVersion[context.version]?.type !== 'table') {
    return [];
  }
  return (submission.payload.values[table.id] ?? []).map((row, index) => {
    const rowContext = {
      version: context.version,
      files: context.files,
      pathPrefix: `${context.pathPrefix}${table.header}/${index + 1}-`,
    };
    return [
      submission.id,
      context.reportNumber,
      index + 1,
      ...columns.map(column => createCell(column, row.values, rowContext)),
    ];
  });
};

/**
 * Converts one decrypted submission to the rows of its form's sheets.
 *
 * @param {import('./sheets').Sheet[]} sheets
 * @param {object} submission
 * @param {Object<string, string>} reviewStateLabels
 * @returns {{
 *   rowsBySheetIndex: import('./csv').Cell[][][],
 *   files: { path: string, attachment: object }[],
 * }} `files` lists each attachment under the path that its cell names.
 */
export const createRows = (sheets, submission, reviewStateLabels) => {
  const reportNumber = getReportNumber(submission.id);
  const context = {
    reportNumber,
    reviewStateLabels,
    version: submission.formVersion,
    pathPrefix: `${ATTACHMENT_DIRECTORY}/${reportNumber}/`,
    files: [],
  };
  const rowsBySheetIndex = sheets.map(sheet =>
    sheet.table
      ? createTableRows(sheet, submission, context)
      : [createFormRow(sheet, submission, context)],
  );
  return { rowsBySheetIndex, files: context.files };
};
