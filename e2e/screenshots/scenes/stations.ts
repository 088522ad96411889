import { publishContent } from '@/dev/backend/publishContent';
import { createShops } from '@/dev/sample/stationContent/facilitiesAndShops';
import { getSampleStation } from '@/dev/sample/stations';

import type { Phone } from '../../support/Phone';
import type { Scene } from '../Scene';

const DETAIL_PATH = '/stations/sakuragaoka';
const LAYOUT_PATH = `${DETAIL_PATH}/layout`;
const DETAIL_API_PATH = '/v1/stations/sakuragaoka';
const TEN_FAVOURITES = [
  'minato-central',
  'honmachi',
  'shiomi',
  'kitahama',
  'aobadai',
  'midori-park',
  'wakaba',
  'kawabe',
  'yunohara',
  'takamine',
];

const scrollTo = (text: string) => (phone: Phone) =>
  phone.getByText(text).evaluate((element) => element.scrollIntoView());

async function removeStationContent({ railway }: Phone): Promise<void> {
  const shops = createShops(getSampleStation('sakuragaoka')).map(({ id }) => ({
    id,
    remove: true,
  }));
  await publishContent(railway.target.operator, {
    stations: [{ id: 'sakuragaoka', remove: true }],
    shops,
  });
}

export const scenes: Scene[] = [
  { name: 'station-detail', path: DETAIL_PATH, favourites: ['sakuragaoka'] },
  { name: 'station-detail-facilities', path: DETAIL_PATH, act: scrollTo('Facilities') },
  { name: 'station-detail-shops', path: DETAIL_PATH, act: scrollTo('Location') },
  { name: 'station-detail-no-shops', path: '/stations/wakaba', act: scrollTo('Location') },
  {
    name: 'station-detail-limit',
    path: DETAIL_PATH,
    favourites: TEN_FAVOURITES,
    act: (phone) => phone.tap('Add to my stations'),
  },
  {
    name: 'station-detail-not-available',
    path: DETAIL_PATH,
    railway: {},
    beforeLaunch: removeStationContent,
    act: scrollTo('Location'),
  },
  {
    name: 'station-detail-error',
    path: DETAIL_PATH,
    beforeLaunch: (phone) => phone.failRequests(DETAIL_API_PATH),
    act: scrollTo('Try again'),
  },
  { name: 'station-detail-unknown', path: '/stations/nowhere' },
  { name: 'layout', path: LAYOUT_PATH },
  {
    name: 'layout-interchange',
    path: '/stations/shiomi/layout',
    async act(phone) {
      await phone.tap('Platform 2');
      await phone.tap('2F');
    },
  },
  { name: 'layout-full-screen', path: `${DETAIL_PATH}/floor-map` },
  {
    name: 'layout-loading',
    path: LAYOUT_PATH,
    beforeLaunch: (phone) => phone.hangRequests(DETAIL_API_PATH),
  },
  {
    name: 'layout-error',
    path: LAYOUT_PATH,
    beforeLaunch: (phone) => phone.failRequests(DETAIL_API_PATH),
    act: (phone) => phone.getByText('Try again').waitFor(),
  },
  {
    name: 'layout-map-error',
    path: LAYOUT_PATH,
    beforeLaunch: (phone) => phone.failRequests(`${DETAIL_API_PATH}/floor-maps`),
    act: (phone) => phone.getByText('Try again').waitFor(),
  },
  {
    name: 'layout-not-available',
    path: LAYOUT_PATH,
    railway: {},
    beforeLaunch: removeStationContent,
  },
  { name: 'layout-offline', path: LAYOUT_PATH, act: (phone) => phone.setOffline(true) },
];
