import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import type { NotificationPermission } from '@/services/LocalNotifier';

const PERMISSION_KEY = ['notificationPermission'] as const;

/** `permission` is undefined until first read, and is read again on each return to the foreground. */
export function useNotificationPermission() {
  const { notifier, queryClient } = useServices();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifier.getPermission(),
    networkMode: 'always',
  });

  async function requestPermission(): Promise<NotificationPermission> {
    const result = await notifier.requestPermission();
    await queryClient.cancelQueries({ queryKey: PERMISSION_KEY });
    queryClient.setQueryData(PERMISSION_KEY, result);
    return result;
  }

  return { permission, requestPermission };
}
