import type { ImportReport, ImportRequest } from '@ekimae/contract/releases';

import { publishSampleBuses } from './publishBuses';
import { publishSampleCertificates } from './publishCertificates';
import { publishSampleMember } from './publishMember';
import { publishSampleStations } from './publishStations';
import { publishSampleTrainBeacons } from './publishTrainBeacons';
import { createSampleFeed } from './sampleFeed';
import { createSampleNetworkYaml } from './sampleNetworkFile';
import type { SampleTarget } from './SampleTarget';

export { createSampleTarget } from './SampleTarget';

export function setLineStatus(target: SampleTarget, lineId: string, state: string, cause = '') {
  return target.operator.put(`/v1/lines/${encodeURIComponent(lineId)}/status`, { state, cause });
}

/** Imports a timetable, and publishes normal service on each of its lines. */
export async function publishTimetable(
  target: SampleTarget,
  feedZip: Buffer,
  networkYaml?: string,
): Promise<ImportReport> {
  const request: ImportRequest = {
    feedBase64: feedZip.toString('base64'),
    networkYaml,
    allowExpired: true,
  };
  const { data: report } = await target.operator.post<ImportReport>('/v1/releases', request);
  for (const line of report.lines) await setLineStatus(target, line.id, 'normal');
  return report;
}

/** The sample network's timetable and line statuses, without its other content. */
export function publishSampleTimetable(target: SampleTarget): Promise<ImportReport> {
  const feedZip = createSampleFeed(target.clock.getNowMs());
  return publishTimetable(target, feedZip, createSampleNetworkYaml());
}

/** The whole sample network, except the events, which `setSampleEventsEnabled` switches. */
export async function publishSample(target: SampleTarget): Promise<ImportReport> {
  const report = await publishSampleTimetable(target);
  await publishSampleStations(target);
  await publishSampleBuses(target);
  await publishSampleCertificates(target);
  await publishSampleTrainBeacons(target);
  await publishSampleMember(target);
  return report;
}
