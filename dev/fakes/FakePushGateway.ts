import type { DeviceToken } from '@ekimae/contract/push';
import type { ServiceStatus } from '@ekimae/contract/status';
import { createStore } from 'zustand';

import type { PushGateway, PushMessageHandler } from '@/services/PushGateway';

/** Fires status changes and refuses requests on demand. It forwards the rest to `upstream`. */
export class FakePushGateway implements PushGateway {
  readonly state = createStore(() => ({ isRefusing: false }));
  token: DeviceToken | null = null;
  lineIds: readonly string[] = [];
  private handler?: PushMessageHandler;

  constructor(private readonly upstream?: PushGateway) {}

  async register(token: DeviceToken): Promise<void> {
    this.assertAccepting();
    await this.upstream?.register(token);
    this.token = token;
  }

  async setLines(lineIds: readonly string[]): Promise<void> {
    this.assertAccepting();
    await this.upstream?.setLines(lineIds);
    this.lineIds = lineIds;
  }

  setMessageHandler(handler: PushMessageHandler): void {
    this.handler = handler;
    this.upstream?.setMessageHandler(handler);
  }

  async receiveStatuses(statuses: readonly ServiceStatus[]): Promise<void> {
    await this.upstream?.receiveStatuses(statuses);
  }

  async receivePayload(payload: unknown): Promise<void> {
    await this.upstream?.receivePayload(payload);
  }

  setRefusing(isRefusing: boolean): void {
    this.state.setState({ isRefusing });
  }

  /** Reaches the handler only if the device has subscribed to the line, as a remote message does. */
  async fireStatusChange(status: ServiceStatus): Promise<void> {
    if (this.lineIds.includes(status.lineId)) await this.handler?.({ type: 'status', status });
  }

  private assertAccepting(): void {
    if (this.state.getState().isRefusing) throw new Error('The push gateway refused the request.');
  }
}
