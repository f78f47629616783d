import { createSchema } from '../dev/testing/formBuilders';
import { createLabelledField as field } from '../dev/testing/serviceReportSchema';
import { getFormVersionAssociatedData } from '../src/Core/crypto';
import { restartPhone } from './support/phoneDevice';
import {
  fillField,
  getField,
  getOutboxItems,
  openTab,
  pressSubmit,
  saveDraft,
  submitForm,
} from './support/phoneForm';
import { expect, test } from './support/phoneFormFixtures';

const NUMBER_TEXTS = { a: '2,5', b: '2.5', c: '-0,5', d: '0' };
const LANGUAGES = [
  { locale: 'en-GB', saveDraft: 'Save draft', submit: 'Submit' },
  { locale: 'de-DE', saveDraft: 'Speichern', submit: 'Absenden' },
];

const openFirstItem = page =>
  getOutboxItems(page).getByRole('button').first().click();

for (const { locale, ...buttonNames } of LANGUAGES) {
  test(`numbers with either decimal mark are saved, reopened and sent in ${locale}`, async ({
    openFields,
  }) => {
    const fields = Object.keys(NUMBER_TEXTS).map(id =>
      field(id, 'number', id, { required: true }),
    );
    const { page, readSentValues } = await openFields(fields, { locale });
    for (const [label, text] of Object.entries(NUMBER_TEXTS)) {
      await fillField(page, label, text);
    }

    await page.getByRole('button', { name: buttonNames.saveDraft }).click();
    await openFirstItem(page);
    await page.getByRole('button', { name: buttonNames.submit }).click();

    expect(await readSentValues()).toEqual({ a: 2.5, b: 2.5, c: -0.5, d: 0 });
  });
}

test('an ambiguous grouped number is refused', async ({ openFields }) => {
  const { page } = await openFields([field('amount', 'number', 'Amount')]);
  await fillField(page, 'Amount', '1,234');

  await pressSubmit(page);

  await expect(getField(page, 'Amount').getByRole('alert')).toBeVisible();
});

test('a date and a time do not shift between time zones', async ({
  openFields,
}) => {
  const { page, readSentValues } = await openFields(
    [field('day', 'date', 'Day'), field('start', 'time', 'Start')],
    { timezoneId: '' },
  );
  const browserSession = await page.context().newCDPSession(page);
  const setTimeZone = timezoneId =>
    browserSession.send('Emulation.setTimezoneOverride', { timezoneId });
  await setTimeZone('Pacific/Auckland');
  await fillField(page, 'Day', '2027-01-13');
  await fillField(page, 'Start', '00:30');

  for (const [timezoneId, expectedOffset] of [
    ['America/Los_Angeles', 480],
    ['Europe/Berlin', -60],
    ['Pacific/Auckland', -780],
  ]) {
    await saveDraft(page);
    await setTimeZone(timezoneId);
    await restartPhone(page);
    await openTab(page, 'Outbox');
    await openFirstItem(page);
    expect(
      await page.evaluate(() => new Date(2027, 0, 13).getTimezoneOffset()),
    ).toBe(expectedOffset);
    await expect(getField(page, 'Day')).toContainText('Wed, 13 January 2027');
    await expect(getField(page, 'Start')).toContainText('0:30');
  }
  await submitForm(page);

  expect(await readSentValues()).toEqual({ day: '2027-01-13', start: '00:30' });
});

test('a picker of 10,000 options draws few rows, and its search ignores case and accents', async ({
  openFields,
}) => {
  const options = Array.from(
    { length: 9999 },
    (_, index) => `Article ${index}`,
  );
  const { page, readSentValues } = await openFields([
    field('article', 'choice', 'Article', {
      options: [...options, 'Überdruckventil Café'],
    }),
  ]);
  await page.getByRole('button', { name: 'Article:' }).click();
  await expect(page.getByRole('radio').first()).toBeVisible();
  expect(await page.getByRole('radio').count()).toBeLessThan(200);

  await page.getByLabel('Search options').fill('uberdruck CAFE');
  await expect(page.getByRole('radio')).toHaveCount(1);
  await page.getByRole('radio').click();
  await expect(getField(page, 'Article')).toContainText('Überdruckventil');
  await submitForm(page);

  expect(await readSentValues()).toEqual({ article: 'Überdruckventil Café' });
});

test('a form with an unknown field type asks for an update', async ({
  tenant,
  openPhone,
}) => {
  const form = await tenant.publishForm({
    name: 'Site visit',
    schema: createSchema([field('site', 'text', 'Site')]),
  });
  const { cipher } = tenant.app.services;
  await tenant.api.forms.publishForm(form.id, {
    name: await cipher.encryptRecord(`form:${form.id}`, form.name),
    version: 2,
    revision: form.revision,
    schema: await cipher.encryptRecord(
      getFormVersionAssociatedData(form.id, 2),
      createSchema([field('sketch', 'sketch', 'Sketch')]),
    ),
  });
  const page = await openPhone(tenant.admin);

  await page.getByRole('button', { name: 'Site visit' }).click();

  await expect(
    page.getByRole('heading', { name: 'Update Sealsheet to open this form' }),
  ).toBeVisible();
});
