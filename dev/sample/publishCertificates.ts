import { certificatesResponseSchema } from '@ekimae/contract/certificates';
import { shiftDate } from '@ekimae/contract/serviceTime';

import type { SampleTarget } from './SampleTarget';
import { publishContent } from '../backend/publishContent';

const SAMPLE_DELAYS = [
  { daysAgo: 0, lineId: 'main', timeBand: '07:00-10:00', delayMin: 20 },
  { daysAgo: 3, lineId: 'main', timeBand: '07:00-10:00', delayMin: 10 },
  { daysAgo: 3, lineId: 'main', timeBand: '16:00-21:00', delayMin: 45 },
  { daysAgo: 6, lineId: 'airport', timeBand: '10:00-16:00', delayMin: 15 },
  { daysAgo: 12, lineId: 'hill', timeBand: '21:00-02:00', delayMin: 60 },
  { daysAgo: 19, lineId: 'main', timeBand: '16:00-21:00', delayMin: 25 },
  { daysAgo: 27, lineId: 'bay', timeBand: '07:00-10:00', delayMin: 10 },
  { daysAgo: 35, lineId: 'main', timeBand: '07:00-10:00', delayMin: 30 },
];

/** Leaves out today's certificate until its band has closed. */
export async function publishSampleCertificates({ operator, rider }: SampleTarget): Promise<void> {
  const { date: today, openBands } = certificatesResponseSchema.parse(
    (await rider.get('/v1/certificates')).data,
  );
  const certificates = SAMPLE_DELAYS.map(({ daysAgo, ...delay }) => ({
    ...delay,
    date: shiftDate(today, -daysAgo),
  })).filter(
    ({ date, timeBand }) =>
      !openBands.some((band) => band.date === date && band.timeBand === timeBand),
  );
  await publishContent(operator, { certificates });
}
