import { sessionEnded, startFailed } from '../../Redux/sessionSlice';
import {
  computeAccountId,
  deleteCredentials,
  readSession,
} from '../../Storage/credentialStorage';
import { reportUnexpectedError } from '../background';
import { stopApp } from './endSession';
import { openSession } from './openSession';
import { isNewInstallation, readLastServerUrl } from './serverAddress';

/** iOS keeps the keychain when an app is deleted, so a new installation clears it. */
const readInstalledSession = async platform => {
  const { crypto, secureStorage } = platform;
  const session = await readSession(secureStorage);
  if (!session || !(await isNewInstallation(platform))) {
    return session;
  }
  const { serverUrl, user } = session;
  await deleteCredentials(
    secureStorage,
    await computeAccountId(crypto, serverUrl, user.id),
  );
  return null;
};

/** Restores the stored session, without the network. Call it again to retry. */
export const startApp =
  () =>
  async (dispatch, getState, { platform, services }) => {
    try {
      await dispatch(stopApp());
      await platform.files?.clearCache();
      const session = await readInstalledSession(platform);
      if (session) {
        await dispatch(openSession(session));
      } else {
        dispatch(
          sessionEnded({ serverUrl: await readLastServerUrl(platform) }),
        );
      }
    } catch (error) {
      reportUnexpectedError(platform, services.sessionSignal, error);
      dispatch(startFailed());
    }
  };
