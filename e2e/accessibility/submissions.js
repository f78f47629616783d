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
import { findAccessibilityViolations } from '../support/findAccessibilityViolations';
import { expect, test } from '../support/fixtures';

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
    const checkOnceShown = async text => {
      await expect(page.getByText(text).first()).toBeVisible();
      expect(await findAccessibilityViolations(page)).toEqual([]);
    };

    await checkOnceShown('Latest submissions');
    await pressButton('View all');
    await page.getByRole('checkbox').first().click();
    await checkOnceShown('3 selected');
    await page.getByRole('row').filter({ hasText: 'Replaced' }).click();
    await checkOnceShown(SAMPLE_SIGNER.signerName);
    await pressButton('Enlarge Photos');
    await checkOnceShown('Photos, photo 1');
    await page.keyboard.press('Escape');
    await page.getByRole('row').filter({ hasText: 'Correction' }).click();
    await checkOnceShown('Correction of report');
    await pressButton('Export CSV');
    await checkOnceShown('Export finished');
    await pressButton('Done');
    await page.getByRole('combobox', { name: 'Period' }).click();
    await page.getByRole('option', { name: 'Choose dates' }).click();
    await checkOnceShown('Received between');
  });
}
