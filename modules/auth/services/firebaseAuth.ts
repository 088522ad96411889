import { initializeApp } from 'firebase/app';
import { type Auth, connectAuthEmulator, initializeAuth } from 'firebase/auth';

import type { FirebaseSettings } from '@/services/Services';

let auth: Auth | undefined;

/** Starts Firebase on first use, and resolves once it has restored the stored user. */
export async function loadAuth(settings: FirebaseSettings): Promise<Auth> {
  const persistence = await settings.getAuthPersistence();
  if (!auth) {
    auth = initializeAuth(initializeApp(settings.options), { persistence });
    if (settings.authEmulatorUrl) {
      connectAuthEmulator(auth, settings.authEmulatorUrl, { disableWarnings: true });
    }
  }
  await auth.authStateReady();
  return auth;
}
