import { SAMPLE_PHOTO } from '../../dev/testing/sampleImages';
import { SERVICE_REPORT_SCHEMA } from '../../dev/testing/serviceReportSchema';
import { createTask } from '../../src/Controllers/tasks';
import { expectAccessibleOnceShown } from '../support/expectAccessibleOnceShown';
import { test } from '../support/fixtures';
import { setOffline } from '../support/phoneDevice';
import {
  addPhotos,
  addRow,
  chooseOption,
  fillField,
  getOutboxItems,
  openTab,
  pickOption,
  pressSubmit,
  sign,
  submitForm,
} from '../support/phoneForm';

const getButton = (page, name) => page.getByRole('button', { name }).last();

const createOverdueTask = async tenant => {
  const form = await tenant.publishForm({
    name: 'Heating service report',
    schema: SERVICE_REPORT_SCHEMA,
  });
  await tenant.app.dispatch(
    createTask({
      formId: form.id,
      assigneeId: tenant.admin.id,
      dueDate: '2020-01-13',
      payload: {
        values: { customer: { company: 'Hotel Seeblick' } },
        note: 'Ring twice.',
      },
    }),
  );
};

/** Opens a sheet or overlay with the button `name`, checks it, and closes it. */
const checkModal = async (page, name, text) => {
  await getButton(page, name).click();
  await expectAccessibleOnceShown(page, text);
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
};

for (const colorScheme of ['light', 'dark']) {
  test(`the phone's forms, Outbox and Settings are accessible in ${colorScheme} mode`, async ({
    tenant,
    openPhone,
  }) => {
    test.slow();
    const page = await openPhone(tenant.admin, { colorScheme });
    await expectAccessibleOnceShown(page, 'No forms shared with you yet.');
    await openTab(page, 'Outbox');
    await expectAccessibleOnceShown(page, 'Your Outbox is empty');
    await openTab(page, 'Forms');
    await createOverdueTask(tenant);
    await expectAccessibleOnceShown(page, 'Assigned to you');

    await getButton(page, 'Hotel Seeblick').click();
    await pressSubmit(page);
    await expectAccessibleOnceShown(page, 'need your attention');
    await checkModal(page, 'Customer:', 'Saved in this form only');
    await checkModal(page, 'Boiler model:', '40 options');
    await checkModal(page, 'Scan Serial number', 'Hold the code');
    await checkModal(page, 'Add row', 'New row');
    await checkModal(page, 'Tap to sign', 'Name of the person signing');
    await chooseOption(page, 'Type of work', 'Repair');
    await pickOption(page, 'Boiler model', 'NL-24');
    await addRow(page, 'Parts used', { Part: 'Burner gasket' });
    await addPhotos(page, 'Photos', [
      {
        name: 'gauge.jpg',
        mimeType: 'image/jpeg',
        buffer: Buffer.from(SAMPLE_PHOTO.bytes),
      },
    ]);
    await sign(page, 'Customer signature', 'Maja Lindqvist');
    await expectAccessibleOnceShown(page, 'Maja Lindqvist');
    await fillField(page, 'Technician', 'Jonas');
    await expectAccessibleOnceShown(page, 'Change a signed form?');
    await getButton(page, 'Keep signature').click();

    await setOffline(page, true);
    await submitForm(page);
    await expectAccessibleOnceShown(page, 'Sends when you are back online');
    await getOutboxItems(page).getByRole('button').click();
    await expectAccessibleOnceShown(page, 'Share PDF');
    await getButton(page, 'Back').click();
    await openTab(page, 'Settings');
    await expectAccessibleOnceShown(page, 'Show organisation key');
    await checkModal(page, 'Appearance', 'Light');
    await checkModal(page, 'Sign out', '1 form has not been sent');
  });

  test(`the portal's tasks are accessible in ${colorScheme} mode`, async ({
    tenant,
    openPortal,
  }) => {
    await createOverdueTask(tenant);
    const page = await openPortal(tenant.admin, { colorScheme });
    await page.getByRole('link', { name: 'Tasks' }).click();
    await expectAccessibleOnceShown(page, 'Hotel Seeblick');
    await getButton(page, 'Assign task').click();
    await expectAccessibleOnceShown(page, 'Type of work');
    await getButton(page, /^Assign$/).click();
    await expectAccessibleOnceShown(page, 'Choose a person.');
  });
}
