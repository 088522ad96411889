import type { ServiceStatus } from '@ekimae/contract/status';
import { z } from 'zod';

import { createPersistedStore } from '@/store/createPersistedStore';

/** The limit is per line, so a busy line cannot evict the current id of another. */
const MAX_IDS_PER_LINE = 8;

const messageIdStore = createPersistedStore({
  name: 'pushMessageIds',
  version: 1,
  schema: z.object({ idsByLine: z.record(z.string(), z.array(z.string())) }),
  initialState: { idsByLine: {} },
});

export function hasMessageIds(lineId: string): boolean {
  return lineId in messageIdStore.getState().idsByLine;
}

/**
 * Resolves with true for the first call with a message id, once the id is stored. The check and the
 * update are synchronous, so concurrent callers cannot both claim one id.
 */
export async function claimMessageId({ lineId, messageId }: ServiceStatus): Promise<boolean> {
  const { idsByLine } = messageIdStore.getState();
  const ids = idsByLine[lineId] ?? [];
  if (ids.includes(messageId)) return false;
  await messageIdStore.setState({
    idsByLine: { ...idsByLine, [lineId]: [...ids, messageId].slice(-MAX_IDS_PER_LINE) },
  });
  return true;
}
