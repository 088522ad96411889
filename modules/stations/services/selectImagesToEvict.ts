import type { StoredImage } from '@/services/OfflineImageStore';

export const MAX_UNPINNED_IMAGE_BYTES = 30_000_000;

/** The oldest images beyond the storage limit. Pinned images are kept, and do not count. */
export function selectImagesToEvict(
  images: readonly StoredImage[],
  pinnedFileNames: readonly string[],
): string[] {
  const newestFirst = images
    .filter(({ fileName }) => !pinnedFileNames.includes(fileName))
    .sort((left, right) => right.savedAtMs - left.savedAtMs);
  const evictedFileNames: string[] = [];
  let totalBytes = 0;
  for (const { fileName, byteCount } of newestFirst) {
    totalBytes += byteCount;
    if (totalBytes > MAX_UNPINNED_IMAGE_BYTES) evictedFileNames.push(fileName);
  }
  return evictedFileNames;
}
