import type { IconName } from '@/components/Icon';

export interface StampProblem {
  icon: IconName;
  title: string;
  message: string;
  /** Whether scanning again can help. */
  canRetry: boolean;
}

export const STAMP_PROBLEMS = {
  notFound: {
    icon: 'search',
    title: 'No stamp point nearby',
    message: 'Stand within a few metres of a stamp point of this rally, and try again.',
    canRetry: true,
  },
  offline: {
    icon: 'cloud-offline-outline',
    title: "You're offline",
    message: "A connection is needed to collect a stamp. We'll start as soon as you have a signal.",
    canRetry: false,
  },
  upcoming: {
    icon: 'calendar-outline',
    title: "This rally hasn't started",
    message: 'Stamps can be collected from its first day.',
    canRetry: false,
  },
  ended: {
    icon: 'calendar-outline',
    title: 'This rally has ended',
    message: 'Stamps can no longer be collected. New rallies appear in Events.',
    canRetry: false,
  },
  rateLimited: {
    icon: 'time-outline',
    title: 'Too many tries',
    message: 'Wait a few minutes, then try again beside the stamp point.',
    canRetry: true,
  },
  failed: {
    icon: 'alert-circle-outline',
    title: "Couldn't collect the stamp",
    message: "We couldn't reach the railway. Stay by the stamp point and try again.",
    canRetry: true,
  },
} satisfies Record<string, StampProblem>;

export function getProblemForError(errorCode: string | undefined): StampProblem {
  switch (errorCode) {
    case 'event_not_started':
      return STAMP_PROBLEMS.upcoming;
    case 'event_ended':
    case 'unknown_event':
      return STAMP_PROBLEMS.ended;
    case 'rate_limited':
      return STAMP_PROBLEMS.rateLimited;
    default:
      return STAMP_PROBLEMS.failed;
  }
}
