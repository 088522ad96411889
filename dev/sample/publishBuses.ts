import type { SampleTarget } from './SampleTarget';
import { createSampleBusFeed } from './stationContent/busFeed';

export async function publishSampleBuses({ operator, clock }: SampleTarget): Promise<void> {
  await operator.post('/v1/buses', createSampleBusFeed(clock.getNowMs()), {
    headers: { 'Content-Type': 'application/octet-stream' },
  });
}
