import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInWeek } from 'date-fns/constants';

import { MAIN_LINE_SWITCH_LABEL, PushTestApp } from '@/dev/testing/PushTestApp';
import { TEST_NETWORK } from '@/dev/testing/railwayFixture';
import { LIVE_REFRESH_INTERVAL_MS } from '@/services/api/createCachedQuery';

function listRequests(app: PushTestApp, path: string) {
  return app.server.requests.filter((request) => request.path === path);
}

function getLastSentLineIds(app: PushTestApp) {
  return listRequests(app, '/v1/device/lines').at(-1)?.body.lineIds;
}

describe('permission', () => {
  test('is asked at the first opt-in, not at launch', async () => {
    const app = await PushTestApp.openSettings();
    const permissionAtLaunch = await app.services.notifier.getPermission();

    await app.toggleMainLine();

    expect(permissionAtLaunch).toBe('undetermined');
    expect(await app.services.notifier.getPermission()).toBe('granted');
  });

  test('a refusal keeps the opt-in, and links to the system settings', async () => {
    const app = await PushTestApp.openSettings();
    app.services.notifier.promptResult = 'denied';

    await app.toggleMainLine();
    fireEvent.press(screen.getByText('Open settings'));

    expect(screen.getByLabelText(MAIN_LINE_SWITCH_LABEL)).toBeChecked();
    expect(app.services.notifier.openedSettings).toEqual(['permission']);
  });

  test('the note disappears when the rider returns after granting it', async () => {
    const app = await PushTestApp.openSettings();
    app.services.notifier.promptResult = 'denied';
    await app.toggleMainLine();

    app.services.notifier.setPermission('granted');
    act(() => focusManager.onFocus());
    await app.advanceTime(100);

    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });
});

describe('registration', () => {
  test('a rider who never opted in is not registered, and has no background task', async () => {
    const app = await PushTestApp.openSettings();

    expect(app.server.requests.filter(({ method }) => method === 'PUT')).toEqual([]);
    expect(app.services.backgroundScheduler.isEnabled).toBe(false);
  });

  test('a refused opt-in is kept, and sent at the next start', async () => {
    const app = await PushTestApp.openSettings();
    app.refuseRegistrations();
    await app.toggleMainLine();
    expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();

    app.acceptRegistrations();
    await app.restart('/settings');

    expect(screen.getByLabelText(MAIN_LINE_SWITCH_LABEL)).toBeChecked();
    expect(getLastSentLineIds(app)).toEqual(['main']);
  });

  test('an opt-out made offline is sent at the next start', async () => {
    const app = await PushTestApp.openSubscribed();
    app.server.isReachable = false;
    await app.toggleMainLine();

    app.server.isReachable = true;
    await app.restart('/settings');

    expect(getLastSentLineIds(app)).toEqual([]);
    expect(app.services.backgroundScheduler.isEnabled).toBe(false);
  });

  test('an accepted registration is sent again only after a week, with the same secret', async () => {
    const app = await PushTestApp.openSubscribed();
    await app.restart('/settings');
    await app.jumpTime(millisecondsInWeek);

    await app.restart('/settings');

    const secrets = listRequests(app, '/v1/device/lines').map(
      ({ headers }) => headers['x-device-secret'],
    );
    expect(secrets).toEqual([expect.stringMatching(/^[0-9a-f]{64}$/), secrets[0]]);
  });

  test('a line that has left the timetable can still be opted out of', async () => {
    const app = await PushTestApp.openSubscribed();
    app.server.on('GET', '/v1/network', () => ({
      ...TEST_NETWORK,
      lines: TEST_NETWORK.lines.slice(1),
    }));
    await act(() => app.services.queryClient.refetchQueries());
    await app.advanceTime(100);

    await app.pressByLabel('Main Line');

    expect(getLastSentLineIds(app)).toEqual([]);
  });

  test('a changed token is registered', async () => {
    const app = await PushTestApp.openSubscribed();
    const token = { platform: 'ios', value: 'renewed' };

    app.services.remoteMessaging.changeToken(token);
    await app.advanceTime(100);

    expect(listRequests(app, '/v1/device/token').at(-1)?.body).toEqual(token);
  });

  test('a phone without a push token is notified by polling', async () => {
    const app = await PushTestApp.openSettings();
    app.services.remoteMessaging.token = null;
    await app.toggleMainLine();

    app.publishStatus();
    await app.advanceTime(LIVE_REFRESH_INTERVAL_MS + 100);

    expect(app.listShownTitles()).toEqual(['Main Line: Delayed']);
  });
});
