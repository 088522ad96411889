import type { SampleTarget } from './SampleTarget';

export async function publishSampleTrainBeacons(_target: SampleTarget): Promise<void> {}
