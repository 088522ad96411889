import { createCloudFunctions } from '@/functions/src/cloudFunctions';

import { SharedClock } from './SharedClock';

export const { riderApi, operatorApi, realtime, push, alerts, members } = createCloudFunctions(
  new SharedClock(process.env.CLOCK_OFFSET_FILE!),
);
