import type { Backend } from '../backend';

export function createPushTriggers(_getBackend: () => Backend) {
  return {};
}
