import type { Command } from 'commander';

import type { CliContext } from '../CliContext';

export function addRealtimeCommands(_program: Command, _context: CliContext): void {}
