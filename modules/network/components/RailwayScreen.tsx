import type { ReactNode } from 'react';

import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';

import { useRailwayQuery } from '../hooks/useRailway';

interface RailwayScreenProps {
  /** The header's title while the railway is not loaded. */
  title: string;
  /** Renders its own `Screen`, and can call `useRailway`. */
  children: ReactNode;
}

/** Shows the loading, offline or error state in place of a screen that needs the network. */
export function RailwayScreen({ title, children }: RailwayScreenProps) {
  const query = useRailwayQuery();
  if (query.railway) return children;
  return (
    <Screen title={title}>
      <ScrollContent>
        <QueryFallback query={query} />
      </ScrollContent>
    </Screen>
  );
}
