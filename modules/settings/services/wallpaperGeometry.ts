import type { CropRectangle, ImageSize } from '@/services/PhotoLibrary';

const MAX_WALLPAPER_EDGE_PX = 1600;

/** The largest size with the aspect ratio of `size` that fits in `bounds`. */
export function fitSize(size: ImageSize, bounds: ImageSize): ImageSize {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

/** Whole pixels inside the photo. A gesture can overshoot, and the native crop rejects that. */
export function clampCrop(crop: CropRectangle, photo: ImageSize): CropRectangle {
  const width = clampToPixel(crop.width, 1, photo.width);
  const height = clampToPixel(crop.height, 1, photo.height);
  return {
    originX: clampToPixel(crop.originX, 0, photo.width - width),
    originY: clampToPixel(crop.originY, 0, photo.height - height),
    width,
    height,
  };
}

/** Scales a crop down to the stored limit, and never up. */
export function getStoredSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_WALLPAPER_EDGE_PX / Math.max(width, height));
  return {
    width: clampToPixel(width * scale, 1, MAX_WALLPAPER_EDGE_PX),
    height: clampToPixel(height * scale, 1, MAX_WALLPAPER_EDGE_PX),
  };
}

function clampToPixel(value: number, min: number, max: number): number {
  return Math.min(Math.max(Math.round(value), min), max);
}
