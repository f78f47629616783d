import { setTimeout as sleep } from 'node:timers/promises';
import {
  openDraft,
  saveDraft,
  submitDraft,
} from '../../src/Controllers/drafts';
import { renewSession } from '../../src/Controllers/session';
import {
  selectIsSessionExpired,
  selectOutboxItems,
} from '../../src/Redux/selectors';
import { startTestPhone } from '../testing/testPhone';

const CLOCK_SPEED = 100;
const DROP_PROBABILITY = 0.05;
const DELAY_PROBABILITY = 0.1;
const MAX_DELAY_MS = 200;
const RESTART_PROBABILITY = 0.04;
const LARGE_PHOTO_PROBABILITY = 0.01;
const LARGE_PHOTO_BYTES = 1_200_000;
const MAX_PHOTO_BYTES = 20_000;
const MAX_PAUSE_MS = 100;

/** The app's real backoff runs on this clock, so 10 minutes last 6 seconds. */
const createFastClock = () => {
  const startTimeMs = Date.now();
  return {
    now: () => startTimeMs + (Date.now() - startTimeMs) * CLOCK_SPEED,
    setTimeout: (callback, delayMs) =>
      setTimeout(callback, delayMs / CLOCK_SPEED),
    clearTimeout: timer => clearTimeout(timer),
  };
};

/** Acts as a load balancer on a bad network. */
const createFaultyNetwork = (random, replicaUrls, faults) => {
  const disturbMessage = async name => {
    if (faults.isEnabled && random.isDrawn(DELAY_PROBABILITY)) {
      faults.record(`delayed_${name}`);
      await sleep(random.getInteger(MAX_DELAY_MS));
    }
    if (faults.isEnabled && random.isDrawn(DROP_PROBABILITY)) {
      faults.record(`dropped_${name}`);
      throw new Error(`${name} dropped`);
    }
  };
  return async ({ request, config, forward }) => {
    // Without renewal, each token expires on the server.
    if (request === 'POST /auth/renew') {
      throw new Error('renewal dropped');
    }
    config.baseURL = random.pickItem(replicaUrls);
    await disturbMessage('request');
    const response = await forward();
    await disturbMessage('response');
    return response;
  };
};

const createPhotos = random =>
  Array.from({ length: 1 + random.getInteger(3) }, () =>
    random.getBytes(
      random.isDrawn(LARGE_PHOTO_PROBABILITY)
        ? LARGE_PHOTO_BYTES
        : 1 + random.getInteger(MAX_PHOTO_BYTES),
    ),
  );

/**
 * Starts a phone with the app's real controllers and storage, and its user.
 *
 * @param {object} options
 * @param {object} options.account
 * @param {string[]} options.replicaUrls
 * @param {object} options.faults Switches and counts the faults.
 * @param {object} options.userRandom Decides what the user does.
 * @param {object} options.networkRandom Decides what the network does.
 */
export const startSimulatedPhone = async ({
  account,
  replicaUrls,
  faults,
  userRandom,
  networkRandom,
}) => {
  const phone = await startTestPhone({
    serverUrl: account.serverUrl,
    clock: createFastClock(),
    isLive: true,
  });
  await phone.signIn(account);
  phone.interceptRequests(
    createFaultyNetwork(networkRandom, replicaUrls, faults),
  );
  const unexpectedErrors = [];

  const restartApp = async () => {
    unexpectedErrors.push(...phone.controls.capturedErrors);
    await phone.restart();
  };

  const restartSometimes = async () => {
    if (userRandom.isDrawn(RESTART_PROBABILITY)) {
      faults.record('phone_restart');
      await restartApp();
    }
  };

  const enterPasswordIfAsked = async () => {
    if (phone.select(selectIsSessionExpired)) {
      // If the network drops the attempt, the prompt stays and the user tries again.
      await phone.dispatch(renewSession(account)).then(
        () => faults.record('expired_token'),
        () => {},
      );
    }
  };

  const pause = async () => {
    await sleep(userRandom.getInteger(MAX_PAUSE_MS));
    await enterPasswordIfAsked();
    await restartSometimes();
  };

  return {
    phone,
    account,
    enterPasswordIfAsked,
    restartApp,
    pause,
    listUnexpectedErrors: () => [
      ...unexpectedErrors,
      ...phone.controls.capturedErrors,
    ],
    listUnsentItems: () =>
      phone.select(selectOutboxItems).filter(item => item.state !== 'sent'),

    /** Fills and submits one form, and resolves to what the server must store. */
    submitForm: async formId => {
      const values = {
        customer: userRandom.getBytes(12).toString('hex'),
        photos: createPhotos(userRandom),
      };
      const id = await phone.fillDraft(formId, values);
      await phone.dispatch(saveDraft(id));
      await restartSometimes();
      await phone.dispatch(openDraft(id));
      await phone.dispatch(submitDraft(id));
      return { id, ...values };
    },
  };
};
