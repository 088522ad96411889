import { EMULATOR_API_KEY } from './emulatorSettings';
import { getLocalUrls } from './localUrls';

/** The variables that sign the staff CLI in to the local backend. */
export function getOperatorEnvironment(login: { email: string; password: string }) {
  const { operatorApiUrl, authEmulatorUrl } = getLocalUrls();
  return {
    EKIMAE_OPERATOR_API_URL: operatorApiUrl,
    EKIMAE_AUTH_EMULATOR_URL: authEmulatorUrl,
    EKIMAE_FIREBASE_API_KEY: EMULATOR_API_KEY,
    EKIMAE_OPERATOR_EMAIL: login.email,
    EKIMAE_OPERATOR_PASSWORD: login.password,
  };
}
