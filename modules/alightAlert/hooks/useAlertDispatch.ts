import { useCallback } from 'react';

import { useServices } from '@/hooks/useServices';

import type { AlertEvent } from '../services/alertReducer';
import { dispatchAlertEvent } from '../services/dispatchAlertEvent';

export function useAlertDispatch(): (event: AlertEvent) => void {
  const services = useServices();
  return useCallback((event) => void dispatchAlertEvent(services, event), [services]);
}
