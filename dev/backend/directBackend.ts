import { randomUUID } from 'node:crypto';

import axios, { type AxiosInstance } from 'axios';
import express from 'express';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createApis } from '@/functions/src/apis';
import { type Backend, createBackend } from '@/functions/src/backend';
import type { BackendConfig } from '@/functions/src/config';
import type { Logger } from '@/functions/src/context';

import { AdjustableClock } from '../AdjustableClock';
import { getEmulatorAdminApp } from './adminApp';
import { PROJECT_ID } from './emulatorSettings';
import { startHttpServer } from './httpServer';
import { createTestUser } from './testUsers';

interface DirectBackendOptions {
  /** Freezes the clock at this ISO time. */
  time?: string;
  config?: BackendConfig;
  /** The `firestoreProjectId` of another backend, to act as its second instance. */
  firestoreProjectId?: string;
  logger?: Logger;
}

export interface DirectBackend {
  backend: Backend;
  clock: AdjustableClock;
  firestoreProjectId: string;
  riderApiUrl: string;
  operatorApiUrl: string;
  operatorIdToken: string;
  /** Anonymous. Resolves for every status code. */
  rider: AxiosInstance;
  /** Signed in with the operator role. Resolves for every status code. */
  operator: AxiosInstance;
  stop(): Promise<void>;
}

const errorOnlyLogger: Logger = { info() {}, warn() {}, error: console.error };

/**
 * Serves both APIs from this process on a free loopback port, with an empty Firestore project of
 * its own. It needs the Auth and Firestore emulators, and runs no triggers.
 */
export async function startDirectBackend(
  options: DirectBackendOptions = {},
): Promise<DirectBackend> {
  const firestoreProjectId = options.firestoreProjectId ?? `demo-${randomUUID().slice(0, 8)}`;
  const clock = new AdjustableClock();
  if (options.time) clock.freezeAt(Date.parse(options.time));
  const backend = createBackend({
    firestore: getFirestore(getEmulatorAdminApp(firestoreProjectId)),
    auth: getAuth(getEmulatorAdminApp(PROJECT_ID)),
    clock,
    config: options.config ?? {},
    logger: options.logger ?? errorOnlyLogger,
  });
  const { riderApi, operatorApi } = createApis(backend);
  const { origin, stop } = await startHttpServer(
    express().use('/riderApi', riderApi).use('/operatorApi', operatorApi),
  );
  const { idToken } = await createTestUser({ isOperator: true });
  const createClient = (baseURL: string, headers = {}) =>
    axios.create({ baseURL, headers, proxy: false, validateStatus: null });

  return {
    backend,
    clock,
    firestoreProjectId,
    riderApiUrl: `${origin}/riderApi`,
    operatorApiUrl: `${origin}/operatorApi`,
    operatorIdToken: idToken,
    rider: createClient(`${origin}/riderApi`),
    operator: createClient(`${origin}/operatorApi`, { Authorization: `Bearer ${idToken}` }),
    stop,
  };
}
