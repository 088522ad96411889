import { readFile } from 'node:fs/promises';

import type { ImportReport } from '@ekimae/contract/releases';

import { publishSample, publishTimetable } from './publishSample';
import { createSampleFeed } from './sampleFeed';
import type { SampleTarget } from './SampleTarget';

/** The paths of a GTFS zip and a network file. With neither, the sample network. */
export interface NetworkSource {
  feed?: string;
  network?: string;
}

export const isSampleNetwork = ({ feed, network }: NetworkSource) => !feed && !network;

export async function publishNetwork(
  target: SampleTarget,
  source: NetworkSource,
): Promise<ImportReport> {
  if (isSampleNetwork(source)) return publishSample(target);
  const { feed, network } = source;
  return publishTimetable(
    target,
    feed ? await readFile(feed) : createSampleFeed(target.clock.getNowMs()),
    network && (await readFile(network, 'utf8')),
  );
}
