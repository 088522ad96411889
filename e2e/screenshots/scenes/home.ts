import type { BoardsResponse } from '@ekimae/contract/live';
import type { Direction } from '@ekimae/contract/primitives';

import { setLineStatus } from '@/dev/sample/publishSample';

import type { Phone } from '../../support/Phone';
import type { Scene } from '../Scene';

const favourites = ['sakuragaoka', 'shiomi', 'takamine'];
const TEN_FAVOURITES = [
  ...favourites,
  'minato-central',
  'honmachi',
  'kitahama',
  'aobadai',
  'wakaba',
  'kawabe',
  'yunohara',
];
const BOARD_PATH = '/stations/sakuragaoka/board';
const MINUTE_MS = 60_000;

async function disruptLines(phone: Phone) {
  const { target } = phone.railway;
  await setLineStatus(target, 'main', 'delayed', 'Signal check');
  await setLineStatus(
    target,
    'hill',
    'suspended',
    'Fallen tree near Aobadai. Buses are replacing trains.',
  );
  await phone.refresh();
}

/** Delays the next up train and cancels the second down train. */
async function disruptTrains(phone: Phone) {
  const { target, simulator } = phone.railway;
  const { data } = await target.rider.get<BoardsResponse>('/v1/boards?stationIds=sakuragaoka');
  const listTripIds = (direction: Direction) =>
    data.boards.flatMap(({ departures }) =>
      departures
        .filter((departure) => departure.direction === direction)
        .map(({ tripId }) => tripId),
    );
  simulator.setOverride(listTripIds('up')[0] ?? '', { delayMin: 4 });
  simulator.setOverride(listTripIds('down')[1] ?? '', { isCancelled: true });
  await simulator.postSnapshot();
  await disruptLines(phone);
}

const createOfflineAction = (minuteCount: number) => async (phone: Phone) => {
  await phone.waitUntilIdle();
  await phone.setOffline(true);
  await phone.advanceTime(minuteCount * MINUTE_MS);
};

const waitForText = (text: string) => (phone: Phone) => phone.getByText(text).waitFor();

/** Opens Service status from Home, because Metro answers the path `/status` itself. */
const createStatusAction = (act: (phone: Phone) => Promise<unknown>) => async (phone: Phone) => {
  await phone.tap(/^(Normal service|Service status unavailable)$/);
  await act(phone);
};

export const scenes: Scene[] = [
  { name: 'home-first-launch', path: '/' },
  { name: 'home', path: '/', favourites },
  { name: 'home-delayed', path: '/', favourites, railway: {}, act: disruptTrains },
  { name: 'home-interchange', path: '/', favourites: ['shiomi', 'wakaba'] },
  {
    name: 'home-tray-closed',
    path: '/',
    favourites,
    storedState: { tray: { version: 1, state: { trayOpen: false } } },
  },
  { name: 'home-offline', path: '/', favourites, railway: {}, act: createOfflineAction(6) },
  {
    name: 'home-offline-next-day',
    path: '/',
    favourites,
    railway: {},
    act: createOfflineAction(18 * 60),
  },
  {
    name: 'home-service-ended',
    path: '/',
    favourites,
    railway: { time: '2027-01-12T01:30:00+09:00' },
  },
  {
    name: 'home-loading',
    path: '/',
    favourites,
    beforeLaunch: (phone) => phone.hangRequests('/v1/network'),
  },
  {
    name: 'home-error',
    path: '/',
    favourites,
    beforeLaunch: (phone) => phone.failRequests('/v1'),
    act: waitForText('Try again'),
  },
  { name: 'home-removed-station', path: '/', favourites: ['old-harbour', 'wakaba'] },
  { name: 'board', path: BOARD_PATH },
  { name: 'board-delayed', path: BOARD_PATH, railway: {}, act: disruptTrains },
  { name: 'board-disrupted', path: '/stations/aobadai/board', railway: {}, act: disruptLines },
  { name: 'board-offline', path: BOARD_PATH, railway: {}, act: createOfflineAction(6) },
  {
    name: 'board-loading',
    path: BOARD_PATH,
    beforeLaunch: async (phone) => {
      await phone.hangRequests('/v1/boards');
      await phone.hangRequests('/v1/stations');
    },
  },
  { name: 'board-unknown-station', path: '/stations/nowhere/board' },
  { name: 'status', path: '/', favourites, railway: {}, act: createStatusAction(disruptLines) },
  {
    name: 'status-offline',
    path: '/',
    favourites,
    railway: {},
    act: createStatusAction(createOfflineAction(6)),
  },
  {
    name: 'status-error',
    path: '/',
    favourites,
    beforeLaunch: (phone) => phone.failRequests('/v1/status'),
    act: createStatusAction(waitForText('Try again')),
  },
  { name: 'picker', path: '/favourites/add', favourites },
  {
    name: 'picker-search',
    path: '/favourites/add',
    act: (phone) => phone.page.getByLabel('Search stations').fill('ミナト'),
  },
  {
    name: 'picker-no-match',
    path: '/favourites/add',
    act: (phone) => phone.page.getByLabel('Search stations').fill('Paddington'),
  },
  {
    name: 'picker-limit',
    path: '/favourites/add',
    favourites: TEN_FAVOURITES,
    act: (phone) => phone.tap('Midori Park'),
  },
  { name: 'favourites', path: '/favourites', favourites },
  {
    name: 'favourites-actions',
    path: '/favourites',
    favourites,
    act: (phone) => phone.tap('Shiomi, position 2'),
  },
  { name: 'favourites-empty', path: '/favourites' },
  { name: 'not-found', path: '/no/such/page' },
];
