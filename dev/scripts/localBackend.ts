import { setTimeout as sleep } from 'node:timers/promises';

import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createBackend } from '@/functions/src/backend';

import { getEmulatorAdminApp } from '../backend/adminApp';
import { CONTROL_PORT, PROJECT_ID, SMTP_PORT } from '../backend/emulatorSettings';
import { startHttpServer } from '../backend/httpServer';
import { getLocalUrls } from '../backend/localUrls';
import { startMailSink } from '../backend/mailSink';
import { SharedClock } from '../backend/SharedClock';
import { createTestUser, fetchIdToken } from '../backend/testUsers';
import { createControlServer } from '../control/controlServer';
import { isSampleNetwork, publishNetwork } from '../sample/publishNetwork';
import { createSampleTarget } from '../sample/SampleTarget';
import { createMessagePoster, TrainSimulator } from '../simulator/TrainSimulator';
import { TEST_OPERATOR } from '../testLogins';
import type { DevOptions } from './devOptions';
import { CLOCK_OFFSET_FILE } from './paths';
import { addCleanup } from './runScript';

/** Just over the age at which an instance reloads a CachedValue. */
const INSTANCE_RELOAD_MS = 2_100;

async function connectToEmulators(clock: SharedClock) {
  const adminApp = getEmulatorAdminApp(PROJECT_ID);
  const backend = createBackend({
    firestore: getFirestore(adminApp),
    auth: getAuth(adminApp),
    clock,
    config: {},
    logger: console,
  });
  const { idToken } = await createTestUser({ ...TEST_OPERATOR, isOperator: true });
  const target = createSampleTarget({ backend, ...getLocalUrls(), operatorIdToken: idToken });
  // An ID token expires after an hour, and this process can run for longer.
  target.operator.interceptors.request.use(async (request) => {
    const freshToken = await fetchIdToken(TEST_OPERATOR.email, TEST_OPERATOR.password);
    request.headers.setAuthorization(`Bearer ${freshToken}`);
    return request;
  });
  return { backend, target };
}

/** Publishes the network to the running emulators, and starts the servers around them. */
export async function startLocalBackend(options: DevOptions, listenHost: string) {
  const clock = new SharedClock(CLOCK_OFFSET_FILE);
  if (options.time !== undefined) clock.runFrom(options.time);
  const mailSink = await startMailSink(SMTP_PORT);
  addCleanup(mailSink.stop);
  const { backend, target } = await connectToEmulators(clock);
  const report = await publishNetwork(target, options);

  const postMessage = createMessagePoster(target.operator);
  const simulator = new TrainSimulator({ releases: backend.releases, clock, postMessage });
  await simulator.postSnapshot();
  addCleanup(simulator.start({ onError: (error) => console.error(`Train simulator: ${error}`) }));

  const controlApp = createControlServer({
    target,
    backend,
    simulator,
    mailSink,
    isSampleNetwork: isSampleNetwork(options),
    advanceClock: (durationMs) => clock.advanceBy(durationMs),
    waitUntilVisible: () => sleep(INSTANCE_RELOAD_MS),
  });
  const controlServer = await startHttpServer(controlApp, { host: listenHost, port: CONTROL_PORT });
  addCleanup(controlServer.stop);
  return report;
}
