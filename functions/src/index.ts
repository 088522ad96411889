import { systemClock } from '@ekimae/contract/clock';

import { createCloudFunctions } from './cloudFunctions';

export const { riderApi, operatorApi, realtime, push, alerts, members } =
  createCloudFunctions(systemClock);
