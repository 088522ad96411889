import { fireEvent, screen } from 'expo-router/testing-library';

import { FakeMembership } from '@/dev/testing/FakeMembership';
import { createErrorResponse } from '@/dev/testing/FakeRiderApi';
import {
  createHolding,
  createRallyEvent,
  FIXTURE_CODE,
  FIXTURE_MEMBER,
  FIXTURE_PASSWORD,
} from '@/dev/testing/memberFixture';
import { TestApp } from '@/dev/testing/TestApp';

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));

const USES_PATH = '/v1/coupons/coffee/uses';

let app: TestApp;
let membership: FakeMembership;

beforeEach(() => {
  app = new TestApp();
  membership = new FakeMembership(app);
});

async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await app.advanceTime(100);
}

async function openAsMember(url: string) {
  membership.holdings = [createHolding()];
  await membership.signIn();
  await app.open(url);
}

async function redeemCoupon() {
  await pressControl('Use');
  await pressControl('Use coupon');
}

const listUseRequests = () => app.server.requests.filter(({ path }) => path === USES_PATH);

test('acceptance check 11: Events prompts to register, then shows the empty message', async () => {
  await app.open('/events');

  await pressControl('Register');
  fireEvent.changeText(screen.getByLabelText('E-mail address'), FIXTURE_MEMBER.email);
  fireEvent.changeText(screen.getByLabelText('Password'), FIXTURE_PASSWORD);
  fireEvent.changeText(screen.getByLabelText('Nickname'), 'Rider');
  fireEvent.changeText(screen.getByLabelText('Birth year'), '1990');
  await pressControl(/I agree/, 'checkbox');
  await pressControl('Send code');
  fireEvent.changeText(screen.getByLabelText('Confirmation code'), FIXTURE_CODE);
  await app.advanceTime(100);
  await app.advanceTime(100);

  expect(screen).toHavePathname('/events');
  expect(screen.getByText('Upcoming events will appear here')).toBeOnTheScreen();
  expect(membership.auth.calls).toContain('signInWithCustomToken');
});

test('acceptance check 12: a used coupon moves to the Used tab, and offers no second use', async () => {
  await openAsMember('/events');

  await pressControl(/Free small coffee/);
  await redeemCoupon();
  await pressControl('Done');
  const activeRow = screen.queryByText('Free small coffee');
  await pressControl('Used', 'radio');
  await pressControl(/Free small coffee.*Used 14:07/);

  expect(activeRow).toBeNull();
  expect(screen.getByText('Coupon used')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Use' })).toBeNull();
});

test('acceptance check 12: a second attempt from an outdated wallet is refused', async () => {
  await openAsMember('/coupons/coffee');
  membership.redeemCoupon('coffee');

  await redeemCoupon();

  expect(screen.getByText('This coupon has already been used')).toBeOnTheScreen();
  expect(screen.getByText('Already used')).toBeOnTheScreen();
});

describe('a coupon', () => {
  test('is not used until the member confirms', async () => {
    await openAsMember('/coupons/coffee');

    await pressControl('Use');
    await pressControl('Not yet');

    expect(listUseRequests()).toEqual([]);
  });

  test('counts the seconds since its use', async () => {
    await openAsMember('/coupons/coffee');
    await redeemCoupon();

    await app.advanceTime(12_000);

    expect(screen.getByText('Used 12 seconds ago')).toBeOnTheScreen();
  });

  test('needs a connection, and queues nothing', async () => {
    await openAsMember('/coupons/coffee');
    await pressControl('Use');
    await app.setOnline(false);

    await pressControl('Use coupon');
    const notice = screen.queryByText('Connection needed to use coupon');
    await app.setOnline(true);
    await app.advanceTime(5_000);

    expect(notice).not.toBeNull();
    expect(listUseRequests()).toEqual([]);
  });

  test('is retried with the same idempotency key', async () => {
    await openAsMember('/coupons/coffee');
    app.server.on('POST', USES_PATH, () => createErrorResponse(503, 'unavailable'));

    await redeemCoupon();
    await redeemCoupon();

    const [first, second] = listUseRequests().map(({ body }) => body);
    expect(first).toEqual({ idempotencyKey: expect.any(String) });
    expect(second).toEqual(first);
  });

  test('shows its use when the response was lost', async () => {
    await openAsMember('/coupons/coffee');
    app.server.on('POST', USES_PATH, () => {
      membership.redeemCoupon('coffee');
      return createErrorResponse(504, 'unavailable');
    });

    await redeemCoupon();

    expect(screen.getByText('Coupon used')).toBeOnTheScreen();
  });

  test('expires while it is on screen', async () => {
    await openAsMember('/coupons/coffee');

    await app.jumpTime(4 * 24 * 3_600_000);

    expect(screen.getByText('Expired')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Use' })).toBeNull();
  });

  test('that is not in the wallet has its own screen', async () => {
    await openAsMember('/coupons/unknown');

    expect(screen.getByText('Coupon not found')).toBeOnTheScreen();
  });
});

describe('the Events screen', () => {
  test("shows a rally's progress, end date and reward", async () => {
    membership.events = [createRallyEvent()];

    await openAsMember('/events');

    expect(screen.getByLabelText(/Hot Spring Trail.*until 28 Feb, 1 of 2/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Wakaba, not collected')).toBeOnTheScreen();
    expect(screen.getByText('Reward: Free entry to Yunohara Baths')).toBeOnTheScreen();
  });

  test('shows the wallet after a restart while offline', async () => {
    await openAsMember('/events');
    await app.setOnline(false);

    await app.restart('/events');

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByText('Free small coffee')).toBeOnTheScreen();
  });
});
