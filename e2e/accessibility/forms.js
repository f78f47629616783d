import { expectAccessibleOnceShown } from '../support/expectAccessibleOnceShown';
import { expect, test } from '../support/fixtures';
import {
  addField,
  createFormInPortal,
  getButton,
  getInput,
  openFormList,
  pressPublish,
  selectField,
} from '../support/formEditor';

for (const colorScheme of ['light', 'dark']) {
  test(`the form list, templates and editor are accessible in ${colorScheme} mode`, async ({
    tenant,
    openPortal,
  }) => {
    test.slow();
    const page = await openPortal(tenant.admin, { colorScheme });

    await openFormList(page);
    await expectAccessibleOnceShown(page, 'No forms yet');
    await getButton(page, 'New form').click();
    await expectAccessibleOnceShown(page, 'Blank form');
    await createFormInPortal(page, 'Repairs', 'Repair order');
    await expectAccessibleOnceShown(page, 'Title field');
    await selectField(page, 'Parts used');
    await getButton(page, 'Edit column Amount').click();
    await expectAccessibleOnceShown(page, 'Decimal places');

    await addField(page, 'Choice', 'Priority');
    await pressPublish(page);
    await expectAccessibleOnceShown(page, 'Fix 1 problem');
    await getButton(page, 'Paste a list').click();
    await getInput(page, 'List of options').fill('Normal\t60\nUrgent\t90');
    await expectAccessibleOnceShown(page, 'Column 2 fills');
    await getButton(page, 'Use this list').click();
    await page.getByRole('switch', { name: 'Show only if' }).click();
    await page.getByRole('switch', { name: 'Preview' }).click();
    await expectAccessibleOnceShown(page, 'Check answers');

    await getButton(page, 'Save draft').click();
    await expect(page.getByText('Unsaved changes')).toHaveCount(0);
    await openFormList(page);
    await expectAccessibleOnceShown(page, 'Last changed');
  });
}
