export interface ImageSize {
  width: number;
  height: number;
}

/** An upright image: its EXIF rotation is already applied to the pixels and the size. */
export interface Photo extends ImageSize {
  uri: string;
}

/** In the photo's pixels. */
export interface CropRectangle extends ImageSize {
  originX: number;
  originY: number;
}

export interface PhotoLibrary {
  /** Resolves with null when the rider cancels, and rejects when the file is unreadable. */
  pickPhoto(): Promise<Photo | null>;
  /** Crops, scales to `outputSize` and writes a new permanent file. Resolves with its name. */
  storeWallpaper(photo: Photo, crop: CropRectangle, outputSize: ImageSize): Promise<string>;
  /** Persist the name, not this URI: the iOS container path changes on an app update. */
  getWallpaperUri(fileName: string): string;
  removeWallpaper(fileName: string): Promise<void>;
}
