import { isDeepStrictEqual } from 'node:util';
import { syncNow } from '../../src/Controllers/sync';
import { selectPermissions } from '../../src/Redux/selectors';
import {
  readStoredPhotos,
  readStoredSubmissions,
} from '../testing/readStoredSubmissions';
import { startTestPhone } from '../testing/testPhone';
import { waitUntil } from '../testing/waitUntil';

const isIntact = async (app, stored, expected) => {
  if (stored.payload?.values.customer !== expected.customer) {
    return false;
  }
  const photos = await readStoredPhotos(app, stored).catch(() => []);
  return (
    photos.length === expected.photos.length &&
    photos.every((photo, index) => expected.photos[index].equals(photo))
  );
};

/** Compares what the server has stored with what the users have submitted. */
export const countSubmissions = async (app, submitted) => {
  const stored = await readStoredSubmissions(app);
  const storedById = new Map(stored.map(record => [record.id, record]));
  const found = submitted.filter(({ id }) => storedById.has(id));
  let corruptCount = 0;
  for (const expected of found) {
    if (!(await isIntact(app, storedById.get(expected.id), expected))) {
      corruptCount += 1;
    }
  }
  return {
    submitted_count: submitted.length,
    stored_count: stored.length,
    lost_count: submitted.length - found.length,
    duplicate_count: stored.length - found.length,
    corrupt_count: corruptCount,
  };
};

const readSyncedState = phone => ({
  records: phone.getState().records,
  permissions: new Set(
    phone.select(selectPermissions).map(entry => JSON.stringify(entry)),
  ),
});

/** Reports whether a phone equals a first sync, in memory and after a restart. */
export const isPhoneConsistent = async ({
  phone,
  account,
  enterPasswordIfAsked,
  restartApp,
}) => {
  const syncAndRead = async () => {
    await waitUntil(async () => {
      await enterPasswordIfAsked();
      return phone.dispatch(syncNow());
    });
    return readSyncedState(phone);
  };
  const freshPhone = await startTestPhone({ serverUrl: account.serverUrl });
  await freshPhone.signIn(account);
  const expected = readSyncedState(freshPhone);
  await freshPhone.stop();

  const stateInMemory = await syncAndRead();
  await restartApp();
  return [stateInMemory, await syncAndRead()].every(actual =>
    isDeepStrictEqual(actual, expected),
  );
};
