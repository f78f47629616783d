import { sessionEnded, startFailed } from '../../Redux/sessionSlice';
import { readSession } from '../../Storage/credentialStorage';
import { reportUnexpectedError } from '../background';
import { stopApp } from './endSession';
import { openSession } from './openSession';
import { readLastServerUrl } from './serverAddress';

/** Restores the stored session, without the network. Call it again to retry. */
export const startApp =
  () =>
  async (dispatch, getState, { platform, services }) => {
    try {
      await dispatch(stopApp());
      await platform.files?.clearCache();
      const session = await readSession(platform.secureStorage);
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
