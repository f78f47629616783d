import {
  SAMPLE_PHOTO,
  SAMPLE_SIGNATURE,
  SAMPLE_SIGNER,
} from '../../dev/testing/sampleImages';
import {
  createSampleValues,
  SAMPLE_SCHEMA,
} from '../../dev/testing/sampleReport';
import {
  sendTestSubmission,
  uploadTestImage,
} from '../../dev/testing/testSubmissions';
import { createCorrection } from '../../src/Core/form';
import { expectAccessibleOnceShown } from '../support/expectAccessibleOnceShown';
import { test } from '../support/fixtures';

const sendSubmissions = async ({ app, publishForm }) => {
  const form = await publishForm({
    name: 'Service report',
    schema: SAMPLE_SCHEMA,
  });
  const photo = await uploadTestImage(app, SAMPLE_PHOTO);
  const ink = await uploadTestImage(app, SAMPLE_SIGNATURE);
  const values = createSampleValues({
    photos: [photo],
    signature: { ...ink, ...SAMPLE_SIGNER },
  });
  const id = await sendTestSubmission(app, form, {
    values,
    attachments: [photo, ink],
  });
  const correctedValues = createSampleValues({ pressure: 2 });
  await sendTestSubmission(app, form, {
    values: correctedValues,
    revisesId: id,
    correction: createCorrection(
      SAMPLE_SCHEMA,
      { id, values },
      correctedValues,
    ),
  });
  await sendTestSubmission(app, form, { values, isCorrupt: true });
};

for (const colorScheme of ['light', 'dark']) {
  test(`the dashboard and submissions are accessible in ${colorScheme} mode`, async ({
    tenant,
    openPortal,
  }) => {
    test.slow();
    await sendSubmissions(tenant);
    const page = await openPortal(tenant.admin, { colorScheme });
    const pressButton = name =>
      page.getByRole('button', { name }).first().click();

    await expectAccessibleOnceShown(page, 'Latest submissions');
    await pressButton('View all');
    await page.getByRole('checkbox').first().click();
    await expectAccessibleOnceShown(page, '3 selected');
    await page.getByRole('row').filter({ hasText: 'Replaced' }).click();
    await expectAccessibleOnceShown(page, SAMPLE_SIGNER.signerName);
    await pressButton('Enlarge Photos');
    await expectAccessibleOnceShown(page, 'Photos, photo 1');
    await page.keyboard.press('Escape');
    await page.getByRole('row').filter({ hasText: 'Correction' }).click();
    await expectAccessibleOnceShown(page, 'Correction of report');
    await pressButton('Export CSV');
    await expectAccessibleOnceShown(page, 'Export finished');
    await pressButton('Done');
    await page.getByRole('combobox', { name: 'Period' }).click();
    await page.getByRole('option', { name: 'Choose dates' }).click();
    await expectAccessibleOnceShown(page, 'Received between');
  });
}
