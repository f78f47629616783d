import { setTimeout as sleep } from 'node:timers/promises';
import { createFieldTeam } from '../testing/phoneFixture';
import { startServer } from '../testing/servers';
import { startCluster } from './cluster';
import { createRandom } from './createRandom';
import { startOfficeWriters } from './officeWriters';
import { startSimulatedPhone } from './simulatedPhone';
import { countSubmissions, isPhoneConsistent } from './verifyResults';

const FAULT_NAMES = [
  'dropped_request',
  'dropped_response',
  'delayed_request',
  'delayed_response',
  'expired_token',
  'phone_restart',
  'killed_replica',
  'database_disconnect',
];
const MIN_SERVER_FAULT_INTERVAL_MS = 1000;
const DRAIN_TIMEOUT_MS = 180_000;

const createFaultLog = () => {
  const counts = Object.fromEntries(
    FAULT_NAMES.map(name => [`${name}_count`, 0]),
  );
  return {
    isEnabled: false,
    counts,
    record: name => {
      counts[`${name}_count`] += 1;
    },
    hasEveryFault: () => Object.values(counts).every(count => count > 0),
  };
};

const injectServerFaults = async (cluster, faults, random) => {
  const pause = () =>
    sleep(
      MIN_SERVER_FAULT_INTERVAL_MS +
        random.getInteger(2 * MIN_SERVER_FAULT_INTERVAL_MS),
    );
  while (faults.isEnabled) {
    await cluster.killAndRestartReplica(random.getInteger(cluster.urls.length));
    faults.record('killed_replica');
    await pause();
    await cluster.cutDatabaseConnections();
    faults.record('database_disconnect');
    await pause();
  }
};

/** The faults go on while the outbox empties, with no help but the password. */
const runUser = async (user, formId, submissionCount, faults) => {
  const submitted = [];
  while (submitted.length < submissionCount) {
    submitted.push(await user.submitForm(formId));
    await user.pause();
  }
  const isSending = () =>
    user.listUnsentItems().some(item => item.state !== 'failed');
  const deadline = Date.now() + DRAIN_TIMEOUT_MS;
  while ((isSending() || !faults.hasEveryFault()) && Date.now() < deadline) {
    await sleep(MIN_SERVER_FAULT_INTERVAL_MS / 4);
    await user.pause();
  }
  return submitted;
};

const runScenario = async (
  { seed, phoneCount, submissionCount },
  registerCleanUp,
) => {
  const server = await startServer();
  registerCleanUp(server.stop);
  const { tenant, group, form } = await createFieldTeam(server.url);
  registerCleanUp(tenant.stop);
  const cluster = await startCluster(server);
  registerCleanUp(cluster.stop);

  const faults = createFaultLog();
  const replicaUrls = cluster.urls;
  const users = [];
  for (let index = 0; index < phoneCount; index += 1) {
    const user = await startSimulatedPhone({
      account: await tenant.createMember({ groupIds: [group.id] }),
      replicaUrls,
      faults,
      userRandom: createRandom(`${seed}:user:${index}`),
      networkRandom: createRandom(`${seed}:network:${index}`),
    });
    registerCleanUp(user.phone.stop);
    users.push(user);
  }

  const stopWriters = await startOfficeWriters({
    tenant,
    group,
    replicaUrls,
    seed,
  });
  faults.isEnabled = true;
  const serverFaults = injectServerFaults(
    cluster,
    faults,
    createRandom(`${seed}:server`),
  );
  const stopFaults = async () => {
    faults.isEnabled = false;
    await serverFaults;
  };
  registerCleanUp(stopWriters);
  registerCleanUp(stopFaults);
  const submitted = await Promise.all(
    users.map((user, index) =>
      runUser(
        user,
        form.id,
        Math.ceil((submissionCount - index) / phoneCount),
        faults,
      ),
    ),
  );
  const writeCount = await stopWriters();
  await stopFaults();

  const unsentItems = users.flatMap(user => user.listUnsentItems());
  let divergedCount = 0;
  for (const user of users) {
    divergedCount += (await isPhoneConsistent(user)) ? 0 : 1;
  }
  const unexpectedErrors = users.flatMap(user => user.listUnexpectedErrors());
  return {
    faults: { ...faults.counts, office_write_count: writeCount },
    phones: {
      unsent_count: unsentItems.length,
      diverged_phone_count: divergedCount,
      unexpected_error_count: unexpectedErrors.length,
    },
    submissions: await countSubmissions(tenant.app, submitted.flat()),
    problems: [
      ...unsentItems.map(item => `${item.state}: ${item.errorCode}`),
      ...unexpectedErrors,
    ],
  };
};

/**
 * Sends submissions from simulated phones to two replicas while faults are
 * injected, and resolves to the counted results. The seed fixes every random
 * decision, but not the timing of the processes.
 *
 * @param {{ seed: string, phoneCount: number, submissionCount: number }} options
 */
export const runFaultInjection = async options => {
  const cleanUpFunctions = [];
  try {
    return await runScenario(options, cleanUp =>
      cleanUpFunctions.unshift(cleanUp),
    );
  } finally {
    for (const cleanUp of cleanUpFunctions) {
      await cleanUp();
    }
  }
};
