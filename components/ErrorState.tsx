import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorCode } from '@/services/api/ApiError';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

/** Shown in place of content that could not be loaded and has no stored copy. */
export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const isOnline = useIsOnline();
  const action = { label: 'Try again', onPress: onRetry };
  if (!isOnline) {
    const message =
      "This isn't saved on your phone yet. It will load as soon as you have a signal.";
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="You're offline"
        message={message}
        action={action}
      />
    );
  }
  if (getErrorCode(error) === 'no_timetable') {
    const message = "The railway hasn't published its timetable yet.";
    return (
      <EmptyState
        icon="calendar-outline"
        title="Timetable not available"
        message={message}
        action={action}
      />
    );
  }
  const message = "We couldn't reach the railway. Check your connection and try again.";
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Couldn't load this"
      message={message}
      action={action}
    />
  );
}
