import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { CropRectangle, ImageSize, Photo, PhotoLibrary } from '../PhotoLibrary';

/** Twice the stored size, which leaves detail for zooming in. */
const MAX_PICKED_EDGE_PX = 3200;
const JPEG_QUALITY = 0.9;

export class ExpoPhotoLibrary implements PhotoLibrary {
  async pickPhoto(): Promise<Photo | null> {
    // The system picker needs no permission. Below quality 1, it would decode the whole photo.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
    if (!assets?.[0]) return null;
    // expo-image scales while it decodes. The manipulator alone takes 190 MB for 48 megapixels.
    const image = await Image.loadAsync(assets[0].uri, {
      maxWidth: MAX_PICKED_EDGE_PX,
      maxHeight: MAX_PICKED_EDGE_PX,
    });
    try {
      return await saveJpeg(ImageManipulator.manipulate(image));
    } finally {
      image.release();
    }
  }

  async storeWallpaper(photo: Photo, crop: CropRectangle, outputSize: ImageSize): Promise<string> {
    const context = ImageManipulator.manipulate(photo.uri).crop(crop).resize(outputSize);
    const { uri } = await saveJpeg(context);
    // A new name keeps the previous wallpaper intact on failure, and bypasses the image cache.
    const fileName = `wallpaper-${randomUUID()}.jpg`;
    await new File(uri).move(getWallpaperFile(fileName));
    return fileName;
  }

  getWallpaperUri(fileName: string): string {
    return getWallpaperFile(fileName).uri;
  }

  async removeWallpaper(fileName: string): Promise<void> {
    const file = getWallpaperFile(fileName);
    if (file.exists) file.delete();
  }
}

/** The system can evict the cache directory, but not the document directory. */
function getWallpaperFile(fileName: string): File {
  return new File(Paths.document, fileName);
}

/** Writes to the cache directory. The bitmaps are native memory, so they are released at once. */
async function saveJpeg(context: ImageManipulatorContext): Promise<Photo> {
  const image = await context.renderAsync();
  try {
    const { uri, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return { uri, width, height };
  } finally {
    image.release();
    context.release();
  }
}
