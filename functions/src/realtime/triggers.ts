import { onSchedule } from 'firebase-functions/scheduler';

import { pollSources } from './poll';
import type { Backend } from '../backend';
import { REGION } from '../region';

export function createRealtimeTriggers(getBackend: () => Backend) {
  return {
    pollFeeds: onSchedule(
      { region: REGION, schedule: 'every 1 minutes', memory: '512MiB', timeoutSeconds: 55 },
      async () => {
        await pollSources(getBackend());
      },
    ),
  };
}
