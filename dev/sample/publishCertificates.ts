import type { SampleTarget } from './SampleTarget';

export async function publishSampleCertificates(_target: SampleTarget): Promise<void> {}
