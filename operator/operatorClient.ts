import { randomUUID } from 'node:crypto';

import { errorResponseSchema } from '@ekimae/contract/errors';
import axios, { type AxiosError, type AxiosInstance } from 'axios';
import { deleteApp, type FirebaseError, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from 'firebase/auth';

import type { CliSettings } from './settings';

/** A little longer than operatorApi's own timeout. */
const REQUEST_TIMEOUT_MS = 550_000;

/** Signs in, and returns a client whose errors carry the server's message. */
export async function createOperatorClient(settings: CliSettings): Promise<AxiosInstance> {
  const client = axios.create({
    baseURL: settings.EKIMAE_OPERATOR_API_URL,
    headers: { Authorization: `Bearer ${await signIn(settings)}` },
    timeout: REQUEST_TIMEOUT_MS,
    // A redirect would turn an upload into a GET.
    maxRedirects: 0,
  });
  client.interceptors.response.use(undefined, (error: AxiosError) => {
    throw new Error(describeFailure(error, settings.EKIMAE_OPERATOR_API_URL), { cause: error });
  });
  return client;
}

/** Returns an ID token. */
async function signIn(settings: CliSettings): Promise<string> {
  const { EKIMAE_OPERATOR_EMAIL: email, EKIMAE_OPERATOR_PASSWORD: password } = settings;
  const app = initializeApp({ apiKey: settings.EKIMAE_FIREBASE_API_KEY }, randomUUID());
  try {
    const auth = getAuth(app);
    if (settings.EKIMAE_AUTH_EMULATOR_URL) {
      connectAuthEmulator(auth, settings.EKIMAE_AUTH_EMULATOR_URL, { disableWarnings: true });
    }
    const { user } = await signInWithEmailAndPassword(auth, email, password);
    return await user.getIdToken();
  } catch (error) {
    const { code } = error as FirebaseError;
    const advice =
      code === 'auth/network-request-failed'
        ? 'Firebase Authentication could not be reached.'
        : 'Check the e-mail address, the password and the API key.';
    throw new Error(`Signing in as ${email} failed (${code}). ${advice}`, { cause: error });
  } finally {
    await deleteApp(app);
  }
}

function describeFailure({ response, code, message }: AxiosError, apiUrl: string): string {
  if (!response) return `No response from ${apiUrl} (${message || code}).`;
  // The platform answers some failures itself, with HTML or plain text.
  const body = errorResponseSchema.safeParse(response.data);
  return (
    body.data?.error.message ?? `${apiUrl} answered ${response.status} ${response.statusText}.`
  );
}
