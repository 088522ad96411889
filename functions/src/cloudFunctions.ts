import type { Clock } from '@ekimae/contract/clock';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { createAlertTriggers } from './alerts/triggers';
import { createApis } from './apis';
import { type Backend, createBackend } from './backend';
import { readConfig, RIDER_API_SECRETS } from './config';
import { createMemberTriggers } from './members/triggers';
import { createPushTriggers } from './push/triggers';
import { createRealtimeTriggers } from './realtime/triggers';
import { REGION } from './region';

/** Declares every deployed function. The backend is created on the first invocation. */
export function createCloudFunctions(clock: Clock) {
  let backend: Backend | undefined;
  let apis: ReturnType<typeof createApis> | undefined;

  function getBackend(): Backend {
    if (backend) return backend;
    const app = initializeApp();
    const config = readConfig(process.env);
    backend = createBackend({
      firestore: getFirestore(app),
      auth: getAuth(app),
      clock,
      config,
      logger,
    });
    return backend;
  }

  const getApis = () => (apis ??= createApis(getBackend()));

  return {
    riderApi: onRequest(
      { region: REGION, memory: '1GiB', concurrency: 500, secrets: RIDER_API_SECRETS },
      (request, response) => getApis().riderApi(request, response),
    ),
    operatorApi: onRequest(
      { region: REGION, memory: '1GiB', timeoutSeconds: 540 },
      (request, response) => getApis().operatorApi(request, response),
    ),
    realtime: createRealtimeTriggers(getBackend),
    push: createPushTriggers(getBackend),
    alerts: createAlertTriggers(getBackend),
    members: createMemberTriggers(getBackend),
  };
}
