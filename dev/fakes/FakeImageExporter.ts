import type { ImageExporter } from '@/services/ImageExporter';

/** Records what would be saved or shared. */
export class FakeImageExporter implements ImageExporter {
  isPermissionGranted = true;
  readonly savedImages: { fileName: string; byteCount: number }[] = [];
  readonly sharedImages: { fileName: string; byteCount: number }[] = [];

  async saveToPhotos(fileName: string, png: Uint8Array): Promise<'saved' | 'denied'> {
    if (!this.isPermissionGranted) return 'denied';
    this.savedImages.push({ fileName, byteCount: png.length });
    return 'saved';
  }

  async share(fileName: string, png: Uint8Array): Promise<void> {
    this.sharedImages.push({ fileName, byteCount: png.length });
  }
}
