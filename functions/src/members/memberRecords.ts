import type { Member } from '@ekimae/contract/member';
import { formatInstant } from '@ekimae/contract/serviceTime';
import type { Request } from 'express';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { BackendContext } from '../context';
import { verifyIdToken } from '../http/authentication';
import { HttpError } from '../http/HttpError';
import { withFirestoreTimeout } from '../storage/withFirestoreTimeout';

interface MemberDocument extends Omit<Member, 'userId'> {
  version: 1;
}

/** Everything that a member owns is stored under this document. */
export function getMemberReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection('members').doc(userId);
}

export async function findMember(firestore: Firestore, userId: string): Promise<Member | null> {
  const snapshot = await withFirestoreTimeout(getMemberReference(firestore, userId).get());
  if (!snapshot.exists) return null;
  const { email, nickname, birthYear, createdAt } = snapshot.data() as MemberDocument;
  return { userId, email, nickname, birthYear, createdAt };
}

export async function createMemberRecord(
  { firestore, clock }: Pick<BackendContext, 'firestore' | 'clock'>,
  { userId, email, nickname, birthYear }: Omit<Member, 'createdAt'>,
): Promise<Member> {
  const createdAt = formatInstant(clock.getNowMs());
  const document: MemberDocument = { version: 1, email, nickname, birthYear, createdAt };
  await getMemberReference(firestore, userId).create(document);
  return { userId, email, nickname, birthYear, createdAt };
}

/** Removes the record, stamps and holdings. Running it again is harmless. */
export function deleteMemberData(firestore: Firestore, userId: string): Promise<void> {
  return firestore.recursiveDelete(getMemberReference(firestore, userId));
}

/** The member whose ID token the request carries. Answers 401 or 403 otherwise. */
export async function requireMember(context: BackendContext, request: Request): Promise<Member> {
  const { uid } = await verifyIdToken(context.auth, request);
  const member = await findMember(context.firestore, uid);
  if (!member) throw new HttpError(403, 'not_a_member', `User ${uid} has no member record.`);
  return member;
}
