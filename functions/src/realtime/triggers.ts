import type { Backend } from '../backend';

export function createRealtimeTriggers(_getBackend: () => Backend) {
  return {};
}
