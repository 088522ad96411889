import {
  codeRequestSchema,
  codeSchema,
  createRegistrationSchema,
  memberUpdateSchema,
  type RegistrationResponse,
} from '@ekimae/contract/member';
import { Router } from 'express';

import type { Backend } from '../backend';
import { deleteMemberData, getMemberReference, requireMember } from './memberRecords';
import { RegistrationService } from './RegistrationService';
import { verifyIdToken } from '../http/authentication';
import type { FeatureRoutes } from '../http/FeatureRoutes';
import { HttpError } from '../http/HttpError';
import { parseInput } from '../http/request';
import { getClientAddress } from '../rateLimit/clientAddress';
import { withFirestoreTimeout } from '../storage/withFirestoreTimeout';

const MAX_SIGN_IN_AGE_SECONDS = 300;

export function createMemberRoutes(backend: Backend): FeatureRoutes {
  const registrations = new RegistrationService(backend);
  const rider = Router();

  rider.post('/v1/registration/code', async (request, response) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    await registrations.sendCode(email, getClientAddress(request));
    response.status(202).json({});
  });

  rider.post('/v1/registration', async (request, response) => {
    const schema = createRegistrationSchema(backend.clock.getNowMs()).extend({ code: codeSchema });
    const { code, ...registration } = parseInput(schema, request.body);
    const customToken = await registrations.register(registration, code, getClientAddress(request));
    response.status(201).json({ customToken } satisfies RegistrationResponse);
  });

  rider.get('/v1/member', async (request, response) => {
    response.json(await requireMember(backend, request));
  });

  rider.patch('/v1/member', async (request, response) => {
    const member = await requireMember(backend, request);
    const update = parseInput(memberUpdateSchema, request.body);
    await getMemberReference(backend.firestore, member.userId).update(update);
    response.json({ ...member, ...update });
  });

  rider.delete('/v1/member', async (request, response) => {
    const token = await verifyIdToken(backend.auth, request);
    // Firebase Auth sets `auth_time`, so it is compared with real time and not with backend.clock.
    if (Date.now() / 1000 - token.auth_time > MAX_SIGN_IN_AGE_SECONDS) {
      const message = `Deletion needs a sign-in within the last ${MAX_SIGN_IN_AGE_SECONDS} s.`;
      throw new HttpError(401, 'recent_sign_in_required', message);
    }
    // The user goes first: from then on, the onDelete trigger finishes an interrupted deletion.
    await backend.auth.deleteUser(token.uid);
    await withFirestoreTimeout(deleteMemberData(backend.firestore, token.uid)).catch((error) =>
      backend.logger.warn(`Deleting the data of user ${token.uid} failed`, error),
    );
    response.json({});
  });

  return { rider };
}
