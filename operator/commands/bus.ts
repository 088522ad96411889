import type { Command } from 'commander';

import type { CliContext } from '../CliContext';

export function addBusCommands(_program: Command, _context: CliContext): void {}
