import { createRouteMapCommand } from './command';

createRouteMapCommand(console.log)
  .parseAsync()
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
