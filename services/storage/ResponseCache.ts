import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { listKeys, readRows } from './readRows';

const KEY_PREFIX = 'cache:';
const FORMAT_VERSION = 1;

/** Well under Android's 6 MB for all of AsyncStorage, so the rider's own state always fits. */
export const MAX_CACHE_BYTES = 2_500_000;
/** Android cannot read a row of 2 MB. */
const MAX_ROW_BYTES = 1_000_000;

/** A response, with the time at which it arrived by the server's clock. */
export interface Fetched<Value> {
  value: Value;
  fetchedAtMs: number;
}

export type CacheKey = readonly (string | number | null)[];

const rowSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  fetchedAtMs: z.number(),
  value: z.unknown(),
});

function toStorageKey(key: CacheKey): string {
  return `${KEY_PREFIX}${key.map((part) => `${JSON.stringify(part)}/`).join('')}`;
}

/**
 * The last good response of each query, in AsyncStorage and mirrored in memory, so that a screen's
 * first render has it. Least recently used rows are evicted. A storage failure only loses cache.
 */
export class ResponseCache {
  /** In order of use, least recent first. */
  private rows = new Map<string, { json: string; byteCount: number }>();
  private readonly pinnedKeys = new Map<string, Set<string>>();

  async load(): Promise<void> {
    try {
      for (const [key, json] of await readRows(KEY_PREFIX)) this.rows.set(key, createRow(json));
    } catch {
      await this.clear();
    }
  }

  /** Returns undefined for a row that is missing, corrupt or not of `schema`. */
  read<Value>(key: CacheKey, schema: z.ZodType<Value>): Fetched<Value> | undefined {
    const storageKey = toStorageKey(key);
    const row = this.rows.get(storageKey);
    if (!row) return undefined;
    this.rows.delete(storageKey);
    try {
      const { value, fetchedAtMs } = rowSchema.parse(JSON.parse(row.json));
      const fetched = { value: schema.parse(value), fetchedAtMs };
      this.rows.set(storageKey, row);
      return fetched;
    } catch {
      void this.removeRows([storageKey]);
      return undefined;
    }
  }

  has(key: CacheKey): boolean {
    return this.rows.has(toStorageKey(key));
  }

  async write(key: CacheKey, fetched: Fetched<unknown>): Promise<void> {
    const storageKey = toStorageKey(key);
    const row = createRow(JSON.stringify({ version: FORMAT_VERSION, ...fetched }));
    if (row.byteCount > MAX_ROW_BYTES) return this.removeRows([storageKey]);
    this.rows.delete(storageKey);
    this.rows.set(storageKey, row);
    await this.removeRows(this.selectEvictedKeys());
    if (this.rows.get(storageKey) !== row) return;
    await AsyncStorage.setItem(storageKey, row.json).catch(() => {});
  }

  /** Replaces the keys that `owner` needs offline. They are evicted only when nothing else is left. */
  pin(owner: string, keys: readonly CacheKey[]): void {
    this.pinnedKeys.set(owner, new Set(keys.map(toStorageKey)));
  }

  /** Removes every row whose key starts with `keyPrefix`. */
  remove(keyPrefix: CacheKey): Promise<void> {
    const prefix = toStorageKey(keyPrefix);
    return this.removeRows([...this.rows.keys()].filter((key) => key.startsWith(prefix)));
  }

  async clear(): Promise<void> {
    await this.removeRows(await listKeys(KEY_PREFIX).catch(() => []));
  }

  private selectEvictedKeys(): string[] {
    let totalBytes = 0;
    for (const { byteCount } of this.rows.values()) totalBytes += byteCount;
    if (totalBytes <= MAX_CACHE_BYTES) return [];

    const isPinned = (key: string) => [...this.pinnedKeys.values()].some((keys) => keys.has(key));
    const rows = [...this.rows];
    const candidates = [
      ...rows.filter(([key]) => !isPinned(key)),
      ...rows.filter(([key]) => isPinned(key)).reverse(),
    ];
    const evictedKeys: string[] = [];
    for (const [key, { byteCount }] of candidates) {
      if (totalBytes <= MAX_CACHE_BYTES) break;
      evictedKeys.push(key);
      totalBytes -= byteCount;
    }
    return evictedKeys;
  }

  private async removeRows(storageKeys: string[]): Promise<void> {
    if (storageKeys.length === 0) return;
    storageKeys.forEach((key) => this.rows.delete(key));
    await AsyncStorage.multiRemove(storageKeys).catch(() => {});
  }
}

function createRow(json: string) {
  return { json, byteCount: new TextEncoder().encode(json).length };
}
