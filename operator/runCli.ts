import type { AxiosInstance } from 'axios';
import { Command, CommanderError } from 'commander';

import type { CliContext } from './CliContext';
import { addBusCommands } from './commands/bus';
import { addContentCommands } from './commands/content';
import { addRealtimeCommands } from './commands/realtime';
import { addStatusCommands } from './commands/status';
import { addTimetableCommands, fetchCoverageWarnings } from './commands/timetable';
import { createOperatorClient } from './operatorClient';
import { type Output, showProgress } from './progress';
import { type Environment, readSettings, SETTINGS_HELP } from './settings';

const COMMAND_GROUPS = [
  addTimetableCommands,
  addStatusCommands,
  addContentCommands,
  addBusCommands,
  addRealtimeCommands,
];

export interface CliHost {
  environment: Environment;
  stdout: Output;
  stderr: Output;
}

/** Runs one command and returns the exit status. */
export async function runCli(
  args: readonly string[],
  { environment, stdout, stderr }: CliHost,
): Promise<number> {
  let client: Promise<AxiosInstance> | undefined;
  const printedLines = new Set<string>();
  const context: CliContext = {
    getClient: async () => (client ??= createOperatorClient(readSettings(environment))),
    print(line) {
      printedLines.add(line);
      stdout.write(`${line}\n`);
    },
    showProgress: (label, task) => showProgress(stderr, label, task),
  };
  const program = new Command('operator')
    .description("Publishes a railway's timetable, status and content to Ekimae.")
    .addHelpText('after', SETTINGS_HELP)
    .showHelpAfterError('Add --help for usage.')
    .configureOutput({
      writeOut: (text) => stdout.write(text),
      writeErr: (text) => stderr.write(text),
    })
    .exitOverride();
  for (const addCommands of COMMAND_GROUPS) addCommands(program, context);

  try {
    await program.parseAsync(args, { from: 'user' });
    // Staff may not touch the timetable for months, so every command reminds them of its end.
    for (const warning of client ? await fetchCoverageWarnings(await client) : []) {
      if (!printedLines.has(warning)) stderr.write(`${warning}\n`);
    }
    return 0;
  } catch (error) {
    // Commander has already printed its own errors.
    if (error instanceof CommanderError) return error.exitCode;
    stderr.write(`Error: ${(error as Error).message}\n`);
    return 1;
  }
}
