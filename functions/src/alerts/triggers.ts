import type { Backend } from '../backend';

export function createAlertTriggers(_getBackend: () => Backend) {
  return {};
}
