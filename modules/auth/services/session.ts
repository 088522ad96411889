import { memberSchema } from '@ekimae/contract/member';
import type { AxiosRequestConfig } from 'axios';
import { signOut, type User } from 'firebase/auth';
import type { z } from 'zod';

import { ApiError } from '@/services/api/ApiError';
import { removeCachedQueries } from '@/services/api/createCachedQuery';
import type { Services } from '@/services/Services';
import { showToast } from '@/store/useToastStore';

import { getAuthErrorCode } from './authErrors';
import { loadAuth } from './firebaseAuth';
import { clearAuthDraft } from '../store/useAuthDraftStore';
import { useSessionStore } from '../store/useSessionStore';

/** The prefix of every query that holds a member's data. */
export const MEMBER_KEY = ['member'] as const;

/** The account was deleted or suspended, or its password was changed. */
const REVOKED_SESSION_CODES = [
  'unauthenticated',
  'not_a_member',
  'auth/user-token-expired',
  'auth/invalid-user-token',
  'auth/user-disabled',
];

async function requestAsUser<Value>(
  { api }: Services,
  user: User | null,
  config: AxiosRequestConfig,
  schema: z.ZodType<Value>,
): Promise<Value> {
  if (!user) throw new ApiError('unauthenticated', 'Firebase has no current user.', 401);
  const sendRequest = async (forceRefresh: boolean) => {
    const headers = { Authorization: `Bearer ${await user.getIdToken(forceRefresh)}` };
    return api.request({ ...config, headers }, schema);
  };
  // The SDK judges a token's expiry by the phone's clock, so it can send an expired one.
  return sendRequest(false).catch((error: unknown) => {
    if (getAuthErrorCode(error) !== 'unauthenticated') throw error;
    return sendRequest(true);
  });
}

/** Sends the ID token with a request, and ends the session if it turns out to be revoked. */
export async function requestAsMember<Value>(
  services: Services,
  config: AxiosRequestConfig,
  schema: z.ZodType<Value>,
): Promise<Value> {
  const { currentUser } = await loadAuth(services.firebase);
  try {
    return await requestAsUser(services, currentUser, config, schema);
  } catch (error) {
    const isRevoked = REVOKED_SESSION_CODES.includes(getAuthErrorCode(error));
    if (isRevoked && useSessionStore.getState().member) {
      showToast("You've been signed out. Sign in again to continue.");
      await endSession(services);
    }
    throw error;
  }
}

/** Makes a Firebase user the app's member, or signs it out again if that fails. */
export async function startSession(services: Services, user: User): Promise<void> {
  try {
    const member = await requestAsUser(services, user, { url: '/v1/member' }, memberSchema);
    await removeCachedQueries(services, MEMBER_KEY);
    useSessionStore.setState({ member });
    clearAuthDraft();
  } catch (error) {
    await signOut(await loadAuth(services.firebase));
    throw error;
  }
}

/** Needs no connection. Favourites and settings belong to the phone, and stay. */
export async function endSession(services: Services): Promise<void> {
  useSessionStore.setState({ member: null });
  await removeCachedQueries(services, MEMBER_KEY);
  await signOut(await loadAuth(services.firebase));
}
