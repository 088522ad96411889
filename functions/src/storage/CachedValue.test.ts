import { AdjustableClock } from '@/dev/AdjustableClock';

import { CachedValue } from './CachedValue';

const START_MS = Date.parse('2027-01-11T05:07:00Z');
const logger = { info() {}, warn() {}, error() {} };
const createPendingPromise = () => new Promise(() => {});

beforeEach(() => jest.useFakeTimers({ now: START_MS }));
afterEach(() => jest.useRealTimers());

function createCache(load) {
  return new CachedValue({ clock: new AdjustableClock(), logger }, 'the test value', load);
}

async function createWarmCache() {
  const load = jest.fn().mockResolvedValueOnce('first').mockResolvedValue('second');
  const cache = createCache(load);
  await cache.get();
  return { cache, load };
}

test('concurrent requests share one load', async () => {
  const load = jest.fn().mockResolvedValue('value');
  const cache = createCache(load);

  await Promise.all(Array.from({ length: 100 }, () => cache.get()));

  expect(load).toHaveBeenCalledTimes(1);
});

test('serves the loaded value for 2 s', async () => {
  const { cache } = await createWarmCache();
  jest.advanceTimersByTime(2_000);

  expect((await cache.get()).value).toBe('first');
});

test('reloads after 2 s, and passes the previous value to the loader', async () => {
  const { cache, load } = await createWarmCache();
  jest.advanceTimersByTime(2_001);

  const loaded = await cache.get();

  expect(loaded).toEqual({ value: 'second', loadedAtMs: START_MS + 2_001 });
  expect(load).toHaveBeenLastCalledWith('first');
});

test('reloads at once after invalidate', async () => {
  const { cache } = await createWarmCache();

  cache.invalidate();

  expect((await cache.get()).value).toBe('second');
});

test('a load that started before invalidate does not overwrite a later one', async () => {
  const { cache, load } = await createWarmCache();
  load.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 500, 'outdated')));
  cache.invalidate();
  const outdatedRequest = cache.get();

  cache.invalidate();
  await cache.get();
  await jest.advanceTimersByTimeAsync(500);

  expect((await outdatedRequest).value).toBe('second');
});

test('invalidate during the first load does not fail the waiting request', async () => {
  const cache = createCache(() => new Promise((resolve) => setTimeout(resolve, 500, 'value')));
  const request = cache.get();

  cache.invalidate();
  await jest.advanceTimersByTimeAsync(500);

  expect((await request).value).toBe('value');
});

describe('a warm instance', () => {
  test('serves the last value with its original load time when the load fails', async () => {
    const { cache, load } = await createWarmCache();
    load.mockRejectedValue(new Error('UNAVAILABLE'));
    jest.advanceTimersByTime(60_000);

    expect(await cache.get()).toEqual({ value: 'first', loadedAtMs: START_MS });
  });

  test('waits at most 1 s for a load that hangs, and later requests do not wait', async () => {
    const { cache, load } = await createWarmCache();
    load.mockImplementation(createPendingPromise);
    jest.advanceTimersByTime(2_001);

    const request = cache.get();
    await jest.advanceTimersByTimeAsync(1_000);

    expect([(await request).value, (await cache.get()).value]).toEqual(['first', 'first']);
  });

  test('abandons a load that has hung for 10 s, and recovers', async () => {
    const { cache, load } = await createWarmCache();
    load.mockImplementationOnce(createPendingPromise);
    jest.advanceTimersByTime(2_001);
    void cache.get();

    await jest.advanceTimersByTimeAsync(10_001);

    expect((await cache.get()).value).toBe('second');
  });
});

describe('a cold instance', () => {
  test('answers 503 when the load fails', async () => {
    const cache = createCache(() => Promise.reject(new Error('UNAVAILABLE')));

    await expect(cache.get()).rejects.toMatchObject({ status: 503, code: 'unavailable' });
  });

  test('answers 503 after 4 s when the load hangs', async () => {
    const result = createCache(createPendingPromise)
      .get()
      .catch((error) => error);

    await jest.advanceTimersByTimeAsync(4_000);

    expect(await result).toMatchObject({ status: 503 });
  });

  test('retries on the request after a failure', async () => {
    const load = jest
      .fn()
      .mockRejectedValueOnce(new Error('UNAVAILABLE'))
      .mockResolvedValue('value');
    const cache = createCache(load);
    await cache.get().catch(() => {});

    expect((await cache.get()).value).toBe('value');
  });
});
