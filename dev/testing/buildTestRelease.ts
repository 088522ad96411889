import { ActiveRelease } from '@/functions/src/timetable/ActiveRelease';
import { buildRelease } from '@/functions/src/timetable/import/buildRelease';
import { Release } from '@/functions/src/timetable/Release';

import { buildFeed, type TestFeed } from './buildFeed';

/** Runs the importer in memory, without Firestore. The default `serviceDate` is a Monday. */
export async function buildTestRelease(
  feed: TestFeed | Buffer = {},
  { networkYaml, serviceDate = '2027-01-11' }: { networkYaml?: string; serviceDate?: string } = {},
) {
  const { data, summary, warnings } = await buildRelease({
    zip: Buffer.isBuffer(feed) ? feed : buildFeed(feed),
    networkYaml,
    nowMs: Date.parse(`${serviceDate}T12:00:00Z`),
  });
  const timeline = [{ startDate: summary.startDate, release: new Release(data) }] as const;
  return { active: new ActiveRelease(timeline, serviceDate), summary, warnings };
}
