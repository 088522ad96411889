import { createHash } from 'node:crypto';

import { MAX_IMAGE_BYTES, MAX_IMAGE_SIDE_PIXELS } from '@ekimae/contract/content';
import { millisecondsInHour } from 'date-fns/constants';
import type { Firestore } from 'firebase-admin/firestore';
import { imageSize } from 'image-size';

import type { ContentImage } from './ContentSection';
import type { BackendContext } from '../context';
import { HttpError } from '../http/HttpError';
import { withFirestoreTimeout } from '../storage/withFirestoreTimeout';

const COLLECTION = 'images';
const FORMAT_VERSION = 1;
const SUPPORTED_TYPES = ['png', 'jpg', 'webp'];
/** EXIF orientations from this one upwards turn the image on its side. */
const FIRST_SIDEWAYS_ORIENTATION = 5;
/** Longer than operatorApi's timeout, so no running publication has written an image of this age. */
const MIN_DELETION_AGE_MS = millisecondsInHour;

type ImageStorage = Pick<BackendContext, 'firestore' | 'clock'>;

function readHeader(bytes: Buffer) {
  try {
    return imageSize(bytes);
  } catch {
    return undefined;
  }
}

/** `problem` completes a sentence whose subject is the file. */
export function inspectImage(bytes: Buffer): ContentImage | { problem: string } {
  if (bytes.length > MAX_IMAGE_BYTES) {
    return { problem: `has ${bytes.length} bytes; the limit is ${MAX_IMAGE_BYTES}` };
  }
  const { type = '', width = 0, height = 0, orientation = 1 } = readHeader(bytes) ?? {};
  if (!SUPPORTED_TYPES.includes(type) || width * height === 0) {
    return { problem: 'is not a PNG, JPEG or WebP image' };
  }
  if (Math.max(width, height) > MAX_IMAGE_SIDE_PIXELS) {
    return {
      problem: `is ${width} by ${height} pixels; the limit is ${MAX_IMAGE_SIDE_PIXELS} a side`,
    };
  }
  const fileName = `${createHash('sha256').update(bytes).digest('hex')}.${type}`;
  return orientation >= FIRST_SIDEWAYS_ORIENTATION
    ? { fileName, width: height, height: width }
    : { fileName, width, height };
}

/**
 * Writes each image in a commit of its own, to stay under the size limit. A stored image is written
 * again, so that a concurrent `deleteUnusedImages` leaves it alone.
 */
export async function writeImages(
  { firestore, clock }: ImageStorage,
  bytesByFileName: ReadonlyMap<string, Buffer>,
): Promise<void> {
  const fields = { version: FORMAT_VERSION, writtenAtMs: clock.getNowMs() };
  await Promise.all(
    [...bytesByFileName].map(([fileName, bytes]) =>
      firestore
        .collection(COLLECTION)
        .doc(fileName)
        .set({ ...fields, bytes }),
    ),
  );
}

export async function deleteUnusedImages(
  { firestore, clock }: ImageStorage,
  usedFileNames: ReadonlySet<string>,
): Promise<void> {
  const { docs } = await firestore
    .collection(COLLECTION)
    .where('writtenAtMs', '<', clock.getNowMs() - MIN_DELETION_AGE_MS)
    .select()
    .get();
  await Promise.all(
    docs
      .filter(({ id }) => !usedFileNames.has(id))
      .map(({ ref, updateTime }) => ref.delete({ lastUpdateTime: updateTime })),
  );
}

export async function readImage(firestore: Firestore, fileName: string): Promise<Buffer> {
  const snapshot = await withFirestoreTimeout(firestore.collection(COLLECTION).doc(fileName).get());
  if (!snapshot.exists) throw new HttpError(404, 'not_found', `Image ${fileName} is not stored.`);
  return snapshot.get('bytes');
}
