import type { SampleTarget } from './SampleTarget';

export async function publishSampleStations(_target: SampleTarget): Promise<void> {}
