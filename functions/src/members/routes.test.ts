import { type DirectBackend, startDirectBackend } from '@/dev/backend/directBackend';
import { createTestMember, type TestMember } from '@/dev/backend/testMembers';
import { createTestUser } from '@/dev/backend/testUsers';

import { getMemberReference } from './memberRecords';
import { createMemberTriggers } from './triggers';

let server: DirectBackend;
let member: TestMember;

beforeAll(async () => {
  server = await startDirectBackend({ logger: { info() {}, warn() {}, error() {} } });
});
afterAll(() => server.stop());
beforeEach(async () => {
  member = await createTestMember(server.backend);
});
afterEach(() => jest.restoreAllMocks());

describe('GET /v1/member', () => {
  test('returns the member of the token, and forbids caching', async () => {
    const response = await server.rider.get('/v1/member?userId=other', member.config);

    expect(response.data).toMatchObject({ userId: member.userId, email: member.email });
    expect(response.headers['cache-control']).toBe('no-store');
  });

  test('answers 401 without a token', async () => {
    expect((await server.rider.get('/v1/member')).status).toBe(401);
  });

  test('answers 403 to a user without a member record', async () => {
    const headers = { Authorization: `Bearer ${(await createTestUser()).idToken}` };

    const response = await server.rider.get('/v1/member', { headers });

    expect([response.status, response.data.error.code]).toEqual([403, 'not_a_member']);
  });
});

describe('PATCH /v1/member', () => {
  test('stores the trimmed nickname', async () => {
    await server.rider.patch('/v1/member', { nickname: ' はるか ' }, member.config);

    expect((await server.rider.get('/v1/member', member.config)).data.nickname).toBe('はるか');
  });

  test('refuses any other field', async () => {
    const body = { nickname: 'Rider', email: 'other@example.test' };

    expect((await server.rider.patch('/v1/member', body, member.config)).status).toBe(400);
  });
});

describe('DELETE /v1/member', () => {
  async function storeMemberData({ userId }: TestMember) {
    const record = getMemberReference(server.backend.firestore, userId);
    const owned = [record.collection('stamps').doc('a:b'), record.collection('holdings').doc('c')];
    await Promise.all(owned.map((reference) => reference.create({ version: 1 })));
    return async () => {
      const snapshots = await server.backend.firestore.getAll(record, ...owned);
      return snapshots.filter(({ exists }) => exists).length;
    };
  }

  async function countUsers() {
    return (await server.backend.auth.getUsers([{ uid: member.userId }])).users.length;
  }

  test('removes the record, stamps, holdings and user', async () => {
    const countDocuments = await storeMemberData(member);

    await server.rider.delete('/v1/member', member.config);

    expect([await countDocuments(), await countUsers()]).toEqual([0, 0]);
  });

  test("keeps another member's data", async () => {
    const countOtherDocuments = await storeMemberData(await createTestMember(server.backend));

    await server.rider.delete('/v1/member', member.config);

    expect(await countOtherDocuments()).toBe(3);
  });

  test('is finished by the onDelete trigger when it is interrupted', async () => {
    const countDocuments = await storeMemberData(member);
    const { firestore } = server.backend;
    jest.spyOn(firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('unavailable'));
    await server.rider.delete('/v1/member', member.config);

    await createMemberTriggers(() => server.backend).deleteData.run({ uid: member.userId }, {});

    expect([await countDocuments(), await countUsers()]).toEqual([0, 0]);
  });

  test('refuses a sign-in that is over 5 minutes old', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 6 * 60_000);

    const response = await server.rider.delete('/v1/member', member.config);

    expect([response.data.error.code, await countUsers()]).toEqual(['recent_sign_in_required', 1]);
  });
});
