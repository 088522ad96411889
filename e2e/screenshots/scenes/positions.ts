import { setLineStatus } from '@/dev/sample/publishSample';

import type { Scene } from '../Scene';

const path = '/positions';
const favourites = ['sakuragaoka'];

export const scenes: Scene[] = [
  { name: 'positions-live', path, favourites },
  {
    name: 'positions-disrupted',
    path: '/positions?lineId=airport',
    railway: { time: '2027-01-11T08:10:00+09:00' },
    beforeLaunch: ({ railway }) =>
      setLineStatus(railway.target, 'airport', 'delayed', 'Signal check'),
  },
  {
    name: 'positions-offline',
    path,
    favourites,
    railway: {},
    async act(phone) {
      await phone.setOffline(true);
      await phone.advanceTime(6 * 60_000);
    },
  },
  { name: 'positions-no-feed', path, railway: { hasRealtime: false } },
  { name: 'positions-loading', path, beforeLaunch: (phone) => phone.hangRequests('/v1/lines') },
  {
    name: 'positions-error',
    path,
    beforeLaunch: (phone) => phone.failRequests('/v1/lines'),
    act: (phone) => phone.getByText('Try again').waitFor(),
  },
];
