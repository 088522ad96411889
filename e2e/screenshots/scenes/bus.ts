import type { Scene } from '../Scene';

const FORECOURT_PATH = '/bus?stationId=sakuragaoka';
const NEARBY_PATH = '/bus?stationId=honmachi';

export const scenes: Scene[] = [
  { name: 'bus-forecourt', path: FORECOURT_PATH },
  { name: 'bus-nearby', path: NEARBY_PATH },
  { name: 'bus-no-stops', path: '/bus?stationId=takinoue' },
  { name: 'bus-night', path: FORECOURT_PATH, railway: { time: '2027-01-11T23:55:00+09:00' } },
  {
    name: 'bus-loading',
    path: NEARBY_PATH,
    beforeLaunch: (phone) => phone.hangRequests('/v1/stations'),
  },
  {
    name: 'bus-error',
    path: NEARBY_PATH,
    beforeLaunch: (phone) => phone.failRequests('/v1/stations'),
    act: (phone) => phone.getByText('Try again').waitFor(),
  },
  {
    name: 'bus-offline',
    path: NEARBY_PATH,
    railway: {},
    async act(phone) {
      await phone.setOffline(true);
      await phone.advanceTime(6 * 60_000);
    },
  },
];
