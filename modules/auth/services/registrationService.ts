import {
  type Registration,
  registrationResponseSchema,
  RESEND_WAIT_SECONDS,
} from '@ekimae/contract/member';
import { signInWithCustomToken } from 'firebase/auth';

import { ApiError, getErrorCode } from '@/services/api/ApiError';
import type { Services } from '@/services/Services';

import { signIn } from './accountService';
import { isWrongCredentialError } from './authErrors';
import { loadAuth } from './firebaseAuth';
import { startSession } from './session';
import { useAuthDraftStore } from '../store/useAuthDraftStore';

const REQUEST_CONFIG = { method: 'POST', timeout: 15_000 };

export async function requestCode({ api, clock }: Services, email: string): Promise<void> {
  let waitSeconds = RESEND_WAIT_SECONDS;
  try {
    await api.send({ ...REQUEST_CONFIG, url: '/v1/registration/code', data: { email } });
  } catch (error) {
    // A code was sent a moment ago, perhaps by a request that timed out, and is still valid.
    if (!(error instanceof ApiError && error.code === 'resend_too_soon')) throw error;
    waitSeconds = error.retryAfterSeconds ?? waitSeconds;
  }
  useAuthDraftStore.setState({ resendAtMs: clock.getNowMs() + waitSeconds * 1000 });
}

export async function completeRegistration(
  services: Services,
  registration: Registration,
  code: string,
): Promise<void> {
  try {
    const { customToken } = await services.api.request(
      { ...REQUEST_CONFIG, url: '/v1/registration', data: { ...registration, code } },
      registrationResponseSchema,
    );
    const { user } = await signInWithCustomToken(await loadAuth(services.firebase), customToken);
    await startSession(services, user);
  } catch (error) {
    if (getErrorCode(error) !== 'code_used') throw error;
    // An earlier attempt created the account, and its response was lost.
    await signIn(services, registration).catch((signInError: unknown) => {
      throw isWrongCredentialError(signInError) ? error : signInError;
    });
  }
}
