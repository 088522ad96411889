import { onDocumentCreated } from 'firebase-functions/firestore';

import { relayStatusChange } from './relayStatusChange';
import type { Backend } from '../backend';
import { REGION } from '../region';
import { STATUS_CHANGES_COLLECTION, type StatusChange } from '../status/StatusStore';

export function createPushTriggers(getBackend: () => Backend) {
  return {
    // It runs after the change is committed, so the relay cannot delay or fail a publication.
    relayStatusChange: onDocumentCreated(
      {
        region: REGION,
        document: `${STATUS_CHANGES_COLLECTION}/{messageId}`,
        memory: '512MiB',
        timeoutSeconds: 540,
        retry: true,
      },
      (event) => event.data && relayStatusChange(getBackend(), event.data.data() as StatusChange),
    ),
  };
}
