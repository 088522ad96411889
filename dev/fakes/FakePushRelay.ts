import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { PushMessage } from '@ekimae/contract/push';
import express, { type Request, type Response } from 'express';

import { LOOPBACK_HOST } from '../backend/emulatorSettings';

const MAX_NOTIFICATION_COUNT = 100;
const MAX_ANDROID_TOKEN_COUNT = 500;

interface RelayNotification {
  platform: 1 | 2;
  tokens: string[];
  data: { body: PushMessage };
}

interface RelayRequest {
  authorization: string | undefined;
  notifications: RelayNotification[];
}

/** A loopback stand-in for gorush with `core.sync: true` and `log.hide_token: false`. */
export class FakePushRelay {
  readonly requests: RelayRequest[] = [];
  readonly deliveries: { token: string; message: PushMessage }[] = [];
  /** Returns the HTTP status of the request with this index. It can delay the response. */
  getStatusCode: (requestIndex: number) => number | Promise<number> = () => 200;
  /** Returns Apple's or Google's error for a token, or undefined to deliver the message. */
  getTokenError: (token: string) => string | undefined = () => undefined;
  /** Returns the error of a whole FCM request, which gorush logs with an empty token. */
  getFcmError: () => string | undefined = () => undefined;

  private readonly server: Server = express()
    .use(express.json({ limit: '10mb' }))
    .post('/api/push', (request, response) => this.handlePush(request, response))
    .listen(0, LOOPBACK_HOST);

  static async start(): Promise<FakePushRelay> {
    const relay = new FakePushRelay();
    await once(relay.server, 'listening');
    return relay;
  }

  get url(): string {
    return `http://${LOOPBACK_HOST}:${(this.server.address() as AddressInfo).port}`;
  }

  async stop(): Promise<void> {
    this.server.closeAllConnections();
    await once(this.server.close(), 'close');
  }

  private async handlePush(request: Request, response: Response): Promise<void> {
    const notifications: RelayNotification[] = request.body.notifications;
    this.requests.push({ authorization: request.get('authorization'), notifications });
    const isValid = notifications.length > 0 && notifications.length <= MAX_NOTIFICATION_COUNT;
    const code = isValid ? await this.getStatusCode(this.requests.length - 1) : 400;
    if (code !== 200) {
      response.status(code).json({ code, message: 'The request was refused.' });
      return;
    }
    const logs = notifications.flatMap((notification) => this.deliver(notification));
    const counts = notifications.flatMap(({ tokens }) => tokens).length;
    response.json({ success: 'ok', counts, logs });
  }

  private deliver({ platform, tokens, data }: RelayNotification) {
    const isAndroid = platform === 2;
    const createLogEntry = (token: string, error: string) => ({
      type: 'failed-push',
      platform: isAndroid ? 'android' : 'ios',
      token,
      message: '',
      error,
    });
    if (isAndroid && tokens.length > MAX_ANDROID_TOKEN_COUNT) {
      return tokens.map((token) => createLogEntry(token, 'The limit is 500 tokens.'));
    }
    const fcmError = isAndroid && this.getFcmError();
    if (fcmError) return [createLogEntry('', fcmError)];

    return tokens.flatMap((token) => {
      const error = this.getTokenError(token);
      if (error) return createLogEntry(token, error);
      this.deliveries.push({ token, message: data.body });
      return [];
    });
  }
}
