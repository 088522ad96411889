import { FirebaseError } from 'firebase/app';

import type { NoticeProps } from '@/components/Notice';
import { getErrorCode } from '@/services/api/ApiError';

type Wording = Pick<NoticeProps, 'title' | 'message'>;

/** Production hides which part was wrong, and the Auth emulator does not. */
const WRONG_CREDENTIAL_CODES = [
  'auth/invalid-credential',
  'auth/wrong-password',
  'auth/user-not-found',
];

const TOO_MANY_TRIES = { title: 'Too many tries', message: 'Please wait a while and try again.' };

const WORDINGS: Record<string, Wording> = {
  timeout: {
    title: 'This is taking longer than usual',
    message: "What you've typed is still here.",
  },
  rate_limited: TOO_MANY_TRIES,
  'auth/too-many-requests': TOO_MANY_TRIES,
  address_locked: {
    title: 'Too many wrong codes',
    message: 'For your safety, this address is locked for up to 24 hours.',
  },
  already_registered: { title: 'This address already has an account', message: 'Sign in instead.' },
  not_a_member: {
    title: "This account isn't a membership",
    message: 'Register to collect stamps and use coupons.',
  },
  'auth/user-disabled': {
    title: 'This account is suspended',
    message: 'Please contact the railway.',
  },
  'auth/password-does-not-meet-requirements': {
    title: 'Your password needs changing',
    message: 'Choose "Forgot password?" to set a new one.',
  },
};

/** Refusals of a code, which appear beside its field. */
const CODE_FIELD_ERRORS: Record<string, string> = {
  code_incorrect: "That code isn't right. Check the newest e-mail.",
  code_expired: 'That code has expired. Ask for a new one.',
  code_locked: 'Too many wrong tries. Ask for a new code.',
  code_used: 'That code has been used. Sign in, or ask for a new one.',
};

/** The code of a FirebaseError or an ApiError, or an empty string. */
export function getAuthErrorCode(error: unknown): string {
  return (error instanceof FirebaseError ? error.code : getErrorCode(error)) ?? '';
}

export function isWrongCredentialError(error: unknown): boolean {
  return WRONG_CREDENTIAL_CODES.includes(getAuthErrorCode(error));
}

export function findCodeFieldError(error: unknown): string | undefined {
  return CODE_FIELD_ERRORS[getAuthErrorCode(error)];
}

export function describeAuthError(error: unknown): Wording {
  return (
    WORDINGS[getAuthErrorCode(error)] ?? {
      title: 'Try again later',
      message: "We couldn't reach the railway just now.",
    }
  );
}
