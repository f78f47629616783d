/** @jest-environment node */
import { createFakePickedFile } from '../../../dev/fakes/createFakePickedFile';
import { createField, createSchema } from '../../../dev/testing/formBuilders';
import { startServer } from '../../../dev/testing/servers';
import {
  createTestTenant,
  startSignedInApp,
} from '../../../dev/testing/testAccounts';
import { getPermissionKey } from '../../Core/team/permissionMatrix';
import { selectProfile } from '../../Redux/selectors';
import { loadAuditEvents } from './audit';
import { saveGroup } from './groups';
import {
  checkFormIsShared,
  loadPermissionLevels,
  shareForm,
} from './permissions';
import { pickLogo, saveTenantProfile } from './tenantProfile';

let server;
let tenant;
let dispatch;

const publishForm = () =>
  tenant.publishForm({
    name: 'Site note',
    schema: createSchema([createField('text', 'note')]),
  });

beforeAll(async () => {
  server = await startServer();
}, 300000);

afterAll(() => server.stop());

beforeEach(async () => {
  tenant = await createTestTenant({ serverUrl: server.url });
  dispatch = tenant.app.dispatch;
});

afterEach(() => tenant.stop());

test('a right on its submissions does not make a form shared', async () => {
  const [form, group] = [await publishForm(), await tenant.createGroup()];
  await tenant.setPermission(group.id, 'submissions', form.id, 'read');
  expect(await dispatch(checkFormIsShared(form.id))).toBe(false);

  await dispatch(shareForm(form.id, [group.id]));
  expect(await dispatch(checkFormIsShared(form.id))).toBe(true);
});

test('shareForm does not lower the level of a group that manages the form', async () => {
  const [form, group] = [await publishForm(), await tenant.createGroup()];
  await tenant.setPermission(group.id, 'form', form.id, 'manage');
  await dispatch(shareForm(form.id, [group.id]));

  const levels = await dispatch(loadPermissionLevels());
  expect(
    levels.get(
      getPermissionKey({
        groupId: group.id,
        targetType: 'form',
        targetId: form.id,
      }),
    ),
  ).toBe('manage');
});

test('saveGroup refuses to overwrite a concurrent edit', async () => {
  const group = await dispatch(saveGroup({ name: 'Office', memberIds: [] }));
  await dispatch(saveGroup({ ...group, name: 'Back office' }));

  await expect(
    dispatch(saveGroup({ ...group, name: 'Billing' })),
  ).rejects.toMatchObject({ code: 'revision_conflict' });
});

test('loadAuditEvents pages through the events of one action', async () => {
  for (const name of ['First', 'Second', 'Third']) {
    await tenant.createGroup(name);
  }
  const query = { action: 'group_created', actorId: null, limit: 2 };
  const firstPage = await dispatch(loadAuditEvents({ ...query, cursor: null }));
  const secondPage = await dispatch(
    loadAuditEvents({ ...query, cursor: firstPage.nextCursor }),
  );

  const names = [firstPage, secondPage].map(page =>
    page.events.map(event => event.details.name),
  );
  expect(names).toEqual([['Third', 'Second'], ['First']]);
});

test('a saved letterhead reaches a member’s phone', async () => {
  tenant.app.platform.controls.photoPickerResults.push([
    createFakePickedFile({
      name: 'logo.jpg',
      mime: 'image/jpeg',
      bytes: Uint8Array.of(1, 2, 3),
    }),
  ]);
  await dispatch(
    saveTenantProfile({
      address: 'Hafenstraße 1\n',
      logoUri: await dispatch(pickLogo()),
      revision: 0,
    }),
  );
  const phone = await startSignedInApp(await tenant.createMember());
  const actual = selectProfile(phone.getState()).payload;
  await phone.stop();

  expect(actual).toEqual({
    address: 'Hafenstraße 1',
    logoUri: 'data:image/jpeg;base64,AQID',
  });
});
