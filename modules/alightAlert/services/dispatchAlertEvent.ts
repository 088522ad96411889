import type { Services } from '@/services/Services';
import { useClockOffsetStore } from '@/store/useClockOffsetStore';

import type { AlertEvent } from './alertReducer';
import { applyAlertEvent } from './applyAlertEvent';
import { useAlertStore } from '../store/useAlertStore';

/** The only way in which the stored alert changes. Never rejects. */
export async function dispatchAlertEvent(services: Services, event: AlertEvent): Promise<void> {
  const { notifier, clock, crashReporter } = services;
  const clockOffsetMs = useClockOffsetStore.getState().offsetMs;
  try {
    await applyAlertEvent({ store: useAlertStore, notifier, clock, clockOffsetMs }, event);
  } catch (error) {
    crashReporter.recordError(error, `Applying the alert event ${event.type}`);
  }
}
