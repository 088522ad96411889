import { type Member, memberSchema, type MemberUpdate } from '@ekimae/contract/member';
import type { AxiosRequestConfig } from 'axios';
import {
  EmailAuthProvider,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import { z } from 'zod';

import type { Services } from '@/services/Services';

import { getAuthErrorCode } from './authErrors';
import { loadAuth } from './firebaseAuth';
import { endSession, requestAsMember, startSession } from './session';
import { useSessionStore } from '../store/useSessionStore';
import type { Credentials } from '../validation/formSchemas';

export async function signIn(services: Services, { email, password }: Credentials): Promise<void> {
  const auth = await loadAuth(services.firebase);
  const { user } = await signInWithEmailAndPassword(auth, email, password);
  await startSession(services, user);
}

/** Resolves whether or not `email` has an account. */
export async function requestPasswordReset(services: Services, email: string): Promise<void> {
  try {
    await sendPasswordResetEmail(await loadAuth(services.firebase), email);
  } catch (error) {
    if (getAuthErrorCode(error) !== 'auth/user-not-found') throw error;
  }
}

async function requestProfile(services: Services, config: AxiosRequestConfig): Promise<Member> {
  const member = await requestAsMember(services, { ...config, url: '/v1/member' }, memberSchema);
  // A response that arrives after sign-out must not restore the session.
  if (useSessionStore.getState().member?.userId === member.userId) {
    useSessionStore.setState({ member });
  }
  return member;
}

export function refreshProfile(services: Services): Promise<Member> {
  return requestProfile(services, { method: 'GET' });
}

export function updateProfile(services: Services, update: MemberUpdate): Promise<Member> {
  return requestProfile(services, { method: 'PATCH', data: update });
}

export async function deleteAccount(services: Services, password: string): Promise<void> {
  // If an earlier attempt succeeded but its response was lost, this ends the session. Without it,
  // Firebase would report the missing user as a wrong password.
  await refreshProfile(services);
  const { currentUser: user } = await loadAuth(services.firebase);
  if (!user?.email) throw new Error('Firebase has no current user with an e-mail address.');
  await reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password));
  await requestAsMember(services, { method: 'DELETE', url: '/v1/member' }, z.object({}));
  await endSession(services);
}
