import { z } from 'zod';

const MAX_UINT16 = 0xffff;

/** A beacon as staff configure it. */
export const beaconIdentitySchema = z.object({
  uuid: z.guid().toLowerCase(),
  major: z.int().min(0).max(MAX_UINT16),
  minor: z.int().min(0).max(MAX_UINT16),
});
export type BeaconIdentity = z.infer<typeof beaconIdentitySchema>;

/**
 * A beacon as a phone receives it: the 10-byte Eddystone namespace, then the 6-byte instance, in
 * lowercase hexadecimal. The full `uuid` is not broadcast, so beacons are compared in this form.
 */
export const beaconIdSchema = z
  .string()
  .regex(/^[0-9a-f]{32}$/, 'Expected 32 lowercase hexadecimal digits');
export type BeaconId = z.infer<typeof beaconIdSchema>;

/** The first 4 and last 6 bytes of `uuid`. */
export function getEddystoneNamespace(uuid: string): string {
  return `${uuid.slice(0, 8)}${uuid.slice(-12)}`.toLowerCase();
}

/** `0000`, `major`, `minor`, big-endian. */
export function getEddystoneInstance({ major, minor }: Omit<BeaconIdentity, 'uuid'>): string {
  return [0, major, minor].map((value) => value.toString(16).padStart(4, '0')).join('');
}

export function getBeaconId(identity: BeaconIdentity): BeaconId {
  return getEddystoneNamespace(identity.uuid) + getEddystoneInstance(identity);
}
