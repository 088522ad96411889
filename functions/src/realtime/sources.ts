import { type FeedSources, feedSourcesSchema } from '@ekimae/contract/realtimeFeed';
import type { Firestore } from 'firebase-admin/firestore';

const DOCUMENT_PATH = 'realtimeSources/current';
const FORMAT_VERSION = 1;

export async function readSources(firestore: Firestore): Promise<FeedSources> {
  const snapshot = await firestore.doc(DOCUMENT_PATH).get();
  return feedSourcesSchema.parse(snapshot.get('sources') ?? {});
}

export async function writeSources(firestore: Firestore, sources: FeedSources): Promise<void> {
  await firestore.doc(DOCUMENT_PATH).set({ version: FORMAT_VERSION, sources });
}
