import { CERTIFICATE_HISTORY_DAY_COUNT } from '@ekimae/contract/certificates';
import {
  formatClockTime,
  getMinuteOfServiceDate,
  getServiceDate,
  shiftDate,
} from '@ekimae/contract/serviceTime';
import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';

import type { ActiveRelease } from '../timetable/ActiveRelease';
import type { TimeBand } from '../timetable/releaseData';

export function getTimeBandId({ start, end }: TimeBand): string {
  return `${start}-${end}`;
}

export function getFirstCertificateDate({ serviceDate }: ActiveRelease): string {
  return shiftDate(serviceDate, -CERTIFICATE_HISTORY_DAY_COUNT);
}

function getServiceTime(instantMs: number, { utcOffsets }: ActiveRelease) {
  return {
    date: getServiceDate(instantMs, utcOffsets),
    minute: getMinuteOfServiceDate(formatClockTime(instantMs, utcOffsets)),
  };
}

export function hasBandStarted(
  date: string,
  band: TimeBand,
  nowMs: number,
  release: ActiveRelease,
): boolean {
  const now = getServiceTime(nowMs, release);
  return date < now.date || (date === now.date && getMinuteOfServiceDate(band.start) <= now.minute);
}

/** The bands up to today whose issue deadline has not passed. */
export function listOpenBands(nowMs: number, release: ActiveRelease) {
  const { certificateTimeBands, certificateIssueDeadlineMin } = release.settings;
  const cutoff = getServiceTime(
    nowMs - certificateIssueDeadlineMin * millisecondsInMinute,
    release,
  );
  const openBands: { date: string; timeBand: string }[] = [];
  for (let date = cutoff.date; date <= release.serviceDate; date = shiftDate(date, 1)) {
    for (const band of certificateTimeBands) {
      const endMinute = getMinuteOfServiceDate(band.end) || minutesInDay;
      if (date > cutoff.date || endMinute > cutoff.minute)
        openBands.push({ date, timeBand: getTimeBandId(band) });
    }
  }
  return openBands;
}
