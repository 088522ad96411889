import type { CropRectangle, Photo } from '@/services/PhotoLibrary';
import type { Services } from '@/services/Services';

import { clampCrop, getStoredSize } from './wallpaperGeometry';
import { useWallpaperStore } from '../store/useWallpaperStore';

/** If it rejects, the previous wallpaper is unchanged. */
export async function saveWallpaper(
  services: Services,
  photo: Photo,
  crop: CropRectangle,
): Promise<void> {
  const clampedCrop = clampCrop(crop, photo);
  const outputSize = getStoredSize(clampedCrop);
  const fileName = await services.photoLibrary.storeWallpaper(photo, clampedCrop, outputSize);
  await replaceWallpaperFile(services, fileName);
}

export function removeWallpaper(services: Services): Promise<void> {
  return replaceWallpaperFile(services, null);
}

/** The previous file is deleted last, so the stored name never refers to a missing file. */
async function replaceWallpaperFile(
  { photoLibrary, crashReporter }: Services,
  fileName: string | null,
): Promise<void> {
  const previousFileName = useWallpaperStore.getState().fileName;
  const isStored = await useWallpaperStore.setState({ fileName });
  if (!isStored) useWallpaperStore.setState({ fileName: previousFileName });
  const unusedFileName = isStored ? previousFileName : fileName;
  if (unusedFileName === null) return;
  await photoLibrary
    .removeWallpaper(unusedFileName)
    .catch((error: unknown) => crashReporter.recordError(error, 'Deleting a wallpaper file'));
}
