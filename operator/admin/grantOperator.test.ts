import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { getAuth } from 'firebase-admin/auth';

import { getEmulatorAdminApp } from '@/dev/backend/adminApp';
import { PROJECT_ID } from '@/dev/backend/emulatorSettings';
import { createTestUser } from '@/dev/backend/testUsers';

// This also puts the emulator's address in the environment that the script inherits.
const auth = getAuth(getEmulatorAdminApp(PROJECT_ID));

function runGrantOperator(...scriptArguments: string[]) {
  const script = path.join(__dirname, 'grantOperator.ts');
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', script, '--project', PROJECT_ID, ...scriptArguments],
    { env: process.env },
  );
}

test('grants the role and keeps other claims', async () => {
  const { userId, email } = await createTestUser();
  await auth.setCustomUserClaims(userId, { team: 'north' });

  await runGrantOperator(email);

  expect((await auth.getUser(userId)).customClaims).toEqual({ team: 'north', operator: true });
});

test('--remove removes the role', async () => {
  const { userId, email } = await createTestUser({ isOperator: true });

  await runGrantOperator(email, '--remove');

  expect((await auth.getUser(userId)).customClaims).toEqual({});
});

test('fails for an unknown address and names it', async () => {
  const result = runGrantOperator('nobody@example.test');

  await expect(result).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('nobody@example.test'),
  });
});
