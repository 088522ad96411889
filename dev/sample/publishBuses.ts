import type { SampleTarget } from './SampleTarget';

export async function publishSampleBuses(_target: SampleTarget): Promise<void> {}
