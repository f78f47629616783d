/** @jest-environment node */
import { readdirSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { loadAttachmentBytes } from '../../src/Controllers/blobs';
import { openFile } from '../../src/Controllers/documents/openFile';
import { openDraft, submitDraft } from '../../src/Controllers/drafts';
import { loadFormForEditing } from '../../src/Controllers/forms';
import { syncNow } from '../../src/Controllers/sync';
import { selectDownloadSettings } from '../../src/Redux/documentSelectors';
import { selectRecord, selectSessionStatus } from '../../src/Redux/selectors';
import { createFakeClock } from '../fakes/createFakeClock';
import { createTestDatabase, queryDatabase } from '../testing/databases';
import { readStoredSubmissions } from '../testing/readStoredSubmissions';
import { startServer } from '../testing/servers';
import { startSignedInApp } from '../testing/testAccounts';
import { readDiskText, startTestPhone } from '../testing/testPhone';
import { readJson, readPhoneDisk, RELEASES_DIRECTORY } from './fixtureFiles';

const versions = readdirSync(RELEASES_DIRECTORY, { withFileTypes: true })
  .filter(entry => entry.isDirectory())
  .map(entry => entry.name);

const expectBlobs = async (app, blobs) => {
  for (const blob of blobs) {
    const bytes = await app.dispatch(loadAttachmentBytes(blob));
    expect(new TextDecoder().decode(bytes)).toBe(blob.text);
  }
};

const expectSubmission = async (portal, { id, values, blobs }) => {
  const submissions = await readStoredSubmissions(portal);
  const actual = submissions.find(submission => submission.id === id);
  expect(actual.payload.values).toEqual(values);
  await expectBlobs(portal, blobs);
};

describe.each(versions)('data stored by release %s', version => {
  const directory = path.join(RELEASES_DIRECTORY, version);
  const cleanUpFunctions = [];
  let manifest;
  let server;
  let adminPortal;

  const startPortal = async account => {
    const portal = await startSignedInApp(
      { ...account, serverUrl: server.url },
      { kind: 'portal' },
    );
    cleanUpFunctions.push(portal.stop);
    return portal;
  };

  /** The phone's clock stands at the fixture's time, so no sent item has expired. */
  const startOfflinePhone = async () => {
    const phone = await startTestPhone({
      disk: await readPhoneDisk(path.join(directory, 'phone')),
      clock: createFakeClock(manifest.phoneTimeMs),
      targetUrl: server.url,
      isOnline: false,
    });
    cleanUpFunctions.push(phone.stop);
    // The first sync loads the documents and contacts, also when it fails.
    await phone.dispatch(syncNow());
    return phone;
  };

  beforeAll(async () => {
    manifest = await readJson(path.join(directory, 'manifest.json'));
    const database = await createTestDatabase();
    const blobDirectory = await mkdtemp(
      path.join(tmpdir(), 'sealsheet-upgrade-'),
    );
    cleanUpFunctions.push(database.drop, () =>
      rm(blobDirectory, { recursive: true }),
    );
    await queryDatabase(
      database.url,
      await readFile(path.join(directory, 'database.sql'), 'utf8'),
    );
    await cp(path.join(directory, 'blobs'), blobDirectory, { recursive: true });
    // The server applies the pending migrations when it starts.
    server = await startServer({
      env: {
        DATABASE_URL: database.url,
        BLOB_DIRECTORY: blobDirectory,
        SESSION_SECRET: manifest.sessionSecret,
      },
    });
    cleanUpFunctions.push(server.stop);
    adminPortal = await startPortal(manifest.admin);
  }, 300000);

  afterAll(async () => {
    for (const cleanUp of cleanUpFunctions.reverse()) {
      await cleanUp();
    }
  });

  describe('on the server', () => {
    test('every synced record type decrypts', async () => {
      const portal = await startPortal(manifest.member);
      expect(portal.getState().records).toMatchObject(
        manifest.expected.records,
      );
    });

    test('the unpublished schema decrypts', async () => {
      const { formId, schema } = manifest.expected.formDraft;
      const actual = await adminPortal.dispatch(loadFormForEditing(formId));
      expect(actual.schema).toEqual(schema);
    });

    test('the submission and its photo decrypt', () =>
      expectSubmission(adminPortal, manifest.expected.sent));

    test('the document decrypts', () =>
      expectBlobs(adminPortal, [manifest.expected.file]));
  });

  describe('on the phone', () => {
    test('the store opens offline with its records and settings', async () => {
      const { records, sent, queued } = manifest.expected;
      const phone = await startOfflinePhone();

      expect(phone.select(selectSessionStatus)).toBe('ready');
      expect(phone.getState().records).toMatchObject(records);
      expect(phone.getItem(sent.id).state).toBe('returned');
      expect(phone.getItem(queued.id).state).toMatch(/queued|sending/);
      expect(phone.select(selectDownloadSettings).isMobileDataAllowed).toBe(
        true,
      );
    });

    test('the downloaded document opens offline', async () => {
      const { id, text } = manifest.expected.file;
      const phone = await startOfflinePhone();
      expect(readDiskText(phone.disk)).not.toContain(text);

      await phone.dispatch(openFile(phone.select(selectRecord, 'file', id)));

      expect(phone.controls.openedFiles).toHaveLength(1);
      expect(readDiskText(phone.disk)).toContain(text);
    });

    test('the draft opens with its photo, and can be sent', async () => {
      const { draft } = manifest.expected;
      const phone = await startOfflinePhone();
      expect(phone.getItem(draft.id).title).toBe(draft.values.customer);

      const { values } = await phone.dispatch(openDraft(draft.id));
      expect(values).toEqual(draft.values);
      await expectBlobs(phone, draft.blobs);

      await phone.dispatch(submitDraft(draft.id));
      phone.setOnline(true);
      await phone.waitForState(draft.id, 'sent');
      await expectSubmission(adminPortal, draft);
    });

    test('the queued submission is sent with the stored token', async () => {
      const { queued } = manifest.expected;
      const phone = await startOfflinePhone();

      phone.setOnline(true);

      await phone.waitForState(queued.id, 'sent');
      await expectSubmission(adminPortal, queued);
    });
  });
});
