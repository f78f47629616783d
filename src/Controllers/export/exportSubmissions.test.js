/** @jest-environment node */
import { createInProcessWorker } from '../../../dev/fakes/createInProcessWorker';
import {
  readCsvRecords,
  readPdfPages,
  readXlsxRecords,
  readZipEntries,
} from '../../../dev/testing/readExports';
import {
  SAMPLE_PHOTO,
  SAMPLE_SIGNATURE,
  SAMPLE_SIGNER,
} from '../../../dev/testing/sampleImages';
import {
  createField,
  createSampleValues,
  createSchema,
  SAMPLE_SCHEMA,
} from '../../../dev/testing/sampleReport';
import { startServer } from '../../../dev/testing/servers';
import { createTestTenant } from '../../../dev/testing/testAccounts';
import {
  sendTestSubmission,
  sendTestSubmissions,
  uploadTestImage,
} from '../../../dev/testing/testSubmissions';
import { getReportNumber } from '../../Core/export/reportNumber';
import { createI18n } from '../../Locales';
import { publishForm } from '../forms';
import { loadSubmissionPage } from '../submissions/load';
import { returnSubmission } from '../submissions/review';
import { exportSubmissions, searchSubmissions } from '.';

const FORM_NAME = 'Visit';
const NAME_FIELD = createField('name', 'text');

let server;
let tenant;

beforeAll(async () => {
  server = await startServer();
  tenant = await createTestTenant({ serverUrl: server.url });
  tenant.app.platform.createExportWorker = createInProcessWorker;
  // Under Node, pdfmake asks for a file access policy that does not apply.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterAll(async () => {
  await tenant.stop();
  await server.stop();
});

const publishFields = fields =>
  tenant.publishForm({ name: FORM_NAME, schema: createSchema(fields) });

const sendValues = (form, values, options) =>
  sendTestSubmission(tenant.app, form, { values, ...options });

const createOptions = (form, { locale = 'en', filter, ...options } = {}) => ({
  filter: { formId: form.id, ...filter },
  isFinalOnly: true,
  t: createI18n(locale).t,
  locale,
  ...options,
});

const runExport = async (format, form, options) => {
  const { dispatch, platform } = tenant.app;
  platform.controls.sharedFiles.length = 0;
  const tally = await dispatch(
    exportSubmissions(format, createOptions(form, options)),
  );
  return { tally, file: platform.controls.sharedFiles[0] };
};

const exportRecords = async (format, form, options) => {
  const { tally, file } = await runExport(format, form, options);
  const records =
    format === 'csv'
      ? readCsvRecords(file.bytes, options?.locale === 'de' ? ';' : ',')
      : (await readXlsxRecords(file.bytes))[FORM_NAME];
  return { tally, records };
};

describe('with one corrupt submission among 1,000', () => {
  let form;
  let corruptId;

  beforeAll(async () => {
    form = await publishFields([NAME_FIELD]);
    await sendTestSubmissions(tenant.app, form, 999, index => ({
      name: `Müller ${index}`,
    }));
    corruptId = await sendValues(form, { name: 'lost' }, { isCorrupt: true });
  });

  test.each(['csv', 'xlsx'])('%s has 999 and names the other', async format => {
    const { tally, records } = await exportRecords(format, form);
    expect(new Set(records.map(record => record.name)).size).toBe(999);
    expect(records).toHaveLength(999);
    expect(tally.unreadableIds).toEqual([corruptId]);
  });

  test('the list has 999 and marks the other', async () => {
    const submissions = [];
    for (let offset = 0; offset < 1000; offset += 100) {
      const page = await tenant.app.dispatch(
        loadSubmissionPage({ formId: form.id }, { offset, limit: 100 }),
      );
      submissions.push(...page.submissions);
    }
    expect(submissions.filter(({ title }) => title)).toHaveLength(999);
    expect(submissions.filter(({ errorCode }) => errorCode)).toMatchObject([
      { id: corruptId, errorCode: 'decryption_failed' },
    ]);
  });

  test('a search ignores case and accents', async () => {
    const ids = [];
    const options = createOptions(form, { filter: { searchText: 'MULLER' } });
    await tenant.app.dispatch(
      searchSubmissions(options, matches => ids.push(...matches)),
    );
    expect(ids).toHaveLength(999);
  });

  test('a cancelled export saves no file', async () => {
    const controller = new AbortController();
    const onProgress = ({ doneCount }) => doneCount > 0 && controller.abort();
    await expect(
      runExport('csv', form, { signal: controller.signal, onProgress }),
    ).rejects.toMatchObject({ code: 'cancelled' });
    expect(tenant.app.platform.controls.sharedFiles).toEqual([]);
  });
});

describe('over three versions', () => {
  let form;

  beforeAll(async () => {
    const createText = (id, key) => createField(key, 'text', key, { id });
    const createChoice = options =>
      createField('kind', 'choice', 'Kind', { options });
    const publishNext = fields =>
      tenant.app.dispatch(
        publishForm({ form, name: FORM_NAME, schema: createSchema(fields) }),
      );
    form = await publishFields([
      createText('a', 'client'),
      createText('b', 'remark'),
      createChoice(['Oil', 'Gas']),
    ]);
    await sendValues(form, { a: 'a1', b: 'b1', kind: 'Oil' });
    form = await publishNext([
      createChoice(['Gas', 'Pellet']),
      createText('a', 'customer'),
      createText('c', 'site'),
    ]);
    await sendValues(form, { a: 'a2', c: 'c2', kind: 'Gas' });
    form = await publishNext([
      createText('d', 'remark'),
      createText('a', 'customer'),
    ]);
    await sendValues(form, { a: 'a3', d: 'd3' });
  });

  test.each(['csv', 'xlsx'])(
    '%s has each value under its own header',
    async format => {
      const { records } = await exportRecords(format, form);
      const answers = records.map(record =>
        Object.fromEntries(
          Object.entries(record)
            .slice(9)
            .filter(([, value]) => value),
        ),
      );
      expect(answers).toEqual([
        { remark: 'd3', customer: 'a3' },
        { customer: 'a2', kind: 'Gas', site: 'c2' },
        { customer: 'a1', kind: 'Oil', 'remark (v1)': 'b1' },
      ]);
    },
  );
});

describe('with answers that spreadsheets misread', () => {
  const TEXTS = {
    name: 'Müller',
    delimiter: 'a;b,c',
    quotes: 'a "quoted" word',
    lines: 'first\nsecond',
    phone: '0049 30 1234',
    formula: '=1+1',
  };
  let form;

  beforeAll(async () => {
    form = await publishFields([
      ...Object.keys(TEXTS).map(key => createField(key, 'text')),
      createField('amount', 'number'),
      createField('day', 'date'),
      createField('paid', 'checkbox'),
    ]);
    await sendValues(form, {
      ...TEXTS,
      amount: -5.5,
      day: '2027-01-13',
      paid: false,
    });
  });

  test.each([
    ['en', '-5.5'],
    ['de', '-5,5'],
  ])(
    'the %s CSV keeps text as text and the number as a number',
    async (locale, amount) => {
      const { records } = await exportRecords('csv', form, { locale });
      expect(records).toMatchObject([{ ...TEXTS, formula: "'=1+1", amount }]);
    },
  );

  test('the workbook has typed cells and no formula', async () => {
    const { file } = await runExport('xlsx', form);
    const sheetXml = readZipEntries(file.bytes)['xl/worksheets/sheet1.xml'];
    expect((await readXlsxRecords(file.bytes))[FORM_NAME]).toMatchObject([
      { ...TEXTS, amount: -5.5, day: new Date('2027-01-13Z'), paid: false },
    ]);
    expect(new TextDecoder().decode(sheetXml)).not.toContain('<f>');
  });
});

test('a value that does not fit its field is exported as inert text', async () => {
  const form = await publishFields([createField('day', 'date')]);
  await sendValues(form, { day: '=1+1' });
  const { records } = await exportRecords('csv', form);
  expect(records).toMatchObject([{ day: '"=1+1"' }]);
});

describe('with returned and replaced submissions', () => {
  let form;

  beforeAll(async () => {
    form = await publishFields([NAME_FIELD]);
    const sendReturned = async name => {
      const id = await sendValues(form, { name });
      const submission = await tenant.api.submissions.getSubmission(id);
      await tenant.app.dispatch(returnSubmission(submission, 'Check this'));
      return id;
    };
    await sendReturned('returned');
    const revisesId = await sendReturned('replaced');
    await sendValues(form, { name: 'corrected' }, { revisesId });
  });

  test('they are left out by default, and counted', async () => {
    const { tally, records } = await exportRecords('csv', form);
    expect(records.map(record => record.name)).toEqual(['corrected']);
    expect(tally).toMatchObject({ selectedCount: 1, leftOutCount: 2 });
  });

  test('they are marked when included', async () => {
    const { records } = await exportRecords('xlsx', form, {
      isFinalOnly: false,
    });
    expect(records).toMatchObject([
      { name: 'corrected', 'Current revision': true },
      { name: 'replaced', 'Current revision': false },
      { name: 'returned', 'Review state': 'Returned' },
    ]);
  });

  test.each(['csv', 'xlsx', 'xlsxWithAttachments', 'reports'])(
    '%s saves no file if the search leaves nothing to export',
    async format => {
      const filter = { searchText: 'replaced' };
      const { tally, file } = await runExport(format, form, { filter });
      expect(tally).toMatchObject({ selectedCount: 0, leftOutCount: 1 });
      expect(file).toBeUndefined();
    },
  );
});

describe('with a table and attachments', () => {
  let form;
  let id;

  beforeAll(async () => {
    form = await tenant.publishForm({ name: FORM_NAME, schema: SAMPLE_SCHEMA });
    const photo = await uploadTestImage(tenant.app, SAMPLE_PHOTO);
    const ink = await uploadTestImage(tenant.app, SAMPLE_SIGNATURE);
    const lostPhoto = { ...photo, blobId: form.id };
    const values = createSampleValues({
      photos: [photo, lostPhoto],
      signature: { ...ink, ...SAMPLE_SIGNER },
    });
    id = await sendValues(form, values, { attachments: [photo, ink] });
  });

  test('the table is its own CSV file, linked by submission id', async () => {
    const entries = readZipEntries((await runExport('csv', form)).file.bytes);
    expect(Object.keys(entries)).toEqual([
      'Visit.csv',
      'Visit - Parts used.csv',
    ]);
    expect(readCsvRecords(entries['Visit - Parts used.csv'])).toMatchObject(
      ['1', '2', '3'].map(number => ({
        'Submission ID': id,
        'Row number': number,
        part: `Śruba ${number}`,
        amount: '3',
      })),
    );
  });

  test('the ZIP has each image under the path that its cell names', async () => {
    const { tally, file } = await runExport('xlsxWithAttachments', form);
    const entries = readZipEntries(file.bytes);
    const sheets = await readXlsxRecords(Object.values(entries)[0]);
    const [photoPath, lostPath] = sheets[FORM_NAME][0].photos.split('; ');

    expect(Object.keys(sheets)).toEqual([FORM_NAME, 'Parts used']);
    expect(entries[photoPath]).toEqual(SAMPLE_PHOTO.bytes);
    expect(entries[sheets[FORM_NAME][0].signature]).toEqual(
      SAMPLE_SIGNATURE.bytes,
    );
    expect(tally.missingPaths).toEqual([lostPath]);
  });

  test('the ZIP of reports has a PDF per submission', async () => {
    const entries = readZipEntries(
      (await runExport('reports', form)).file.bytes,
    );
    const name = `Visit Piekarnia Żółć, Łódź ${getReportNumber(id)}.pdf`;
    expect(Object.keys(entries)).toEqual([name]);
    expect(readPdfPages(entries[name])[0].text).toContain('Nordlicht Service');
  });
});
