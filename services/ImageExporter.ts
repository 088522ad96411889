/** Hands a PNG to the rest of the phone. */
export interface ImageExporter {
  /** Resolves with `denied` when the rider refuses access to the photo library. */
  saveToPhotos(fileName: string, png: Uint8Array): Promise<'saved' | 'denied'>;
  /** Opens the system share sheet. */
  share(fileName: string, png: Uint8Array): Promise<void>;
}
