import type { DeviceToken, PushMessage } from '@ekimae/contract/push';
import type { ServiceStatus } from '@ekimae/contract/status';

export type PushMessageHandler = (message: PushMessage) => Promise<void>;

/** `register` and `setLines` reject when the gateway refuses the request or is unreachable. */
export interface PushGateway {
  register(token: DeviceToken): Promise<void>;
  /** Replaces the device's subscribed lines. */
  setLines(lineIds: readonly string[]): Promise<void>;
  /** The handler receives each status change once, whichever source reports it first. */
  setMessageHandler(handler: PushMessageHandler): void;
  /** Takes the result of a `/v1/status` request, and passes its new changes to the handler. */
  receiveStatuses(statuses: readonly ServiceStatus[]): Promise<void>;
  /** Takes the unvalidated payload of a remote message, and passes it to the handler if it is new. */
  receivePayload(payload: unknown): Promise<void>;
}
