/** @jest-environment node */
import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { createTestDatabase } from '../../../dev/testing/databases';
import { buildGoCommand } from '../../../dev/testing/goCommands';
import { createFieldTeam } from '../../../dev/testing/phoneFixture';
import {
  readStoredPhotos,
  readStoredSubmissions,
} from '../../../dev/testing/readStoredSubmissions';
import { startServer, startServerProcess } from '../../../dev/testing/servers';
import {
  createPhoto,
  startTestPhone,
  TEST_SCHEMA,
} from '../../../dev/testing/testPhone';
import { selectForms, selectUnsentCount } from '../../Redux/selectors';
import {
  closeDraft,
  correctSubmission,
  openDraft,
  submitDraft,
} from '../drafts';
import { loadFormForEditing, publishForm } from '../forms';
import { sendOutboxNow } from '../outbox';
import { renewSession, signOut } from '../session';
import { syncNow } from '.';

const runCommand = promisify(execFile);
const DAY_MS = 24 * 60 * 60 * 1000;
const PHOTO = createPhoto('boiler');

let cleanUpFunctions;

/** Runs the backup steps of the operations manual. Resolves to the restore steps. */
const backUpServer = async server => {
  const directory = await mkdtemp(path.join(tmpdir(), 'sealsheet-backup-'));
  cleanUpFunctions.push(() => rm(directory, { recursive: true }));
  const dumpPath = path.join(directory, 'database.dump');
  const blobDirectory = path.join(directory, 'blobs');
  await runCommand('pg_dump', [
    '--format=custom',
    `--file=${dumpPath}`,
    server.databaseUrl,
  ]);
  await cp(server.blobDirectory, blobDirectory, { recursive: true });

  return async () => {
    await server.stopProcess();
    const database = await createTestDatabase();
    cleanUpFunctions.push(database.drop);
    await runCommand('pg_restore', [
      '--no-owner',
      '--single-transaction',
      `--dbname=${database.url}`,
      dumpPath,
    ]);
    const env = {
      ...server.env,
      DATABASE_URL: database.url,
      BLOB_DIRECTORY: blobDirectory,
    };
    await runCommand(await buildGoCommand('sealsheet'), ['reset-sync-epoch'], {
      env: { ...process.env, ...env },
    });
    cleanUpFunctions.push((await startServerProcess(env)).stop);
  };
};

const setUp = async () => {
  const server = await startServer();
  cleanUpFunctions.push(server.stop);
  const team = await createFieldTeam(server.url);
  const phone = await startTestPhone({ serverUrl: server.url });
  cleanUpFunctions.push(team.tenant.stop, phone.stop);
  await phone.signIn(team.member);
  const sendForm = async values => {
    await phone.clock.advance(1);
    const id = await phone.submitForm(team.form.id, values);
    await phone.waitForState(id, 'sent');
    return id;
  };
  const syncAndSend = async () => {
    await phone.dispatch(syncNow());
    await phone.dispatch(sendOutboxNow());
  };
  return { ...team, server, phone, sendForm, syncAndSend };
};

const publishVersion = async ({ tenant: { app }, form: { id } }, schema) => {
  await app.dispatch(syncNow());
  const { form } = await app.dispatch(loadFormForEditing(id));
  await app.dispatch(publishForm({ form, name: form.name, schema }));
};

const removeField = fieldId => ({
  ...TEST_SCHEMA,
  fields: TEST_SCHEMA.fields.filter(field => field.id !== fieldId),
});

beforeEach(() => {
  cleanUpFunctions = [];
});

afterEach(async () => {
  for (const cleanUp of cleanUpFunctions.reverse()) {
    await cleanUp();
  }
});

test('submissions sent after the backup come back, with their attachments', async () => {
  const { server, tenant, sendForm, syncAndSend } = await setUp();
  const earlierId = await sendForm({ photos: [PHOTO] });
  const restoreServer = await backUpServer(server);
  const laterId = await sendForm({ photos: [PHOTO, PHOTO] });
  await restoreServer();
  expect(await readStoredSubmissions(tenant.app)).toMatchObject([
    { id: earlierId },
  ]);

  await syncAndSend();

  const stored = await readStoredSubmissions(tenant.app);
  expect(stored).toMatchObject([{ id: earlierId }, { id: laterId }]);
  expect(await readStoredPhotos(tenant.app, stored[0])).toEqual([PHOTO]);
  expect(await readStoredPhotos(tenant.app, stored[1])).toEqual([PHOTO, PHOTO]);
});

test('a correction comes back after its original, and stays current', async () => {
  const { server, phone, tenant, sendForm, syncAndSend } = await setUp();
  const restoreServer = await backUpServer(server);
  const originalId = await sendForm({ photos: [PHOTO, PHOTO, PHOTO] });
  await phone.clock.advance(1);
  const id = await phone.dispatch(correctSubmission(originalId));
  await phone.dispatch(openDraft(id));
  await phone.dispatch(submitDraft(id));
  await phone.waitForState(id, 'sent');
  await restoreServer();

  await syncAndSend();

  expect(await readStoredSubmissions(tenant.app)).toMatchObject([
    { id: originalId, isCurrent: false },
    { id, isCurrent: true },
  ]);
});

test('records that the backup lacks leave the phone, and their submissions stay', async () => {
  const { server, phone, tenant, group, form, syncAndSend } = await setUp();
  const restoreServer = await backUpServer(server);
  const lostForm = await tenant.publishForm({
    name: 'Lost',
    schema: TEST_SCHEMA,
    groupId: group.id,
  });
  await phone.dispatch(syncNow());
  const id = await phone.submitForm(lostForm.id);
  await phone.waitForState(id, 'sent');
  await restoreServer();

  await syncAndSend();
  await phone.restart();

  expect(phone.select(selectForms)).toMatchObject([{ id: form.id }]);
  expect(phone.getItem(id)).toMatchObject({
    state: 'failed',
    errorCode: 'form_unavailable',
  });
});

test.each([
  ['is missing', 1, async () => {}],
  ['differs', 2, context => publishVersion(context, removeField('remark'))],
])(
  'a submission whose version %s reopens as a draft',
  async (_, formVersion, afterRestore) => {
    const context = await setUp();
    const { server, phone, tenant, sendForm, syncAndSend } = context;
    const restoreServer = await backUpServer(server);
    const addedField = { ...TEST_SCHEMA.fields[1], id: 'added', key: 'added' };
    await publishVersion(context, {
      ...TEST_SCHEMA,
      fields: [...TEST_SCHEMA.fields, addedField],
    });
    await phone.dispatch(syncNow());
    const id = await sendForm({ added: '2.5 bar', photos: [PHOTO] });
    await restoreServer();
    await afterRestore(context);

    await syncAndSend();

    expect(await phone.dispatch(openDraft(id))).toMatchObject({
      formVersion,
      values: { customer: 'Lindqvist Bakery' },
      orphanedValues: [{ field: addedField, value: '2.5 bar' }],
    });
    await phone.dispatch(submitDraft(id));
    await phone.waitForState(id, 'sent');
    const [stored] = await readStoredSubmissions(tenant.app);
    expect(await readStoredPhotos(tenant.app, stored)).toEqual([PHOTO]);
  },
);

test('a lost submission is not deleted as old while the disk is full', async () => {
  const { server, phone, tenant, sendForm, syncAndSend } = await setUp();
  const restoreServer = await backUpServer(server);
  const id = await sendForm({ photos: [PHOTO] });
  await restoreServer();
  phone.controls.setActive(false);
  await phone.clock.advance(31 * DAY_MS);
  // The disk fills up after the sync page has been stored.
  phone.store.subscribe(() =>
    phone.controls.setStorageFull(
      ['queued', 'sending'].includes(phone.getItem(id)?.state),
    ),
  );

  await syncAndSend();

  expect(await readStoredSubmissions(tenant.app)).toMatchObject([{ id }]);
});

describe('a user that the backup lacks, and who is invited again', () => {
  const setUpInvitedAgain = async () => {
    const context = await setUp();
    const { server, phone, tenant, group, form, sendForm } = context;
    const restoreServer = await backUpServer(server);
    const groupIds = [group.id];
    const lostMember = await tenant.createMember({ groupIds });
    await phone.dispatch(signOut());
    await phone.signIn(lostMember);
    const sentId = await sendForm({ photos: [PHOTO] });
    const draftId = await phone.fillDraft(form.id, { photos: [PHOTO] });
    await phone.dispatch(closeDraft(draftId));
    await restoreServer();
    await phone.clock.advance(1);
    const queuedId = await phone.submitForm(form.id, { photos: [PHOTO] });
    const member = await tenant.createMember({
      email: lostMember.email,
      groupIds,
    });
    return { ...context, member, sentId, queuedId, draftId };
  };

  test('keeps the draft and sends the submissions', async () => {
    const { phone, tenant, member, sentId, queuedId, draftId, syncAndSend } =
      await setUpInvitedAgain();

    await phone.dispatch(renewSession(member));
    await syncAndSend();

    const stored = await readStoredSubmissions(tenant.app);
    expect(stored.map(({ id }) => id).sort()).toEqual(
      [sentId, queuedId].sort(),
    );
    for (const submission of stored) {
      expect(submission.userId).toBe(member.id);
      expect(await readStoredPhotos(tenant.app, submission)).toEqual([PHOTO]);
    }
    const { values } = await phone.dispatch(openDraft(draftId));
    expect(await readStoredPhotos(phone, { payload: { values } })).toEqual([
      PHOTO,
    ]);
  });

  test('loses nothing to a full disk, and nothing stays after sign-out', async () => {
    const { phone, member } = await setUpInvitedAgain();
    phone.controls.setStorageFull(true);
    await expect(phone.dispatch(renewSession(member))).rejects.toMatchObject({
      code: 'storage_full',
    });
    expect(phone.select(selectUnsentCount)).toBe(2);
    phone.controls.setStorageFull(false);

    await phone.dispatch(renewSession(member));
    await phone.dispatch(signOut());

    const { secureItems, databases, files } = phone.disk;
    expect([secureItems.size, databases.size, files.size]).toEqual([0, 0, 0]);
  });
});
