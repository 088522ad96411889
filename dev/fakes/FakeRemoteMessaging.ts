import type { DeviceToken } from '@ekimae/contract/push';

import type { RemoteMessaging } from '@/services/RemoteMessaging';

export class FakeRemoteMessaging implements RemoteMessaging {
  token: DeviceToken | null = { platform: 'android', value: 'fake-device-token' };
  private readonly tokenListeners = new Set<(token: DeviceToken) => void>();
  private handler?: (payload: unknown) => Promise<void>;

  async getToken(): Promise<DeviceToken | null> {
    return this.token;
  }

  subscribeToTokenChanges(listener: (token: DeviceToken) => void): () => void {
    this.tokenListeners.add(listener);
    return () => this.tokenListeners.delete(listener);
  }

  setPayloadHandler(handler: (payload: unknown) => Promise<void>): void {
    this.handler = handler;
  }

  changeToken(token: DeviceToken): void {
    this.token = token;
    this.tokenListeners.forEach((listener) => listener(token));
  }

  async deliverPayload(payload: unknown): Promise<void> {
    await this.handler?.(payload);
  }
}
