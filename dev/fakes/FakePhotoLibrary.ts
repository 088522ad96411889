import { fromByteArray } from 'base64-js';
import { createStore } from 'zustand';

import type { CropRectangle, ImageSize, Photo, PhotoLibrary } from '@/services/PhotoLibrary';

export type PhotoOutcome = 'success' | 'cancelled' | 'unreadable' | 'diskFull';

const PHOTO_SIZE = { width: 3200, height: 2400 };
const SUNSET_SHAPES = `
  <linearGradient id="sky" x2="0" y2="1">
    <stop offset="0" stop-color="#33407E"/><stop offset=".55" stop-color="#D9738B"/>
    <stop offset=".85" stop-color="#FFCB8E"/>
  </linearGradient>
  <rect width="3200" height="2400" fill="url(#sky)"/>
  <circle cx="1850" cy="1900" r="120" fill="#FFEFC9"/>
  <path d="M0 1950 420 1640 960 2040 1360 1770 1560 1940 1730 1880 2250 2080 2760 1720 3200 2000V2400H0z" fill="#6B4C7F"/>
  <path d="M0 2180 520 2020 1000 2110 1480 1990 2300 2150 3200 2040V2400H0z" fill="#38305A"/>`;

/** Offers one vector picture. A file name encodes its crop, so it survives a reload. */
export class FakePhotoLibrary implements PhotoLibrary {
  readonly state = createStore<{ outcome: PhotoOutcome }>(() => ({ outcome: 'success' }));
  readonly wallpapers = new Map<string, { crop: CropRectangle; outputSize: ImageSize }>();
  private storedCount = 0;

  async pickPhoto(): Promise<Photo | null> {
    const { outcome } = this.state.getState();
    if (outcome === 'cancelled') return null;
    if (outcome === 'unreadable') throw new Error('The file is not a decodable image.');
    return { uri: drawSunset([0, 0, PHOTO_SIZE.width, PHOTO_SIZE.height]), ...PHOTO_SIZE };
  }

  async storeWallpaper(_photo: Photo, crop: CropRectangle, outputSize: ImageSize): Promise<string> {
    if (this.state.getState().outcome === 'diskFull') throw new Error('No space left on device.');
    const { originX, originY, width, height } = crop;
    const fileName = [originX, originY, width, height, this.storedCount++].join('_');
    this.wallpapers.set(fileName, { crop, outputSize });
    return fileName;
  }

  getWallpaperUri(fileName: string): string {
    return drawSunset(fileName.split('_', 4).map(Number));
  }

  async removeWallpaper(fileName: string): Promise<void> {
    this.wallpapers.delete(fileName);
  }

  setOutcome(outcome: PhotoOutcome): void {
    this.state.setState({ outcome });
  }
}

function drawSunset(viewBox: number[]): string {
  const [, , width, height] = viewBox;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox.join(' ')}">${SUNSET_SHAPES}</svg>`;
  return `data:image/svg+xml;base64,${fromByteArray(new TextEncoder().encode(svg))}`;
}
