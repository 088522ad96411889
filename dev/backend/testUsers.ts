import { randomUUID } from 'node:crypto';

import axios from 'axios';
import { getAuth } from 'firebase-admin/auth';

import { getEmulatorAdminApp } from './adminApp';
import { EMULATOR_API_KEY, EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from './emulatorSettings';

export interface TestUser {
  userId: string;
  email: string;
  password: string;
  idToken: string;
}

const IDENTITY_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}/identitytoolkit.googleapis.com/v1`;

export async function fetchIdToken(email: string, password: string): Promise<string> {
  const response = await axios.post<{ idToken: string }>(
    `${IDENTITY_URL}/accounts:signInWithPassword?key=${EMULATOR_API_KEY}`,
    { email, password, returnSecureToken: true },
    { proxy: false },
  );
  return response.data.idToken;
}

/** Creates a user in the Auth emulator and signs in. The user has no member record. */
export async function createTestUser({
  email = `${randomUUID()}@example.test`,
  password = 'test-password-1',
  isOperator = false,
} = {}): Promise<TestUser> {
  const auth = getAuth(getEmulatorAdminApp(PROJECT_ID));
  const { uid } = await auth.createUser({ email, password, emailVerified: true });
  if (isOperator) await auth.setCustomUserClaims(uid, { operator: true });
  return { userId: uid, email, password, idToken: await fetchIdToken(email, password) };
}
