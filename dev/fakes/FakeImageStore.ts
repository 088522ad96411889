import { fromByteArray } from 'base64-js';

import type { OfflineImageStore, StoredImage } from '@/services/OfflineImageStore';

/** Keeps images in memory as data URIs. */
export class FakeImageStore implements OfflineImageStore {
  isDiskFull = false;
  private readonly images = new Map<string, StoredImage & { uri: string }>();

  findUri(fileName: string): string | null {
    return this.images.get(fileName)?.uri ?? null;
  }

  async save(fileName: string, bytes: Uint8Array): Promise<string> {
    if (this.isDiskFull) throw new Error(`No space left to write ${fileName}.`);
    const uri = `data:image/${fileName.split('.').at(-1)};base64,${fromByteArray(bytes)}`;
    this.images.set(fileName, { fileName, byteCount: bytes.length, savedAtMs: Date.now(), uri });
    return uri;
  }

  list(): StoredImage[] {
    return [...this.images.values()];
  }

  remove(fileName: string): void {
    this.images.delete(fileName);
  }
}
