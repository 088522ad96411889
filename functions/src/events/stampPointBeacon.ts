import { randomInt } from 'node:crypto';

import { type BeaconIdentity, beaconIdentitySchema } from '@ekimae/contract/beacon';
import { z } from 'zod';

import { yamlNumberSchema } from '../yaml/scalars';

const UINT16_VALUE_COUNT = 0x10000;
const { uuid, major, minor } = beaconIdentitySchema.shape;

export const beaconInputSchema = z
  .strictObject({
    uuid,
    major: yamlNumberSchema.pipe(major).optional(),
    minor: yamlNumberSchema.pipe(minor).optional(),
  })
  .refine(
    (beacon) => (beacon.major === undefined) === (beacon.minor === undefined),
    'Expected both major and minor, or neither to have them generated',
  );

/** Generated values are kept while `uuid` stays the same, as the hardware is programmed with them. */
export function resolveBeacon(
  input: z.output<typeof beaconInputSchema>,
  previous: BeaconIdentity | undefined,
): BeaconIdentity {
  const stored = previous?.uuid === input.uuid ? previous : undefined;
  return {
    uuid: input.uuid,
    major: input.major ?? stored?.major ?? randomInt(UINT16_VALUE_COUNT),
    minor: input.minor ?? stored?.minor ?? randomInt(UINT16_VALUE_COUNT),
  };
}
