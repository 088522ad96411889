import { runCli } from './runCli';

const { argv, env: environment, stdout, stderr } = process;

void runCli(argv.slice(2), { environment, stdout, stderr }).then((exitCode) => {
  process.exitCode = exitCode;
});
