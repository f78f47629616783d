import { createCipher } from '../../Core/crypto';
import { encodeCsvRows } from '../../Core/export/csv';
import { createRows } from '../../Core/export/rows';
import { getSearchText } from '../../Core/export/searchText';
import { createSearchMatcher } from '../../Core/format';
import { decryptSubmission } from '../submissions/decryptSubmission';

/**
 * @typedef {object} Page One page of a scan, with all that is needed to read it.
 * @property {CryptoKey} cryptoKey
 * @property {object[]} records API submissions.
 * @property {Object<string, object>} forms Results of loadExportForm, by id.
 * @property {string} searchText
 * @property {boolean} isFinalOnly Leaves out returned and replaced submissions.
 */

const isFinal = submission =>
  submission.isCurrent && submission.reviewState !== 'returned';

/**
 * Decrypts a page and calls `convert` for each submission that it selects. A
 * record that cannot be decrypted or converted is named and skipped.
 */
const convertPage = async (crypto, page, convert) => {
  const cipher = createCipher(crypto, page.cryptoKey);
  const submissions = await Promise.all(
    page.records.map(record => decryptSubmission(cipher, record)),
  );
  const isMatch = createSearchMatcher(page.searchText);
  const outputs = [];
  const unreadableIds = [];
  let leftOutCount = 0;

  for (const submission of submissions) {
    const form = page.forms[submission.formId];
    const schema = form.schemasByVersion[submission.formVersion];
    if (submission.errorCode || !schema) {
      unreadableIds.push(submission.id);
      continue;
    }
    try {
      if (page.searchText && !isMatch(getSearchText(schema, submission))) {
        continue;
      }
      if (page.isFinalOnly && !isFinal(submission)) {
        leftOutCount += 1;
      } else {
        outputs.push(convert(submission, form, schema));
      }
    } catch {
      unreadableIds.push(submission.id);
    }
  }
  const tally = { selectedCount: outputs.length, leftOutCount, unreadableIds };
  return { outputs, tally };
};

const convertPageToRows = async (crypto, page, rowsBySheetId) => {
  const { outputs, tally } = await convertPage(
    crypto,
    page,
    (submission, { sheets }) => ({
      sheets,
      ...createRows(sheets, submission, page.reviewStateLabels),
    }),
  );
  for (const { sheets, rowsBySheetIndex } of outputs) {
    sheets.forEach(({ id }, index) => {
      const sheetRows = rowsBySheetId.get(id) ?? [];
      rowsBySheetIndex[index].forEach(row => sheetRows.push(row));
      rowsBySheetId.set(id, sheetRows);
    });
  }
  return { outputs, tally };
};

/**
 * Creates the tasks of one worker. Parameters and results are cloneable.
 *
 * @param {Crypto} crypto
 */
export const createExportTasks = crypto => {
  const workbookRowsBySheetId = new Map();

  return {
    findIds: page => convertPage(crypto, page, submission => submission.id),

    decryptPage: page =>
      convertPage(crypto, page, (submission, form, schema) => ({
        ...submission,
        schema,
        formName: form.name,
      })),

    encodeCsv: async page => {
      const rowsBySheetId = new Map();
      const { tally } = await convertPageToRows(crypto, page, rowsBySheetId);
      const chunks = [...rowsBySheetId].map(([sheetId, rows]) => ({
        sheetId,
        bytes: encodeCsvRows(rows, page.locale),
      }));
      return { chunks, tally };
    },

    // The rows stay in the worker until finishWorkbook, which spares the main
    // thread from cloning them twice.
    appendToWorkbook: async page => {
      const { outputs, tally } = await convertPageToRows(
        crypto,
        page,
        workbookRowsBySheetId,
      );
      return { files: outputs.flatMap(output => output.files), tally };
    },

    finishWorkbook: async ({ sheets, locale }) => {
      const { createXlsxFile } = await import('../../Core/export/xlsx');
      const filledSheets = sheets.map(sheet => ({
        ...sheet,
        rows: workbookRowsBySheetId.get(sheet.id) ?? [],
      }));
      return createXlsxFile(filledSheets, locale);
    },

    renderPdf: async report => {
      const { renderPdf } = await import('../../Core/export/pdf/renderPdf');
      return renderPdf(report);
    },
  };
};
