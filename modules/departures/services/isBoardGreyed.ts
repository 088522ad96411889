import type { DataAge } from '@/hooks/useDataAge';

import type { SectionDisplay } from './departureDisplay';

/**
 * Data over 5 minutes old is greyed. The exception is a launch with a refresh under way: the old
 * board's trains have left by then, and the timetable rows that replace them are not out of date.
 */
export function isBoardGreyed(
  age: DataAge | undefined,
  sections: readonly SectionDisplay[],
): boolean {
  if (age?.freshness !== 'stale') return false;
  return age.problem !== null || sections.some(({ source }) => source === 'stale');
}
