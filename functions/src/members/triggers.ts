import type { Backend } from '../backend';

export function createMemberTriggers(_getBackend: () => Backend) {
  return {};
}
