import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { MAX_CACHE_BYTES, ResponseCache } from './ResponseCache';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => AsyncStorage.clear());

async function loadCache() {
  const cache = new ResponseCache();
  await cache.load();
  return cache;
}

async function writeLargeRows(cache, rowCount) {
  for (let index = 0; index < rowCount; index++) {
    await cache.write(['large', index], { value: '駅'.repeat(100_000), fetchedAtMs: 1 });
  }
}

test('a row is readable after a reload', async () => {
  await (await loadCache()).write(['status'], { value: 'normal', fetchedAtMs: 5 });

  const fetched = (await loadCache()).read(['status'], z.string());

  expect(fetched).toEqual({ value: 'normal', fetchedAtMs: 5 });
});

test('a row of another shape reads as missing', async () => {
  const cache = await loadCache();
  await cache.write(['status'], { value: 42, fetchedAtMs: 5 });

  expect(cache.read(['status'], z.string())).toBeUndefined();
});

test('the stored bytes stay within the limit', async () => {
  await writeLargeRows(await loadCache(), 20);

  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  const byteCount = rows.reduce((sum, [, json]) => sum + Buffer.byteLength(json), 0);
  expect(byteCount).toBeLessThanOrEqual(MAX_CACHE_BYTES);
});

test('eviction takes the oldest row that is not pinned', async () => {
  const cache = await loadCache();
  cache.pin('favourites', [['large', 0]]);

  await writeLargeRows(cache, 9);

  expect([0, 1, 2].map((index) => cache.has(['large', index]))).toEqual([true, false, true]);
});

test('a failed write does not reject', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

  const write = (await loadCache()).write(['status'], { value: 'normal', fetchedAtMs: 5 });

  await expect(write).resolves.toBeUndefined();
});

test('remove matches whole key parts', async () => {
  const cache = await loadCache();
  await cache.write(['member', 'wallet'], { value: 1, fetchedAtMs: 5 });
  await cache.write(['membership'], { value: 1, fetchedAtMs: 5 });

  await cache.remove(['member']);

  expect([cache.has(['member', 'wallet']), cache.has(['membership'])]).toEqual([false, true]);
});
