import type { Facility, Shop } from '@ekimae/contract/stationDetail';

import type { SampleStation } from '../stations';
import type { StationSize } from '../stationTable';

type SampleFacility = { kind: Facility['kind']; note?: string };

const SMALL_STATION_FACILITIES: SampleFacility[] = [
  { kind: 'stepFree', note: 'To all platforms' },
  { kind: 'lift' },
  { kind: 'accessibleToilet', note: '1F, by the gates' },
  { kind: 'aed' },
];

export const FACILITIES_BY_SIZE: Record<StationSize, SampleFacility[]> = {
  small: [...SMALL_STATION_FACILITIES, { kind: 'waitingRoom' }, { kind: 'bicycleParking' }],
  medium: [
    ...SMALL_STATION_FACILITIES,
    { kind: 'escalator' },
    { kind: 'ticketOffice', note: '07:00–19:00' },
    { kind: 'waitingRoom' },
    { kind: 'bicycleParking' },
  ],
  large: [
    ...SMALL_STATION_FACILITIES,
    { kind: 'escalator' },
    { kind: 'ticketOffice', note: '06:00–22:00' },
    { kind: 'babyCare', note: '3F' },
    { kind: 'lockers', note: '3F' },
    { kind: 'wifi' },
    { kind: 'taxiRank', note: 'South Exit' },
  ],
};

type ShopRow = [slug: string, name: string, Shop['category'], hours: string, floor: string];

const KIOSK: ShopRow = ['kiosk', 'Minato Kiosk', 'retail', '06:30–22:00', '1F'];

const SHOPS_BY_SIZE: Record<StationSize, ShopRow[]> = {
  small: [],
  medium: [KIOSK],
  large: [
    ['coffee', 'Platform Coffee', 'food', '06:30–21:00', '1F'],
    ['bakery', 'Komugi Bakery', 'food', '07:00–20:00', '1F'],
    ['soba', 'Soba Kawabe', 'food', '11:00–22:00', '3F'],
    KIOSK,
    ['books', 'Shiori Books', 'retail', '10:00–21:00', '3F'],
    ['pharmacy', 'Aoba Pharmacy', 'retail', '09:00–21:00', '3F'],
    ['repairs', 'Quick Shoe and Key Repairs', 'service', '10:00–19:00, closed Sundays', '3F'],
  ],
};

/** Shop ids are `<stationId>-<slug>`, such as `sakuragaoka-coffee`. */
export function createShops(station: SampleStation): Shop[] {
  return SHOPS_BY_SIZE[station.size].map(([slug, name, category, hours, floor]) => ({
    id: `${station.id}-${slug}`,
    stationId: station.id,
    name,
    category,
    hours,
    floor,
  }));
}
