import type { Scene } from '../Scene';

const path = '/timetable?stationId=sakuragaoka';
const TIMETABLES_PATH = '/v1/stations/sakuragaoka/timetables';

export const scenes: Scene[] = [
  { name: 'timetable-today', path: '/timetable?stationId=shiomi' },
  { name: 'timetable-holiday', path, act: (phone) => phone.tap('Holiday') },
  {
    name: 'timetable-earlier',
    path,
    act: (phone) => phone.drag(phone.page.getByTestId('timetable-list'), { deltaY: 180 }),
  },
  { name: 'timetable-last-train', path, railway: { time: '2027-01-11T23:50:00+09:00' } },
  { name: 'timetable-ended', path, railway: { time: '2027-01-12T01:30:00+09:00' } },
  { name: 'timetable-no-station', path: '/timetable' },
  { name: 'timetable-loading', path, beforeLaunch: (phone) => phone.hangRequests(TIMETABLES_PATH) },
  {
    name: 'timetable-error',
    path,
    beforeLaunch: (phone) => phone.failRequests(TIMETABLES_PATH),
    act: (phone) => phone.getByText('Try again').waitFor(),
  },
  {
    name: 'timetable-offline',
    path,
    // On a Wednesday no holiday is adjacent, so its timetable has not been stored.
    railway: { time: '2027-01-13T14:07:00+09:00' },
    async act(phone) {
      await phone.setOffline(true);
      await phone.tap('Holiday');
    },
  },
];
