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
  { name: 'station-detail-unknown', path: '/stations/nowhere' },
  { name: 'layout', path: LAYOUT_PATH },
  {
    name: 'layout-interchange',
    path: '/stations/shiomi/layout?platform=4',
    act: (phone) => phone.tap('1F'),
  },
  { name: 'layout-full-screen', path: `${DETAIL_PATH}/floor-map?level=1F` },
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
  { name: 'layout-offline', path: LAYOUT_PATH, act: (phone) => phone.setOffline(true) },
];
