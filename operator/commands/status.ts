import { MAX_CAUSE_LENGTH, SERVICE_STATES, type StatusPublication } from '@ekimae/contract/status';
import { Argument, type Command } from 'commander';

import type { CliContext } from '../CliContext';

export function addStatusCommands(program: Command, context: CliContext): void {
  program
    .command('set-status')
    .description("publish a line's service status, and notify its subscribers of a change")
    .argument('<lineId>', 'a line of the active timetable')
    .addArgument(new Argument('<state>', 'the service state').choices(SERVICE_STATES))
    .option('--cause <text>', `the cause that riders see, at most ${MAX_CAUSE_LENGTH} characters`)
    .action(async (lineId: string, state: string, { cause }: { cause?: string }) => {
      const client = await context.getClient();
      const path = `/v1/lines/${encodeURIComponent(lineId)}/status`;
      const { data } = await client.put<StatusPublication>(path, { state, cause });
      context.print(
        data.isChanged
          ? `Line ${lineId} is now ${state}.`
          : `No change: line ${lineId} has had this status since ${data.status.updatedAt}.`,
      );
    });
}
