import { type BeaconIdentity, beaconIdentitySchema, getBeaconId } from '@ekimae/contract/beacon';
import { z } from 'zod';

import type { ContentSection } from '../content/ContentSection';
import { yamlNumberSchema, yamlTextSchema } from '../yaml/scalars';

export interface TrainBeacon extends BeaconIdentity {
  kind: 'train';
  /** The train's vehicle id in the realtime feed. */
  refId: string;
}

const identityShape = {
  uuid: yamlTextSchema.pipe(beaconIdentitySchema.shape.uuid),
  major: yamlNumberSchema.pipe(beaconIdentitySchema.shape.major),
  minor: yamlNumberSchema.pipe(beaconIdentitySchema.shape.minor),
};

const trainBeaconInputSchema = z.strictObject({ ...identityShape, vehicleId: yamlTextSchema });

/** An item's id is its `BeaconId`, so two entries that phones cannot tell apart are duplicates. */
export const trainBeaconSection: ContentSection<
  z.infer<typeof trainBeaconInputSchema>,
  TrainBeacon
> = {
  key: 'trainBeacons',
  itemSchema: trainBeaconInputSchema,
  idSchema: z.object(identityShape).transform(getBeaconId),
  buildItem: ({ vehicleId, ...identity }) => ({ ...identity, kind: 'train', refId: vehicleId }),
};
