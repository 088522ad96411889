import { act, fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { PushTestApp } from '@/dev/testing/PushTestApp';
import { STATUS_KEY } from '@/modules/status/services/statusQuery';
import { LIVE_REFRESH_INTERVAL_MS } from '@/services/api/createCachedQuery';

describe('status changes', () => {
  test('the same status, delivered and polled three times, gives one notification', async () => {
    const app = await PushTestApp.openSubscribed();
    const status = app.publishStatus();

    for (let count = 0; count < 3; count++) {
      await app.deliverRemotely(status);
      await app.pollStatuses();
    }

    expect(app.listShownTitles()).toEqual(['Main Line: Delayed']);
  });

  test('a change is not repeated by a background run or a restart', async () => {
    const app = await PushTestApp.openSubscribed();
    app.publishStatus();
    await app.pollStatuses();

    app.kill();
    await app.services.backgroundScheduler.runTask();
    await app.open('/settings');

    expect(app.listShownTitles()).toEqual(['Main Line: Delayed']);
  });

  test('the background task notifies a closed app, and stores the banner', async () => {
    const app = await PushTestApp.openSubscribed();
    app.kill();
    app.publishStatus({ state: 'suspended', cause: 'High winds' });

    await app.services.backgroundScheduler.runTask();
    app.server.isReachable = false;
    await app.open('/');

    expect(app.listShownTitles()).toEqual(['Main Line: Suspended']);
    expect(screen.getByText('Main Line suspended · High winds')).toBeOnTheScreen();
  });

  test('a remote message notifies a closed app', async () => {
    const app = await PushTestApp.openSubscribed();
    app.kill();

    await app.deliverRemotely(app.publishStatus());

    expect(app.listShownTitles()).toEqual(['Main Line: Delayed']);
  });

  test('a response from before a pushed change does not revert the banner', async () => {
    const app = await PushTestApp.openSubscribed();
    await app.restart('/');
    const { statuses } = app;
    const status = app.publishStatus({ state: 'suspended', cause: 'High winds' });
    app.server.on('GET', '/v1/status', () => ({ observedAt: status.updatedAt, statuses }));
    await app.deliverRemotely(status);

    await app.pollStatuses();

    expect(screen.getByText('Main Line suspended · High winds')).toBeOnTheScreen();
  });

  test('the return to normal notifies', async () => {
    const app = await PushTestApp.openSubscribed();
    await app.deliverRemotely(app.publishStatus());

    app.publishStatus({ state: 'normal' });
    await app.pollStatuses();

    expect(app.listShownTitles()).toEqual(['Main Line: Delayed', 'Main Line: Normal service']);
  });

  test('subscribing does not announce an earlier change', async () => {
    const app = await PushTestApp.openSettings();
    app.publishStatus();
    await app.jumpTime(millisecondsInMinute);

    await app.toggleMainLine();
    await app.pollStatuses();

    expect(app.listShownTitles()).toEqual([]);
  });

  test('a change on another line does not notify', async () => {
    const app = await PushTestApp.openSubscribed();

    app.publishStatus({ lineId: 'airport' });
    await app.pollStatuses();

    expect(app.listShownTitles()).toEqual([]);
  });

  test('a change that arrives after a later one is ignored', async () => {
    const app = await PushTestApp.openSubscribed();
    const earlier = app.publishStatus();
    await app.jumpTime(5_000);
    const later = app.publishStatus({ state: 'suspended' });

    await app.deliverRemotely(later);
    await app.deliverRemotely(earlier);

    expect(app.listShownTitles()).toEqual(['Main Line: Suspended']);
    expect(app.services.queryClient.getQueryData(STATUS_KEY).value.statuses).toContainEqual(later);
  });

  test('an opt-in made while the clock was a day ahead still notifies', async () => {
    const app = await PushTestApp.openSubscribed();
    app.serverClock.advanceBy(-millisecondsInDay);

    app.publishStatus();
    await app.pollStatuses();

    expect(app.listShownTitles()).toEqual(['Main Line: Delayed']);
  });

  test('a message of an unknown type is ignored', async () => {
    const app = await PushTestApp.openSubscribed();

    await app.services.remoteMessaging.deliverPayload({ type: 'survey' });

    expect(app.listShownTitles()).toEqual([]);
  });

  test('a subscription adds no request to the refresh of Home', async () => {
    const app = await PushTestApp.openSubscribed();
    await app.restart('/');
    app.server.requests.length = 0;

    await app.advanceTime(LIVE_REFRESH_INTERVAL_MS + 100);

    expect(app.server.requests.map(({ path }) => path).sort()).toEqual([
      '/v1/boards',
      '/v1/status',
    ]);
  });
});

describe('a tap on the notification', () => {
  test('opens Service status', async () => {
    const app = await PushTestApp.openSubscribed();
    await app.deliverRemotely(app.publishStatus());

    act(() => app.services.notifier.tap('status-main'));
    await app.advanceTime(100);

    expect(screen).toHavePathname('/status');
  });

  test('hides a sheet of the previous screen', async () => {
    const app = await PushTestApp.openSubscribed();
    await app.deliverRemotely(app.publishStatus());
    await app.pressByLabel('Quiet hours, Off');

    act(() => app.services.notifier.tap('status-main'));
    await app.advanceTime(100);

    expect(screen.queryByText('Turn on', { includeHiddenElements: true })).toBeNull();
  });

  test('opens Service status from a cold start', async () => {
    const app = await PushTestApp.openSubscribed();
    app.kill();
    await app.deliverRemotely(app.publishStatus());

    app.services.notifier.tap('status-main');
    await app.open('/');

    expect(screen).toHavePathname('/status');
  });
});

describe('quiet hours', () => {
  test('from 23:00 to 06:00, changes at 23:30, 05:59 and 06:00 update the banner and only the last notifies', async () => {
    // Without an offset, the times are in the phone's time zone.
    const app = await PushTestApp.openSubscribed('2027-01-11T22:00');
    await app.pressByLabel('Quiet hours, Off');
    await app.pressByLabel('Turn on');
    await app.restart('/');

    for (const time of ['2027-01-11T23:30', '2027-01-12T05:59', '2027-01-12T06:00']) {
      await app.jumpTime(Date.parse(time) - app.serverClock.getNowMs());
      await app.pollStatuses();
      await app.deliverRemotely(app.publishStatus({ cause: time }));
      expect(screen.getByText(`Main Line delayed · ${time}`)).toBeOnTheScreen();
    }

    expect(app.services.notifier.shown).toMatchObject([{ body: '2027-01-12T06:00' }]);
  });

  test('the picker sets both times', async () => {
    const app = await PushTestApp.openSettings();
    await app.pressByLabel('Quiet hours, Off');

    await app.pressByLabel('21 hours');
    await app.pressByLabel('Until 06:00');
    fireEvent.press(screen.getByRole('radio', { name: ':30' }));
    await app.pressByLabel('Turn on');

    expect(screen.getByText('21:00–06:30')).toBeOnTheScreen();
  });

  test('equal times cannot be saved', async () => {
    const app = await PushTestApp.openSettings();
    await app.pressByLabel('Quiet hours, Off');

    await app.pressByLabel('06 hours');

    expect(screen.getByRole('button', { name: 'Turn on' })).toBeDisabled();
  });
});
