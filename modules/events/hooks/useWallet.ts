import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useServices } from '@/hooks/useServices';

import { createWalletQuery } from '../services/eventQueries';

/** For components under a `MemberGate`. */
export function useWallet() {
  return useScreenQuery(createWalletQuery(useServices()));
}
