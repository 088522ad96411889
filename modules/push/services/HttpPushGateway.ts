import { type DeviceToken, pushMessageSchema } from '@ekimae/contract/push';
import type { ServiceStatus } from '@ekimae/contract/status';

import type { ApiClient } from '@/services/api/ApiClient';
import type { PushGateway, PushMessageHandler } from '@/services/PushGateway';

import { getDeviceHeaders } from '../store/deviceSecretStore';
import { claimMessageId, hasMessageIds } from '../store/messageIdStore';

/** Registers with riderApi, and merges polled statuses and remote messages into one stream. */
export class HttpPushGateway implements PushGateway {
  private handler?: PushMessageHandler;

  constructor(private readonly api: ApiClient) {}

  async register(token: DeviceToken): Promise<void> {
    await this.sendUpdate('/v1/device/token', token);
  }

  async setLines(lineIds: readonly string[]): Promise<void> {
    await this.sendUpdate('/v1/device/lines', { lineIds });
  }

  setMessageHandler(handler: PushMessageHandler): void {
    this.handler = handler;
  }

  async receiveStatuses(statuses: readonly ServiceStatus[]): Promise<void> {
    for (const status of statuses) {
      // A line that is first seen as normal has no disruption whose end could be announced.
      const isBaseline = status.state === 'normal' && !hasMessageIds(status.lineId);
      const isNew = await claimMessageId(status);
      if (isNew && !isBaseline) await this.handler?.({ type: 'status', status });
    }
  }

  async receivePayload(payload: unknown): Promise<void> {
    // A later server can send a message type that this version does not know.
    const message = pushMessageSchema.safeParse(payload).data;
    if (!message) return;
    if (message.type === 'status' && !(await claimMessageId(message.status))) return;
    await this.handler?.(message);
  }

  private sendUpdate(url: string, data: object) {
    return this.api.send({ method: 'PUT', url, data, headers: getDeviceHeaders() });
  }
}
