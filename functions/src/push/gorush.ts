import type { DeviceToken, PushMessage } from '@ekimae/contract/push';
import { secondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import type { BackendContext } from '../context';

/** Apple and Google discard a message that they could not deliver in this time. */
export const MESSAGE_LIFETIME_SECONDS = secondsInHour;

const MAX_TOKENS_PER_NOTIFICATION = 500;
const REQUEST_TIMEOUT_MS = 30_000;

/** The APNs reasons and FCM messages which mean that a token will never work again. */
const INVALID_TOKEN_PATTERN =
  /BadDeviceToken|ExpiredToken|Unregistered|NotRegistered|InvalidRegistration|Requested entity was not found|not a valid FCM registration token/i;

const logEntrySchema = z.object({
  type: z.string(),
  platform: z.string(),
  token: z.string(),
  error: z.string(),
});
const responseSchema = z.object({ logs: z.array(logEntrySchema).nullish() });

export interface TokenFailure {
  token: DeviceToken;
  error: string;
  isTokenInvalid: boolean;
}

/** Posts one request to the relay. Rejects unless the relay answers it with a gorush response. */
export async function postToRelay(
  context: BackendContext,
  tokens: readonly DeviceToken[],
  message: PushMessage,
): Promise<TokenFailure[]> {
  const { pushRelayUrl = '', pushRelayToken } = context.config;
  const response = await fetch(`${pushRelayUrl.replace(/\/$/, '')}/api/push`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(pushRelayToken && { Authorization: `Bearer ${pushRelayToken}` }),
    },
    body: JSON.stringify({ notifications: buildNotifications(context, tokens, message) }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`The push relay answered ${response.status}: ${await response.text()}`);
  }
  const { logs } = responseSchema.parse(await response.json());
  return findFailures(tokens, logs ?? []);
}

function buildNotifications(
  { clock, config }: BackendContext,
  tokens: readonly DeviceToken[],
  message: PushMessage,
): object[] {
  // A `title` or `message`, here or in `data`, would be displayed by the system past quiet hours.
  const data = { body: message };
  const fieldsByPlatform = {
    ios: {
      platform: 1,
      topic: config.pushIosTopic,
      push_type: 'background',
      content_available: true,
      // APNs rejects a background message that has high priority.
      priority: 'normal',
      expiration: Math.floor(clock.getNowMs() / 1000) + MESSAGE_LIFETIME_SECONDS,
    },
    android: { platform: 2, priority: 'high', android: { ttl: `${MESSAGE_LIFETIME_SECONDS}s` } },
  };

  const notifications = [];
  for (const [platform, fields] of Object.entries(fieldsByPlatform)) {
    const values = tokens.filter((token) => token.platform === platform).map(({ value }) => value);
    for (let index = 0; index < values.length; index += MAX_TOKENS_PER_NOTIFICATION) {
      const batch = values.slice(index, index + MAX_TOKENS_PER_NOTIFICATION);
      notifications.push({ ...fields, tokens: batch, data });
    }
  }
  return notifications;
}

function findFailures(
  tokens: readonly DeviceToken[],
  logs: z.infer<typeof logEntrySchema>[],
): TokenFailure[] {
  const errors = new Map(
    logs
      .filter(({ type }) => type === 'failed-push')
      .map(({ platform, token, error }) => [`${platform}/${token}`, error]),
  );
  return tokens.flatMap((token) => {
    const tokenError = errors.get(`${token.platform}/${token.value}`);
    // gorush logs the failure of a whole FCM request once, with an empty token.
    const error = tokenError ?? errors.get(`${token.platform}/`);
    if (error === undefined) return [];
    return { token, error, isTokenInvalid: INVALID_TOKEN_PATTERN.test(tokenError ?? '') };
  });
}
