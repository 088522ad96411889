import type { Member } from '@ekimae/contract/member';

import { useSessionStore } from '../store/useSessionStore';

export function useMember(): Member | null {
  return useSessionStore((state) => state.member);
}
