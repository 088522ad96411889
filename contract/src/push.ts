import { z } from 'zod';

import { serviceStatusSchema } from './status';

/** Identifies a device. The phone generates the secret, and the server stores only its hash. */
export const DEVICE_SECRET_HEADER = 'x-device-secret';
export const DEVICE_SECRET_BYTE_COUNT = 32;

/** A registration expires this long after its last write. */
export const DEVICE_LIFETIME_DAYS = 90;
const MAX_PUSH_LINE_COUNT = 200;

/** An APNs device token or an FCM registration token. */
export const deviceTokenSchema = z.object({
  platform: z.enum(['ios', 'android']),
  value: z.string().regex(/^[\w:.-]{1,512}$/, 'Expected 1 to 512 letters, digits or _ : . -'),
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;

export const deviceLinesSchema = z.object({
  lineIds: z.array(z.string().min(1).max(200)).max(MAX_PUSH_LINE_COUNT),
});

/** The payload of a data-only remote message. */
export const pushMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('status'), status: serviceStatusSchema }),
  // The alighting alert validates its own payload.
  z.object({ type: z.literal('alightAlert'), payload: z.unknown() }),
]);
export type PushMessage = z.infer<typeof pushMessageSchema>;
