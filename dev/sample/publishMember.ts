import type { SampleTarget } from './SampleTarget';

export async function publishSampleMember(_target: SampleTarget): Promise<void> {}
