import type { ReactNode } from 'react';

import { ScrollContent } from '@/components/ScrollContent';

import { RegisterPrompt } from './RegisterPrompt';
import { useMember } from '../hooks/useMember';

/** The body of a `Screen`: `children` for a member, and the Register prompt for anyone else. */
export function MemberGate({ children }: { children: ReactNode }) {
  if (useMember()) return children;
  return (
    <ScrollContent>
      <RegisterPrompt />
    </ScrollContent>
  );
}
