import type { Request, RequestHandler } from 'express';
import { type Auth, type DecodedIdToken, FirebaseAuthError } from 'firebase-admin/auth';

import { HttpError } from './HttpError';

const REJECTED_TOKEN_CODES = new Set([
  'auth/argument-error',
  'auth/invalid-id-token',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
]);

/** Verifies the request's Firebase ID token, including revocation. Answers 401 without one. */
export async function verifyIdToken(auth: Auth, request: Request): Promise<DecodedIdToken> {
  const idToken = request.get('authorization')?.match(/^Bearer (.+)$/i)?.[1];
  if (!idToken) {
    throw new HttpError(401, 'unauthenticated', 'The Authorization header has no Bearer token.');
  }
  try {
    return await auth.verifyIdToken(idToken, true);
  } catch (error) {
    if (error instanceof FirebaseAuthError && REJECTED_TOKEN_CODES.has(error.code)) {
      throw new HttpError(401, 'unauthenticated', `The ID token was rejected (${error.code}).`);
    }
    throw error;
  }
}

export function requireOperator(auth: Auth): RequestHandler {
  return async (request, _response, next) => {
    const token = await verifyIdToken(auth, request);
    if (token.operator !== true) {
      throw new HttpError(403, 'forbidden', `User ${token.uid} does not have the operator role.`);
    }
    next();
  };
}
