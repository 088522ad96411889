import type { DeviceToken } from '@ekimae/contract/push';

/** The operating system's channel for data-only messages. */
export interface RemoteMessaging {
  /** Null when the build or the device has no push service. */
  getToken(): Promise<DeviceToken | null>;
  /** Returns the unsubscribe function. */
  subscribeToTokenChanges(listener: (token: DeviceToken) => void): () => void;
  /**
   * Call it while the entry point loads: the system can start the app without a screen to deliver
   * a message. `payload` is unvalidated.
   */
  setPayloadHandler(handler: (payload: unknown) => Promise<void>): void;
}
