/** @jest-environment node */
import { readPdfPages } from '../../../../dev/testing/readExports';
import {
  SAMPLE_PHOTO,
  SAMPLE_SIGNATURE,
  SAMPLE_SIGNER,
} from '../../../../dev/testing/sampleImages';
import {
  createField,
  createSampleValues,
  createSchema,
  SAMPLE_SCHEMA,
} from '../../../../dev/testing/sampleReport';
import { createI18n } from '../../../Locales';
import { createCorrection } from '../../form';
import { createReport } from './createReport';
import { markMissingGlyphs } from './markMissingGlyphs';
import { renderPdf } from './renderPdf';

const ORIGINAL_ID = '11111111-1111-4111-8000-000000000021';
const IMAGE_URIS = { photo: SAMPLE_PHOTO.uri, ink: SAMPLE_SIGNATURE.uri };
const SIGNATURE = {
  ...SAMPLE_SIGNATURE.value,
  ...SAMPLE_SIGNER,
  blobId: 'ink',
};

const createPhoto = blobId => ({ ...SAMPLE_PHOTO.value, blobId });

const renderPages = async (payload, options) => {
  const { schema = SAMPLE_SCHEMA, locale = 'en' } = options ?? {};
  const submission = {
    id: '11111111-1111-4111-bfff-ffffffffffff',
    formName: 'Service report',
    formVersion: 2,
    userName: 'Jonas Berg',
    schema,
    payload: { submittedAt: '2027-01-13T10:12:00.000Z', ...payload },
  };
  const report = await createReport(submission, {
    locale,
    t: createI18n(locale).t,
    organisation: { name: 'Nordlicht Service', address: 'Hafenstraße 1\nKiel' },
    loadImageUri: async ({ blobId }) => IMAGE_URIS[blobId] ?? null,
  });
  return readPdfPages(await renderPdf(report));
};

const joinText = pages =>
  pages
    .map(page => page.text)
    .join(' ')
    .replace(/\s+/g, ' ');

const renderText = async (payload, options) =>
  joinText(await renderPages(payload, options));

// Under Node, pdfmake asks for a file access policy that its browser build,
// which has no file system, cannot be given.
beforeAll(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

describe('a Polish report with 60 rows, photos and a signature', () => {
  let pages;
  let text;

  beforeAll(async () => {
    const photos = [createPhoto('photo')];
    pages = await renderPages({
      values: createSampleValues({
        rowCount: 60,
        photos,
        signature: SIGNATURE,
      }),
    });
    text = joinText(pages);
  });

  test('starts with the letterhead', () => {
    expect(text).toMatch(
      /^Nordlicht Service Hafenstraße 1 Kiel Service report/,
    );
  });

  test('keeps every Polish letter', () => {
    expect(text).toContain('Zażółć gęślą jaźń.');
  });

  test('has all rows in order, and their total', () => {
    const expected = Array.from(
      { length: 60 },
      (_, index) => `Śruba ${index + 1} 2 €1.50 €3.00`,
    );
    expect(text.match(/Śruba \d+ 2 €1.50 €3.00/g)).toEqual(expected);
    expect(text).toContain('Parts total €180.00');
  });

  test('repeats the table header on each page with rows', () => {
    const tablePages = pages.filter(page => page.text.includes('Śruba'));
    expect(tablePages.length).toBeGreaterThan(1);
    tablePages.forEach(page =>
      expect(joinText([page])).toContain('Part Qty Unit price Amount'),
    );
  });

  test('has the report number and the page number on each page', () => {
    pages.forEach((page, index) =>
      expect(joinText([page])).toContain(
        `Report ZZZZZ-ZZZZZ Page ${index + 1} of ${pages.length}`,
      ),
    );
  });

  test('shows the photo, the signature and its signer', () => {
    expect(pages.reduce((sum, page) => sum + page.imageCount, 0)).toBe(2);
    expect(text).toContain('Małgorzata Wójcik Signed 13 Jan 2027');
  });

  test('leaves out an internal field', () => {
    expect(text).not.toMatch(/Office note|Pays late/);
  });
});

test('an internal title field stays off the report', async () => {
  const schema = createSchema([
    createField('note', 'text', 'Note', { isInternal: true }),
  ]);
  const text = await renderText({ values: { note: 'Pays late' } }, { schema });
  expect(text).not.toContain('Pays late');
});

test('a German report has German labels, dates and numbers', async () => {
  const text = await renderText(
    { values: createSampleValues() },
    { locale: 'de' },
  );
  expect(text).toMatch(
    /Berichtsnummer.*13\. Jan.*1,8 bar.*9,00 €.*Seite 1 von 1/,
  );
});

test('a character that the font lacks is printed as its code point', async () => {
  const values = createSampleValues({ findings: 'Ελλάδα Київ 中 ✓ 😀' });
  expect(await renderText({ values })).toContain(
    'Ελλάδα Київ [U+4E2D] [U+2713] [U+1F600]',
  );
});

test('every character that is left unmarked has a glyph in both weights', async () => {
  const characters = Array.from({ length: 0x3000 }, (_, codePoint) =>
    String.fromCodePoint(codePoint),
  ).filter(
    character =>
      markMissingGlyphs(character) === character &&
      /[^\s\u00ad\u200b]/.test(character),
  );
  const label = characters.join(' ');
  const schema = createSchema([
    createField('bold', 'section', label),
    createField('regular', 'multilineText'),
  ]);

  const text = await renderText({ values: { regular: label } }, { schema });

  // PDF.js extracts a missing glyph as U+0000.
  expect(characters.length).toBeGreaterThan(800);
  expect(text).not.toContain('\u0000');
  expect(text.match(/ő/g)).toHaveLength(2);
});

test('text taller than a page is complete, as an answer and in a cell', async () => {
  const lines = Array.from({ length: 150 }, (_, index) => `line${index}`);
  const values = createSampleValues({
    findings: lines.join('\n'),
    parts: [{ id: 'row1', values: { part: lines.join('\n') } }],
  });
  const text = await renderText({ values });
  expect(text.match(/line\d+/g)).toEqual([...lines, ...lines]);
});

test('a table that is wider than the page keeps all columns', async () => {
  const keys = Array.from({ length: 20 }, (_, index) => `c${index}`);
  const columns = keys.map(key => createField(key, 'text'));
  const schema = createSchema([
    createField('wide', 'table', 'Wide', { columns }),
  ]);
  const cells = keys.map(key => [key, `v${key}`]);
  const values = { wide: [{ id: 'row1', values: Object.fromEntries(cells) }] };

  const text = await renderText({ values }, { schema });

  expect(text.match(/vc\d+/g)).toEqual(keys.map(key => `v${key}`));
});

test('a lost photo is marked', async () => {
  const values = createSampleValues({ photos: [createPhoto('lost')] });
  expect(await renderText({ values })).toContain(
    'This image is damaged or missing.',
  );
});

test('a correction names its signed original and lists public changes', async () => {
  const original = {
    id: ORIGINAL_ID,
    values: createSampleValues({ signature: SIGNATURE }),
  };
  const values = createSampleValues({ pressure: 2.1, office_note: 'Paid' });
  const correction = createCorrection(SAMPLE_SCHEMA, original, values);

  const text = await renderText({ values, correction });

  expect(text).toContain('Correction of report 00000-00011');
  expect(text).toContain('System pressure 1.8 bar 2.1 bar');
  expect(text).toContain('Customer signature See report 00000-00011');
  expect(text).not.toMatch(/Paid|Pays late/);
});
