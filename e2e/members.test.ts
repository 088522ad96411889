import { randomUUID } from 'node:crypto';

import { createTestMember } from '@/dev/backend/testMembers';
import { fetchIdToken } from '@/dev/backend/testUsers';
import { TEST_MEMBER } from '@/dev/testLogins';
import { findMember } from '@/functions/src/members/memberRecords';

import { fillField, signIn, submitRegistration } from './support/members';
import { setUpBrowserTests } from './support/setUpBrowserTests';

const openApp = setUpBrowserTests();

test('acceptance check 11: registering with the mailed code leads back to empty Events', async () => {
  const email = `${randomUUID()}@example.test`;
  const phone = await openApp({ path: '/events' });

  await phone.tap('Register');
  await submitRegistration(phone, email);
  const { code } = await phone.railway.mailSink.waitForMessage(email);
  await fillField(phone, 'Confirmation code', code!);

  await phone.getByText('Upcoming events will appear here').waitFor();
  expect(new URL(phone.page.url()).pathname).toBe('/events');
});

test('acceptance check 12: a used coupon moves to Used, and a second attempt is refused', async () => {
  const phone = await openApp({ path: '/events' });
  await signIn(phone);

  await phone.tap('Free small coffee');
  await phone.tap('Use');
  await phone.tap('Use coupon');
  await phone.getByText('Coupon used').waitFor();
  await phone.tap('Done');
  await phone.tap('Used');
  const idToken = await fetchIdToken(TEST_MEMBER.email, TEST_MEMBER.password);
  const secondAttempt = await phone.railway.server.rider.post(
    '/v1/coupons/small-coffee/uses',
    { idempotencyKey: randomUUID() },
    { headers: { Authorization: `Bearer ${idToken}` } },
  );

  expect(await phone.page.getByLabel(/^Free small coffee/).innerText()).toContain('Used 14:07');
  expect(secondAttempt.data.error.code).toBe('coupon_used');
});

test('a member is still signed in after a restart, and can delete the account', async () => {
  const phone = await openApp({ path: '/events' });
  const { backend } = phone.railway.server;
  const member = await createTestMember(backend);
  await signIn(phone, member);
  await phone.launch('/account');

  await phone.tap('Delete account');
  await fillField(phone, 'Password', member.password);
  await phone.tap('Delete for good');
  await phone.getByText('Your account has been deleted').waitFor();

  expect(await findMember(backend.firestore, member.userId)).toBeNull();
  expect((await backend.auth.getUsers([{ uid: member.userId }])).users).toEqual([]);
});
