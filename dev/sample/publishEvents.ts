import type { SampleTarget } from './SampleTarget';

export async function setSampleEventsEnabled(
  _target: SampleTarget,
  _isEnabled: boolean,
): Promise<void> {}
