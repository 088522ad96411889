import { setLineStatus } from '@/dev/sample/publishSample';

import type { Phone } from '../../support/Phone';
import type { Scene } from '../Scene';

const PATH = '/settings';
const WALLPAPER_PATH = '/settings/wallpaper';

async function subscribeToMainLine(phone: Phone): Promise<void> {
  await phone.tap('Disruption alerts for Main Line');
}

async function openQuietHours(phone: Phone): Promise<void> {
  await phone.tap('Quiet hours, Off');
}

async function setWallpaper(phone: Phone): Promise<void> {
  await phone.tap('Choose a photo');
  await phone.tap('Set wallpaper');
}

export const scenes: Scene[] = [
  {
    name: 'settings',
    path: PATH,
    async act(phone) {
      await subscribeToMainLine(phone);
      await openQuietHours(phone);
      await phone.tap('Turn on');
    },
  },
  {
    name: 'settings-about',
    path: PATH,
    act: (phone) => phone.getByText('Timetable data').scrollIntoViewIfNeeded(),
  },
  ...['Ocean', 'Forest', 'Sakura', 'Wisteria', 'Graphite'].map((name) => ({
    name: `settings-theme-${name.toLowerCase()}`,
    path: PATH,
    async act(phone: Phone) {
      await subscribeToMainLine(phone);
      await phone.tap(name);
    },
  })),
  { name: 'settings-quiet-hours', path: PATH, act: openQuietHours },
  {
    name: 'settings-state-denied',
    path: PATH,
    async act(phone) {
      await phone.page.evaluate(() => ekimaeDev.notifier.setPermission('denied'));
      await subscribeToMainLine(phone);
    },
  },
  {
    name: 'settings-state-offline',
    path: PATH,
    async act(phone) {
      await phone.setOffline(true);
      await subscribeToMainLine(phone);
    },
  },
  {
    name: 'settings-state-loading',
    path: PATH,
    beforeLaunch: (phone) => phone.hangRequests('/v1/network'),
  },
  {
    name: 'settings-state-error',
    path: PATH,
    beforeLaunch: (phone) => phone.failRequests('/v1/network'),
    act: (phone) => phone.getByText('Try again').waitFor(),
  },
  {
    name: 'push-notification',
    path: '/',
    favourites: ['sakuragaoka'],
    railway: {},
    async act(phone) {
      await phone.tap('Normal service');
      await subscribeToMainLine(phone);
      await setLineStatus(phone.railway.target, 'main', 'delayed', 'Signal check');
      await phone.refresh();
    },
  },
  { name: 'wallpaper-none', path: WALLPAPER_PATH },
  { name: 'wallpaper-crop', path: WALLPAPER_PATH, act: (phone) => phone.tap('Choose a photo') },
  { name: 'wallpaper-set', path: WALLPAPER_PATH, act: setWallpaper },
  {
    name: 'wallpaper-home',
    path: WALLPAPER_PATH,
    favourites: ['sakuragaoka', 'shiomi', 'takamine'],
    storedState: { tray: { version: 1, state: { trayOpen: false } } },
    async act(phone) {
      await setWallpaper(phone);
      await phone.launch('/');
    },
  },
  {
    name: 'wallpaper-crop-adjusted',
    path: WALLPAPER_PATH,
    async act(phone) {
      await phone.tap('Choose a photo');
      await phone.tap('Zoom in');
      await phone.waitUntilIdle();
      await phone.drag(phone.page.getByTestId('crop-view'), { deltaX: -120, deltaY: -60 });
    },
  },
  {
    name: 'wallpaper-unreadable',
    path: WALLPAPER_PATH,
    async act(phone) {
      await phone.page.evaluate(() => ekimaeDev.photoLibrary.setOutcome('unreadable'));
      await phone.tap('Choose a photo');
    },
  },
  {
    name: 'wallpaper-disk-full',
    path: WALLPAPER_PATH,
    async act(phone) {
      await phone.page.evaluate(() => ekimaeDev.photoLibrary.setOutcome('diskFull'));
      await setWallpaper(phone);
    },
  },
];
