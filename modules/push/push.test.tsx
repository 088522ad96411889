import { randomUUID } from 'node:crypto';

import { formatInstant } from '@ekimae/contract/serviceTime';
import type { ServiceStatus } from '@ekimae/contract/status';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';

import { createErrorResponse } from '@/dev/testing/FakeRiderApi';
import { createStatus, TEST_NETWORK } from '@/dev/testing/railwayFixture';
import { TestApp } from '@/dev/testing/TestApp';
import { STATUS_KEY } from '@/modules/status/services/statusQuery';
import { LIVE_REFRESH_INTERVAL_MS } from '@/services/api/createCachedQuery';

let app: TestApp;

async function openSettings(options = {}) {
  app = new TestApp({ hasRealPushGateway: true, ...options });
  acceptRegistrations();
  await app.open('/settings', { favourites: ['sakuragaoka'] });
}

function acceptRegistrations() {
  app.server.on('PUT', /^\/v1\/device\//, () => '');
}

function refuseRegistrations() {
  app.server.on('PUT', /^\/v1\/device\//, () => createErrorResponse(503, 'unavailable'));
}

const getLineSwitch = (name = 'Main Line') =>
  screen.getByRole('switch', { name: `Disruption alerts for ${name}` });

async function toggleLine(name?: string) {
  fireEvent.press(getLineSwitch(name));
  await app.advanceTime(100);
}

async function openSubscribed(options = {}) {
  await openSettings(options);
  await toggleLine();
}

async function pressByLabel(name: string) {
  fireEvent.press(screen.getByLabelText(name));
  await app.advanceTime(100);
}

/** Makes the change visible in `/v1/status`. */
function publishStatus(overrides: Partial<ServiceStatus> = {}): ServiceStatus {
  const updatedAt = formatInstant(app.serverClock.getNowMs());
  const status = createStatus({
    state: 'delayed',
    updatedAt,
    messageId: randomUUID(),
    ...overrides,
  });
  app.statuses = [...app.statuses.filter(({ lineId }) => lineId !== status.lineId), status];
  return status;
}

async function deliverRemotely(status: ServiceStatus) {
  await act(() => app.services.remoteMessaging.deliverPayload({ type: 'status', status }));
  await app.advanceTime(0);
}

/** Has the effect of the next periodic refresh, without running 30 s of timers. */
async function pollStatuses() {
  await act(() =>
    app.services.queryClient.refetchQueries({ queryKey: STATUS_KEY, type: 'active' }),
  );
  await app.advanceTime(100);
}

const waitForRefresh = () => app.advanceTime(LIVE_REFRESH_INTERVAL_MS + 100);
const listShownTitles = () => app.services.notifier.shown.map(({ title }) => title);
const listRequests = (path: string) =>
  app.server.requests.filter((request) => request.path === path);
const getLastSentLineIds = () => listRequests('/v1/device/lines').at(-1)?.body.lineIds;

describe('status changes', () => {
  test('the same status, delivered and polled three times, gives one notification', async () => {
    await openSubscribed();
    const status = publishStatus();

    for (let count = 0; count < 3; count++) {
      await deliverRemotely(status);
      await pollStatuses();
    }

    expect(listShownTitles()).toEqual(['Main Line: Delayed']);
  });

  test('a change is not repeated by a background run or a restart', async () => {
    await openSubscribed();
    publishStatus();
    await pollStatuses();

    app.kill();
    await app.services.backgroundScheduler.runTask();
    await app.open('/settings');

    expect(listShownTitles()).toEqual(['Main Line: Delayed']);
  });

  test('the background task notifies a closed app, and stores the banner', async () => {
    await openSubscribed();
    app.kill();
    publishStatus({ state: 'suspended', cause: 'High winds' });

    await app.services.backgroundScheduler.runTask();
    app.server.isReachable = false;
    await app.open('/');

    expect(listShownTitles()).toEqual(['Main Line: Suspended']);
    expect(screen.getByText('Main Line suspended · High winds')).toBeOnTheScreen();
  });

  test('a remote message notifies a closed app', async () => {
    await openSubscribed();
    app.kill();

    await deliverRemotely(publishStatus());

    expect(listShownTitles()).toEqual(['Main Line: Delayed']);
  });

  test('the return to normal notifies', async () => {
    await openSubscribed();
    await deliverRemotely(publishStatus());

    publishStatus({ state: 'normal' });
    await pollStatuses();

    expect(listShownTitles()).toEqual(['Main Line: Delayed', 'Main Line: Normal service']);
  });

  test('subscribing does not announce an earlier change', async () => {
    await openSettings();
    publishStatus();
    await app.jumpTime(millisecondsInMinute);

    await toggleLine();
    await pollStatuses();

    expect(listShownTitles()).toEqual([]);
  });

  test('a change on another line does not notify', async () => {
    await openSubscribed();

    publishStatus({ lineId: 'airport' });
    await pollStatuses();

    expect(listShownTitles()).toEqual([]);
  });

  test('a change that arrives after a later one is ignored', async () => {
    await openSubscribed();
    const earlier = publishStatus();
    await app.jumpTime(5_000);
    const later = publishStatus({ state: 'suspended' });

    await deliverRemotely(later);
    await deliverRemotely(earlier);

    expect(listShownTitles()).toEqual(['Main Line: Suspended']);
    expect(app.services.queryClient.getQueryData(STATUS_KEY).value.statuses).toContainEqual(later);
  });

  test('an opt-in made while the clock was a day ahead still notifies', async () => {
    await openSubscribed();
    app.serverClock.advanceBy(-millisecondsInDay);

    publishStatus();
    await pollStatuses();

    expect(listShownTitles()).toEqual(['Main Line: Delayed']);
  });

  test('a message of an unknown type is ignored', async () => {
    await openSubscribed();

    await app.services.remoteMessaging.deliverPayload({ type: 'survey' });

    expect(listShownTitles()).toEqual([]);
  });

  test('a subscription adds no request to the refresh of Home', async () => {
    await openSubscribed();
    await app.restart('/');
    app.server.requests.length = 0;

    await waitForRefresh();

    expect(app.server.requests.map(({ path }) => path).sort()).toEqual([
      '/v1/boards',
      '/v1/status',
    ]);
  });
});

describe('a tap on the notification', () => {
  test('opens Service status', async () => {
    await openSubscribed();
    await deliverRemotely(publishStatus());

    act(() => app.services.notifier.tap('status-main'));
    await app.advanceTime(100);

    expect(screen).toHavePathname('/status');
  });

  test('opens Service status from a cold start', async () => {
    await openSubscribed();
    app.kill();
    await deliverRemotely(publishStatus());

    app.services.notifier.tap('status-main');
    await app.open('/');

    expect(screen).toHavePathname('/status');
  });
});

describe('quiet hours', () => {
  test('from 23:00 to 06:00, changes at 23:30, 05:59 and 06:00 update the banner and only the last notifies', async () => {
    // Without an offset, the times are in the phone's time zone.
    await openSubscribed({ time: '2027-01-11T22:00' });
    await pressByLabel('Quiet hours, Off');
    await pressByLabel('Turn on');
    await app.restart('/');

    for (const time of ['2027-01-11T23:30', '2027-01-12T05:59', '2027-01-12T06:00']) {
      await app.jumpTime(Date.parse(time) - app.serverClock.getNowMs());
      await pollStatuses();
      await deliverRemotely(publishStatus({ cause: time }));
      expect(screen.getByText(`Main Line delayed · ${time}`)).toBeOnTheScreen();
    }

    expect(app.services.notifier.shown).toMatchObject([{ body: '2027-01-12T06:00' }]);
  });

  test('the picker sets both times', async () => {
    await openSettings();
    await pressByLabel('Quiet hours, Off');

    await pressByLabel('21 hours');
    await pressByLabel('Until 06:00');
    fireEvent.press(screen.getByRole('radio', { name: ':30' }));
    await pressByLabel('Turn on');

    expect(screen.getByText('21:00–06:30')).toBeOnTheScreen();
  });

  test('equal times cannot be saved', async () => {
    await openSettings();
    await pressByLabel('Quiet hours, Off');

    await pressByLabel('06 hours');

    expect(screen.getByRole('button', { name: 'Turn on' })).toBeDisabled();
  });
});

describe('permission', () => {
  test('is asked at the first opt-in, not at launch', async () => {
    await openSettings();
    const permissionAtLaunch = await app.services.notifier.getPermission();

    await toggleLine();

    expect(permissionAtLaunch).toBe('undetermined');
    expect(await app.services.notifier.getPermission()).toBe('granted');
  });

  test('a refusal keeps the opt-in, and links to the system settings', async () => {
    await openSettings();
    app.services.notifier.promptResult = 'denied';

    await toggleLine();
    fireEvent.press(screen.getByText('Open settings'));

    expect(getLineSwitch()).toBeChecked();
    expect(app.services.notifier.openedSettings).toEqual(['permission']);
  });

  test('the note disappears when the rider returns after granting it', async () => {
    await openSettings();
    app.services.notifier.promptResult = 'denied';
    await toggleLine();

    app.services.notifier.setPermission('granted');
    act(() => focusManager.onFocus());
    await app.advanceTime(100);

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });
});

describe('registration', () => {
  test('a rider who never opted in is not registered, and has no background task', async () => {
    await openSettings();

    expect(app.server.requests.filter(({ method }) => method === 'PUT')).toEqual([]);
    expect(app.services.backgroundScheduler.isEnabled).toBe(false);
  });

  test('a refused opt-in is kept, and sent at the next start', async () => {
    await openSettings();
    refuseRegistrations();
    await toggleLine();
    expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();

    acceptRegistrations();
    await app.restart('/settings');

    expect(getLineSwitch()).toBeChecked();
    expect(getLastSentLineIds()).toEqual(['main']);
  });

  test('an opt-out made offline is sent at the next start', async () => {
    await openSubscribed();
    app.server.isReachable = false;
    await toggleLine();

    app.server.isReachable = true;
    await app.restart('/settings');

    expect(getLastSentLineIds()).toEqual([]);
    expect(app.services.backgroundScheduler.isEnabled).toBe(false);
  });

  test('an accepted registration is sent again only after a week, with the same secret', async () => {
    await openSubscribed();
    await app.restart('/settings');
    await app.jumpTime(millisecondsInWeek);

    await app.restart('/settings');

    const secrets = listRequests('/v1/device/lines').map(
      ({ headers }) => headers['x-device-secret'],
    );
    expect(secrets).toEqual([expect.stringMatching(/^[0-9a-f]{64}$/), secrets[0]]);
  });

  test('a line that has left the timetable can still be opted out of', async () => {
    await openSubscribed();
    app.server.on('GET', '/v1/network', () => ({
      ...TEST_NETWORK,
      lines: TEST_NETWORK.lines.slice(1),
    }));
    await act(() => app.services.queryClient.refetchQueries());
    await app.advanceTime(100);

    await pressByLabel('Main Line');

    expect(getLastSentLineIds()).toEqual([]);
  });

  test('a changed token is registered', async () => {
    await openSubscribed();
    const token = { platform: 'ios', value: 'renewed' };

    app.services.remoteMessaging.changeToken(token);
    await app.advanceTime(100);

    expect(listRequests('/v1/device/token').at(-1)?.body).toEqual(token);
  });

  test('a phone without a push token is notified by polling', async () => {
    await openSettings();
    app.services.remoteMessaging.token = null;
    await toggleLine();

    publishStatus();
    await waitForRefresh();

    expect(listShownTitles()).toEqual(['Main Line: Delayed']);
  });
});
