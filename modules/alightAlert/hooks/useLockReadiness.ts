import { useTimeSelector } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { useNotificationPermission } from '@/modules/push/hooks/useNotificationPermission';

import { getLockReadiness, type LockReadiness } from '../services/lockReadiness';
import { useAlertStore } from '../store/useAlertStore';

export function useIsExactAlarmUnconfirmed(): boolean {
  const { notifier } = useServices();
  const hasOpenedSetting = useAlertStore((stored) => stored.hasOpenedExactAlarmSetting);
  return notifier.needsExactAlarmSetting && !hasOpenedSetting;
}

export function useLockReadiness(): LockReadiness {
  const stored = useAlertStore();
  const { permission } = useNotificationPermission('alightAlert');
  // The permission was granted when the alert started, so it counts as granted until it is read.
  const canNotify = (permission ?? 'granted') === 'granted';
  const isExactAlarmUnconfirmed = useIsExactAlarmUnconfirmed();
  return useTimeSelector((nowMs) =>
    getLockReadiness(stored, { canNotify, isExactAlarmUnconfirmed, nowMs }),
  );
}
