import {
  CERTIFICATE_HISTORY_DAY_COUNT,
  type CertificatesResponse,
  type DelayCertificate,
} from '@ekimae/contract/certificates';
import { getDayOfWeek, shiftDate } from '@ekimae/contract/serviceTime';
import { daysInWeek } from 'date-fns/constants';

export interface CertificateBand {
  timeBand: string;
  certificate: DelayCertificate | undefined;
  /** Staff can still issue a certificate on time. */
  isOpen: boolean;
}

/** A line's bands on one date. A certificate from before a change of the bands keeps its own. */
export function listCertificateBands(
  response: CertificatesResponse,
  lineId: string,
  date: string,
): CertificateBand[] {
  const issued = response.certificates.filter(
    (certificate) => certificate.lineId === lineId && certificate.date === date,
  );
  const timeBands = new Set([...response.timeBands, ...issued.map(({ timeBand }) => timeBand)]);
  return [...timeBands].map((timeBand) => ({
    timeBand,
    certificate: issued.find((certificate) => certificate.timeBand === timeBand),
    // A stored response says nothing about the dates after its own.
    isOpen:
      date > response.date ||
      response.openBands.some((band) => band.date === date && band.timeBand === timeBand),
  }));
}

/** The dates that can be chosen, oldest first. */
export function listCertificateDates(today: string): string[] {
  return Array.from({ length: CERTIFICATE_HISTORY_DAY_COUNT + 1 }, (_, index) =>
    shiftDate(today, index - CERTIFICATE_HISTORY_DAY_COUNT),
  );
}

/** Whole weeks from Monday: the current one and the six before, which cover every available date. */
export function listCalendarWeeks(today: string): string[][] {
  const weekCount = 7;
  const monday = shiftDate(today, -((getDayOfWeek(today) + 6) % daysInWeek));
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: daysInWeek }, (_, dayIndex) =>
      shiftDate(monday, (weekIndex - weekCount + 1) * daysInWeek + dayIndex),
    ),
  );
}
