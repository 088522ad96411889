import { alertMessageSchema } from '@ekimae/contract/alerts';

import type { Services } from '@/services/Services';

import { dispatchAlertEvent } from './dispatchAlertEvent';

/** Handles the server's data-only message, also in a background task with no screen. */
export async function handleAlertMessage(services: Services, payload: unknown): Promise<void> {
  const message = alertMessageSchema.safeParse(payload).data;
  if (!message) return;
  await services.loadStorage();
  await dispatchAlertEvent(services, { type: 'messageReceived', ...message });
}
