export interface StoredImage {
  fileName: string;
  byteCount: number;
  savedAtMs: number;
}

/** Image files that the system never evicts. */
export interface OfflineImageStore {
  /** Null when the file is not stored. Do not persist the URI: it changes on an iOS app update. */
  findUri(fileName: string): string | null;
  /** Resolves with the file's URI. A failed save leaves no file named `fileName`. */
  save(fileName: string, bytes: Uint8Array): Promise<string>;
  list(): StoredImage[];
  remove(fileName: string): void;
}
