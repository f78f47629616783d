import { createSchema } from '../dev/testing/formBuilders';
import { createLabelledField as field } from '../dev/testing/serviceReportSchema';
import { createTask } from '../src/Controllers/tasks';
import { expect, test as baseTest } from './support/fixtures';
import { fillField, getField } from './support/phoneForm';

const SCHEMA = createSchema(
  [
    field('site', 'text', 'Site', { required: true }),
    field('pressure', 'number', 'Pressure', { required: true, max: 3 }),
  ],
  { titleFieldId: 'site' },
);

const test = baseTest.extend({
  /** The portal's Tasks page with one overdue task of Jonas. Greta may use the form too; Tomas may not. */
  office: async ({ tenant, openPortal }, provide) => {
    const group = await tenant.createGroup();
    const groupIds = [group.id];
    const jonas = await tenant.createMember({ groupIds });
    const greta = await tenant.createMember({
      groupIds,
      displayName: 'Greta Falk',
    });
    await tenant.createMember({ displayName: 'Tomas Reiner' });
    const form = await tenant.publishForm({
      name: 'Gas safety check',
      schema: SCHEMA,
      groupId: group.id,
    });
    await tenant.app.dispatch(
      createTask({
        formId: form.id,
        assigneeId: jonas.id,
        dueDate: '2020-01-13',
        payload: { values: { site: 'Hotel Seeblick' }, note: 'Ring twice.' },
      }),
    );
    const portal = await openPortal(tenant.admin);
    await portal.getByRole('link', { name: 'Tasks' }).click();
    await provide({ portal, jonas, greta });
  },
});

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });
const getTaskRows = portal =>
  portal.getByRole('row').filter({ hasText: 'Hotel Seeblick' });

const chooseAction = async (portal, name) => {
  await getButton(portal, 'More actions for Hotel Seeblick').click();
  await portal.getByRole('menuitem', { name }).click();
};

test('a reassigned task moves to the other phone with its answers and note', async ({
  office: { portal, jonas, greta },
  openPhone,
}) => {
  const firstPhone = await openPhone(jonas);
  await expect(firstPhone.getByText('Overdue')).toBeVisible();

  await chooseAction(portal, 'Edit or reassign');
  await portal.getByRole('combobox', { name: 'Assign to' }).click();
  await expect(
    portal.getByRole('option', { name: 'Greta Falk' }),
  ).toBeVisible();
  await expect(
    portal.getByRole('option', { name: 'Tomas Reiner' }),
  ).toHaveCount(0);
  await portal.getByRole('option', { name: 'Greta Falk' }).click();
  await getButton(portal, 'Save').click();

  await expect(getTaskRows(portal)).toContainText('Greta Falk');
  await expect(firstPhone.getByText('Assigned to you')).toHaveCount(0);
  const secondPhone = await openPhone(greta);
  await secondPhone.getByRole('button', { name: 'Hotel Seeblick' }).click();
  await expect(getField(secondPhone, 'Site').getByRole('textbox')).toHaveValue(
    'Hotel Seeblick',
  );
  await expect(secondPhone.getByText('Ring twice.')).toBeVisible();
});

test('a duplicate needs a new date and valid answers', async ({
  office: { portal },
}) => {
  await chooseAction(portal, 'Duplicate');
  await fillField(portal, 'Pressure', '18');
  await getButton(portal, 'Assign').click();
  await expect(portal.getByText('Choose a date.')).toBeVisible();
  await expect(getField(portal, 'Pressure').getByRole('alert')).toBeVisible();

  await fillField(portal, 'Pressure', '');
  await portal.getByLabel('Due date').fill('2099-03-01');
  await portal.getByLabel('Time (optional)', { exact: true }).fill('09:30');
  await getButton(portal, 'Assign').click();

  await expect(getTaskRows(portal)).toHaveText([
    /Overdue/,
    /1 Mar 2099, 9:30.*Open/,
  ]);
});

test('a cancelled task leaves the open tasks', async ({
  office: { portal },
}) => {
  await chooseAction(portal, 'Cancel task');
  await getButton(portal, 'Cancel task').click();
  await expect(portal.getByText('No open tasks')).toBeVisible();

  await portal.getByRole('radio', { name: 'Cancelled' }).click();

  await expect(getTaskRows(portal)).toContainText('Cancelled');
});
