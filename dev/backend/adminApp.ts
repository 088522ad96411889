import { type App, getApps, initializeApp } from 'firebase-admin/app';

import { EMULATOR_PORTS, LOOPBACK_HOST } from './emulatorSettings';

/** An Admin SDK app for `projectId` that can only reach the local emulators. */
export function getEmulatorAdminApp(projectId: string): App {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`;
  return getApps().find((app) => app.name === projectId) ?? initializeApp({ projectId }, projectId);
}
