import { region } from 'firebase-functions/v1';

import type { Backend } from '../backend';
import { REGION } from '../region';
import { deleteMemberData } from './memberRecords';

export function createMemberTriggers(getBackend: () => Backend) {
  return {
    // Auth's onDelete exists only as a v1 trigger. `failurePolicy` retries it until it succeeds.
    deleteData: region(REGION)
      .runWith({ failurePolicy: true })
      .auth.user()
      .onDelete((user) => deleteMemberData(getBackend().firestore, user.uid)),
  };
}
