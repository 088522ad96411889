import { runCli } from '@/operator/runCli';

import { getOperatorEnvironment } from '../backend/operatorEnvironment';
import { TEST_OPERATOR } from '../testLogins';
import { runScript } from './runScript';

runScript(async () => {
  const { argv, stdout, stderr } = process;
  const environment = getOperatorEnvironment(TEST_OPERATOR);
  process.exitCode = await runCli(argv.slice(2), { environment, stdout, stderr });
});
