import { onDocumentWritten } from 'firebase-functions/firestore';

import type { Backend } from '../backend';
import { REALTIME_FEEDS_COLLECTION } from '../realtime/RealtimeStore';
import { REGION } from '../region';
import { sendWatchUpdates } from './sendWatchUpdates';

export function createAlertTriggers(getBackend: () => Backend) {
  return {
    // The next feed message stands in for a retry. Two runs can overlap and send a change twice,
    // which the phone ignores.
    sendWatchUpdates: onDocumentWritten(
      {
        region: REGION,
        document: `${REALTIME_FEEDS_COLLECTION}/{kind}`,
        memory: '1GiB',
      },
      () => sendWatchUpdates(getBackend()),
    ),
  };
}
