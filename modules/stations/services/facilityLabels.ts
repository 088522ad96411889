import type { Facility } from '@ekimae/contract/stationDetail';

import type { IconName } from '@/components/Icon';

/** An Ionicon, or one of the three that Ionicons lacks. */
export type FacilityIconName = IconName | 'lift' | 'escalator' | 'wc';

export const FACILITY_LABELS: Record<Facility['kind'], { label: string; icon: FacilityIconName }> =
  {
    lift: { label: 'Lifts', icon: 'lift' },
    escalator: { label: 'Escalators', icon: 'escalator' },
    stepFree: { label: 'Step-free access', icon: 'accessibility-outline' },
    toilet: { label: 'Toilets', icon: 'wc' },
    accessibleToilet: { label: 'Accessible toilet', icon: 'wc' },
    babyCare: { label: 'Baby care room', icon: 'happy-outline' },
    ticketOffice: { label: 'Ticket office', icon: 'ticket-outline' },
    waitingRoom: { label: 'Waiting room', icon: 'time-outline' },
    lockers: { label: 'Coin lockers', icon: 'lock-closed-outline' },
    atm: { label: 'Cash machine', icon: 'cash-outline' },
    wifi: { label: 'Free Wi-Fi', icon: 'wifi-outline' },
    aed: { label: 'Defibrillator', icon: 'fitness-outline' },
    bicycleParking: { label: 'Cycle parking', icon: 'bicycle-outline' },
    carPark: { label: 'Car park', icon: 'car-sport-outline' },
    taxiRank: { label: 'Taxi rank', icon: 'car-outline' },
    lostProperty: { label: 'Lost property', icon: 'umbrella-outline' },
    other: { label: 'Other', icon: 'information-circle-outline' },
  };
