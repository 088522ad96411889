import { Notice, type NoticeProps } from '@/components/Notice';
import type { DataAge } from '@/hooks/useDataAge';
import { useTimeSelector } from '@/hooks/useNow';
import { formatAge, formatTimeOrDate } from '@/utils/formatTime';

import { useRailway } from '../hooks/useRailway';

const PROBLEM_LABELS = {
  offline: { icon: 'cloud-offline-outline', title: "You're offline" },
  server: { icon: 'alert-circle-outline', title: "Can't reach the railway" },
  feed: { icon: 'time-outline', title: 'Live data is out of date' },
} as const;

const UPDATING_LABEL = { icon: 'sync-outline', title: 'Updating…' } as const;

export function getAgeLabel({ problem }: DataAge) {
  return problem ? PROBLEM_LABELS[problem] : UPDATING_LABEL;
}

/** `Last updated 14:01 (6 min ago)`. */
export function useLastUpdatedText(updatedAtMs: number): string {
  const { utcOffsets } = useRailway();
  return useTimeSelector(
    (nowMs) =>
      `Last updated ${formatTimeOrDate(updatedAtMs, nowMs, utcOffsets)} (${formatAge(updatedAtMs, nowMs)})`,
  );
}

/** Says why data is not current, and how old it is. Renders nothing for current data. */
export function DataAgeNotice({ age, action }: { age: DataAge; action?: NoticeProps['action'] }) {
  const message = useLastUpdatedText(age.updatedAtMs);
  if (!age.problem && age.freshness !== 'stale') return null;
  return <Notice {...getAgeLabel(age)} message={message} action={action} />;
}
