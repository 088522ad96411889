import { createHash } from 'node:crypto';

import { MAX_IMAGE_BYTES, MAX_IMAGE_SIDE_PIXELS } from '@ekimae/contract/content';
import type { Firestore } from 'firebase-admin/firestore';
import { imageSize } from 'image-size';

import type { ContentImage } from './ContentSection';

const COLLECTION = 'images';
const FORMAT_VERSION = 1;
const SUPPORTED_TYPES = ['png', 'jpg', 'webp'];
/** EXIF orientations from this one upwards turn the image on its side. */
const FIRST_SIDEWAYS_ORIENTATION = 5;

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

/** Writes each image that is not stored yet, in a commit of its own to stay under the size limit. */
export async function writeImages(
  firestore: Firestore,
  bytesByFileName: ReadonlyMap<string, Buffer>,
): Promise<void> {
  if (bytesByFileName.size === 0) return;
  const references = [...bytesByFileName.keys()].map((fileName) =>
    firestore.collection(COLLECTION).doc(fileName),
  );
  const snapshots = await firestore.getAll(...references, { fieldMask: ['version'] });
  await Promise.all(
    snapshots
      .filter(({ exists }) => !exists)
      .map(({ ref, id }) => ref.set({ version: FORMAT_VERSION, bytes: bytesByFileName.get(id) })),
  );
}

export async function readImage(firestore: Firestore, fileName: string): Promise<Buffer> {
  const snapshot = await firestore.collection(COLLECTION).doc(fileName).get();
  if (!snapshot.exists) throw new Error(`Image ${fileName} is published but not stored.`);
  return snapshot.get('bytes');
}
