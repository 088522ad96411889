import { promisify } from 'node:util';
import { deserialize, serialize } from 'node:v8';
import { constants, gunzip, gzip } from 'node:zlib';

import { millisecondsInHour } from 'date-fns/constants';
import type { Firestore } from 'firebase-admin/firestore';

import type { Catalog, StoredRelease } from './catalog';
import { RELEASE_FORMAT_VERSION, type ReleaseData } from './releaseData';

const COLLECTION = 'releaseChunks';
/** A Firestore document holds 1 MiB. */
const CHUNK_BYTES = 900 * 1024;
/** Longer than operatorApi's timeout, so an unlisted chunk of this age has no running import. */
const ORPHAN_AGE_MS = millisecondsInHour;

interface Chunk {
  version: number;
  releaseId: string;
  createdAtMs: number;
  bytes: Buffer;
}

function listChunkReferences(firestore: Firestore, releaseId: string, chunkCount: number) {
  return Array.from({ length: chunkCount }, (_, index) =>
    firestore.collection(COLLECTION).doc(`${releaseId}_${index}`),
  );
}

/** Returns the number of chunks. */
export async function writeChunks(
  firestore: Firestore,
  data: ReleaseData,
  createdAtMs: number,
): Promise<number> {
  const { releaseId } = data.network;
  const compressed = await promisify(gzip)(serialize(data), { level: constants.Z_BEST_SPEED });
  const chunkCount = Math.ceil(compressed.length / CHUNK_BYTES);
  // One write per chunk: a commit is limited to a few megabytes.
  for (const [index, reference] of listChunkReferences(
    firestore,
    releaseId,
    chunkCount,
  ).entries()) {
    const bytes = compressed.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
    const chunk: Chunk = { version: RELEASE_FORMAT_VERSION, releaseId, createdAtMs, bytes };
    await reference.create(chunk);
  }
  return chunkCount;
}

export async function readChunks(
  firestore: Firestore,
  { summary, chunkCount }: StoredRelease,
): Promise<ReleaseData> {
  const snapshots = await firestore.getAll(
    ...listChunkReferences(firestore, summary.id, chunkCount),
  );
  const buffers = snapshots.map((snapshot) => {
    const chunk = snapshot.data() as Chunk | undefined;
    if (chunk?.version === RELEASE_FORMAT_VERSION) return chunk.bytes;
    throw new Error(
      `Chunk ${snapshot.id} is missing or not in format version ${RELEASE_FORMAT_VERSION}.`,
    );
  });
  return deserialize(await promisify(gunzip)(Buffer.concat(buffers))) as ReleaseData;
}

/** Deletes the releases that `before` lists and `after` does not, and what failed imports left. */
export async function deleteUnusedChunks(
  firestore: Firestore,
  { before, after }: { before: Catalog; after: Catalog },
  nowMs: number,
): Promise<void> {
  const isListed = ({ releases }: Catalog, releaseId: string) =>
    releases.some(({ summary }) => summary.id === releaseId);
  const { docs } = await firestore.collection(COLLECTION).select('releaseId', 'createdAtMs').get();
  const unused = docs.filter((snapshot) => {
    const { releaseId, createdAtMs } = snapshot.data() as Omit<Chunk, 'bytes'>;
    if (isListed(after, releaseId)) return false;
    return isListed(before, releaseId) || nowMs - createdAtMs > ORPHAN_AGE_MS;
  });
  await Promise.all(unused.map((snapshot) => snapshot.ref.delete()));
}
