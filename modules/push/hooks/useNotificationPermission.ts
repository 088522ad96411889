import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import type { NotificationChannel, NotificationPermission } from '@/services/LocalNotifier';

/** `permission` is undefined until first read, and is read again on each return to the foreground. */
export function useNotificationPermission(channel: NotificationChannel) {
  const { notifier, queryClient } = useServices();
  const queryKey = ['notificationPermission', channel];
  const { data: permission } = useQuery({
    queryKey,
    queryFn: () => notifier.getPermission(channel),
    networkMode: 'always',
  });

  async function requestPermission(): Promise<NotificationPermission> {
    const result = await notifier.requestPermission(channel);
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, result);
    return result;
  }

  return { permission, requestPermission };
}
