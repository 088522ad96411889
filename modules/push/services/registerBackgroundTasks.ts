import { statusResponseSchema } from '@ekimae/contract/status';

import { handleAlertMessage } from '@/modules/alightAlert/services/handleAlertMessage';
import type { Services } from '@/services/Services';

import { syncSubscriptions } from './deviceRegistration';
import { handleStatusChange } from './handleStatusChange';
import { selectHasSubscriptions, usePushStore } from '../store/usePushStore';

/** An entry point calls this at module scope, because the system can start it without a screen. */
export function registerBackgroundTasks(services: Services): void {
  const { backgroundScheduler, pushGateway, remoteMessaging } = services;

  pushGateway.setMessageHandler(async (message) => {
    try {
      if (message.type === 'status') await handleStatusChange(services, message.status);
      else await handleAlertMessage(services, message.payload);
    } catch (error) {
      services.crashReporter.recordError(error, `Handling a push message of type ${message.type}`);
    }
  });

  remoteMessaging.setPayloadHandler(async (payload) => {
    await services.loadStorage();
    await pushGateway.receivePayload(payload);
  });

  backgroundScheduler.defineTask(async () => {
    await services.loadStorage();
    if (selectHasSubscriptions(usePushStore.getState())) await pollStatuses(services);
    await syncSubscriptions(services);
  });
}

/** It bypasses react-query, which pauses a failed request until the app is in the foreground. */
async function pollStatuses({ api, pushGateway }: Services): Promise<void> {
  const { statuses } = await api.get('/v1/status', statusResponseSchema);
  await pushGateway.receiveStatuses(statuses);
}
