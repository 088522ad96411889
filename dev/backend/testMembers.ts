import type { BackendContext } from '@/functions/src/context';
import { createMemberRecord } from '@/functions/src/members/memberRecords';

import { createTestUser, type TestUser } from './testUsers';

export interface TestMember extends TestUser {
  /** An axios request config that signs the member in. */
  config: { headers: { Authorization: string } };
}

/** Creates a signed-in member without going through registration. */
export async function createTestMember(
  context: Pick<BackendContext, 'firestore' | 'clock'>,
  nickname = 'Rider',
): Promise<TestMember> {
  const user = await createTestUser();
  await createMemberRecord(context, { ...user, nickname, birthYear: 1990 });
  return { ...user, config: { headers: { Authorization: `Bearer ${user.idToken}` } } };
}
