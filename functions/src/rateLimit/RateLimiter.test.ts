import { randomUUID } from 'node:crypto';

import { getFirestore } from 'firebase-admin/firestore';

import { AdjustableClock } from '@/dev/AdjustableClock';
import { getEmulatorAdminApp } from '@/dev/backend/adminApp';

import { RateLimiter } from './RateLimiter';

const firestore = getFirestore(getEmulatorAdminApp('demo-rate-limiter'));

function createLimiter(maxCount: number) {
  const clock = new AdjustableClock();
  clock.freezeAt(Date.parse('2027-01-11T05:07:00Z'));
  const limit = { name: randomUUID(), maxCount, windowSeconds: 60 };
  return { clock, limiter: new RateLimiter({ firestore, clock }, limit) };
}

test('refuses a request over the limit, and says when to retry', async () => {
  const { clock, limiter } = createLimiter(1);
  await limiter.consume('a');
  clock.advanceBy(20_000);

  const result = limiter.consume('a');

  await expect(result).rejects.toMatchObject({ status: 429, retryAfterSeconds: 40 });
});

test('accepts a request once the oldest one has left the window', async () => {
  const { clock, limiter } = createLimiter(1);
  await limiter.consume('a');
  clock.advanceBy(60_000);

  await expect(limiter.consume('a')).resolves.toBeDefined();
});

test('counts each key separately', async () => {
  const { limiter } = createLimiter(1);
  await limiter.consume('a');

  await expect(limiter.consume('b/c')).resolves.toBeDefined();
});

test('does not count a refunded request', async () => {
  const { limiter } = createLimiter(1);
  const charge = await limiter.consume('a');

  await charge.refund();

  await expect(limiter.consume('a')).resolves.toBeDefined();
});

test('accepts exactly maxCount of concurrent requests', async () => {
  const { limiter } = createLimiter(3);

  const results = await Promise.allSettled(Array.from({ length: 12 }, () => limiter.consume('a')));

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(3);
});
