import type { ContentSection } from './ContentSection';
import { trainBeaconSection } from '../alerts/contentSections';
import { certificateSection } from '../certificates/contentSection';
import { couponSection, eventSection, stampPointSection } from '../events/contentSections';
import { shopSection, stationSection } from '../stations/contentSections';

/** In the order of application: a section comes after those whose items it reads. */
export const CONTENT_SECTIONS: readonly ContentSection[] = [
  stationSection,
  shopSection,
  certificateSection,
  trainBeaconSection,
  stampPointSection,
  couponSection,
  eventSection,
];
