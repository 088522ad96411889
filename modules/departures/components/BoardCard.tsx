import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { useBoardColours } from '@/hooks/useBoardColours';

/** The charcoal panel that departures are shown on. */
export function BoardCard({
  isGreyed = false,
  children,
}: {
  isGreyed?: boolean;
  children: ReactNode;
}) {
  const board = useBoardColours(isGreyed);
  return (
    <Card
      isFlush
      testID={isGreyed ? 'greyed-board' : 'board'}
      style={{ backgroundColor: board.background }}
    >
      {children}
    </Card>
  );
}
