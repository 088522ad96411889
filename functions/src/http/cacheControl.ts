/** `Cache-Control` values. A response that sets none is `no-store`. */
export const CACHE_CONTROL = {
  /** Public data that can change: revalidated by ETag on every use. */
  revalidate: 'no-cache',
  /** Public data whose URL changes with its content. */
  immutable: 'public, max-age=31536000, immutable',
  private: 'no-store',
} as const;
