import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { EMULATOR_PORTS, LOOPBACK_HOST } from '@/dev/backend/emulatorSettings';

const OWNER_ID = 'member-1';
const MEMBER_PATH = `members/${OWNER_ID}`;
const MEMBER = { version: 1, email: 'owner@example.test', nickname: 'Owner', birthYear: 1990 };
const OWNED_COLLECTIONS = [`${MEMBER_PATH}/stamps`, `${MEMBER_PATH}/holdings`];
const SERVER_ONLY_COLLECTIONS = [
  'alertWatches',
  'busChunks',
  'content',
  'devices',
  'images',
  'pushDeliveries',
  'rateLimits',
  'realtimeFeeds',
  'realtimeHealth',
  'realtimeSources',
  'registrationCodes',
  'releaseChunks',
  'serviceStatus',
  'statusChanges',
  'timetable',
];

let environment: RulesTestEnvironment;
let clients: ReturnType<typeof createClients>;

function createClients() {
  return {
    'the owner': environment.authenticatedContext(OWNER_ID).firestore(),
    'another member': environment.authenticatedContext('other').firestore(),
    'an operator': environment.authenticatedContext('staff', { operator: true }).firestore(),
    'a signed-out user': environment.unauthenticatedContext().firestore(),
  };
}
type Role = keyof typeof clients;
const OTHER_ROLES: Role[] = ['another member', 'an operator', 'a signed-out user'];

beforeAll(async () => {
  // The SDK logs each denied write as a warning.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-rules',
    firestore: {
      host: LOOPBACK_HOST,
      port: EMULATOR_PORTS.firestore,
      rules: readFileSync(path.join(__dirname, '../firestore.rules'), 'utf8'),
    },
  });
  clients = createClients();
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    const batch = firestore.batch();
    batch.set(firestore.doc(MEMBER_PATH), MEMBER).set(firestore.doc('members/other'), MEMBER);
    for (const collection of [...OWNED_COLLECTIONS, ...SERVER_ONLY_COLLECTIONS]) {
      batch.set(firestore.doc(`${collection}/${OWNER_ID}`), { version: 1 });
    }
    await batch.commit();
  });
});
afterAll(() => environment.cleanup());

async function isAllowed(operation: Promise<unknown>): Promise<boolean> {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

/** Tries every operation on the collection's document `OWNER_ID`. */
async function listAllowedOperations(role: Role, collectionPath: string): Promise<string[]> {
  const collection = clients[role].collection(collectionPath);
  const operations = {
    get: () => collection.doc(OWNER_ID).get(),
    list: () => collection.get(),
    create: () => collection.doc('new').set(MEMBER),
    update: () => collection.doc(OWNER_ID).update({ nickname: 'Changed' }),
    delete: () => collection.doc(OWNER_ID).delete(),
  };
  const allowed = [];
  for (const [name, runOperation] of Object.entries(operations)) {
    if (await isAllowed(runOperation())) allowed.push(name);
  }
  return allowed;
}

const updateAsOwner = (fields: object) => clients['the owner'].doc(MEMBER_PATH).update(fields);

describe('members', () => {
  test('the owner can only get the record and update its nickname', async () => {
    expect(await listAllowedOperations('the owner', 'members')).toEqual(['get', 'update']);
  });

  test.each(OTHER_ROLES)('%s can do nothing', async (role) => {
    expect(await listAllowedOperations(role, 'members')).toEqual([]);
  });

  test('a user cannot create their own record', async () => {
    const firestore = environment.authenticatedContext('outsider').firestore();

    expect(await isAllowed(firestore.doc('members/outsider').set(MEMBER))).toBe(false);
  });

  test.each(['A', 'Two words', 'あ'.repeat(20), '🚃'.repeat(20)])(
    'the owner can set the nickname %j',
    async (nickname) => {
      expect(await isAllowed(updateAsOwner({ nickname }))).toBe(true);
    },
  );

  test.each(['', ' ', ' padded', 'a'.repeat(21), 'two\nlines', 7, null])(
    'the owner cannot set the nickname %j',
    async (nickname) => {
      expect(await isAllowed(updateAsOwner({ nickname }))).toBe(false);
    },
  );

  test.each([{ email: 'other@example.test' }, { birthYear: 2000 }, { operator: true }])(
    'the owner cannot write %j along with the nickname',
    async (fields) => {
      expect(await isAllowed(updateAsOwner({ nickname: 'Valid', ...fields }))).toBe(false);
    },
  );
});

describe.each(OWNED_COLLECTIONS)('%s', (collectionPath) => {
  test('the owner can only read', async () => {
    expect(await listAllowedOperations('the owner', collectionPath)).toEqual(['get', 'list']);
  });

  test.each(OTHER_ROLES)('%s can do nothing', async (role) => {
    expect(await listAllowedOperations(role, collectionPath)).toEqual([]);
  });

  test("a member cannot query every member's documents", async () => {
    const query = clients['the owner'].collectionGroup(path.basename(collectionPath));

    expect(await isAllowed(query.get())).toBe(false);
  });
});

describe.each(SERVER_ONLY_COLLECTIONS)('%s', (collectionPath) => {
  test.each<Role>(['the owner', 'another member', 'a signed-out user'])(
    '%s can do nothing',
    async (role) => {
      expect(await listAllowedOperations(role, collectionPath)).toEqual([]);
    },
  );
});
