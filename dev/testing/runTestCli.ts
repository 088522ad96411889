import { runCli } from '@/operator/runCli';
import type { Environment } from '@/operator/settings';

import { getOperatorEnvironment } from '../backend/operatorEnvironment';
import { createTestUser, type TestUser } from '../backend/testUsers';

let staffUser: Promise<TestUser> | undefined;

/** Runs the staff CLI in this process, signed in to `server` with the operator role. */
export async function runTestCli(
  server: { operatorApiUrl: string },
  args: string[],
  environmentOverrides: Environment = {},
) {
  const output = { stdout: '', stderr: '' };
  const exitCode = await runCli(args, {
    environment: {
      ...getOperatorEnvironment(await (staffUser ??= createTestUser({ isOperator: true }))),
      EKIMAE_OPERATOR_API_URL: server.operatorApiUrl,
      ...environmentOverrides,
    },
    stdout: { write: (text) => (output.stdout += text) },
    stderr: { write: (text) => (output.stderr += text) },
  });
  return { exitCode, ...output };
}
