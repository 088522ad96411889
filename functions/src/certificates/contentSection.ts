import { CERTIFICATE_HISTORY_DAY_COUNT } from '@ekimae/contract/certificates';
import { formatInstant } from '@ekimae/contract/serviceTime';
import { millisecondsInDay, minutesInDay } from 'date-fns/constants';
import { z } from 'zod';

import { getFirstCertificateDate, getTimeBandId, hasBandStarted } from './timeBands';
import type { ContentSection } from '../content/ContentSection';
import { yamlDateSchema, yamlNumberSchema, yamlTextSchema, yamlTimeSchema } from '../yaml/scalars';

export interface StoredCertificate {
  lineId: string;
  date: string;
  timeBand: string;
  delayMin: number;
  issuedAt: string;
}

const RETENTION_MS = (CERTIFICATE_HISTORY_DAY_COUNT + 3) * millisecondsInDay;

/** `7:00-10:00`, with any dash or wave dash. */
const timeBandSchema = z
  .string()
  .transform((text) => text.split(/[-‐–—−－~～〜]/))
  .pipe(z.array(z.string()).length(2, 'Expected a time band such as 07:00-10:00'))
  .pipe(z.tuple([yamlTimeSchema, yamlTimeSchema]))
  .transform(([start, end]) => getTimeBandId({ start, end }));

const keyShape = { lineId: yamlTextSchema, date: yamlDateSchema, timeBand: timeBandSchema };

const itemSchema = z.strictObject({
  ...keyShape,
  delayMin: yamlNumberSchema.pipe(z.int().min(1).max(minutesInDay)),
});

export function getCertificateId({
  lineId,
  date,
  timeBand,
}: Record<keyof typeof keyShape, string>): string {
  return `${lineId} ${date} ${timeBand}`;
}

export const certificateSection: ContentSection<z.output<typeof itemSchema>, StoredCertificate> = {
  key: 'certificates',
  itemSchema,
  idSchema: z.object(keyShape).transform(getCertificateId),

  async buildItem(input, { backend, reportProblem, addNote }, previous) {
    if (previous?.delayMin === input.delayMin) return previous;
    const release = await backend.releases.getActive();
    const nowMs = backend.clock.getNowMs();
    const bands = release.settings.certificateTimeBands;
    const band = bands.find((candidate) => getTimeBandId(candidate) === input.timeBand);
    if (!release.getLine(input.lineId)) {
      const lineIds = release.network.lines.map(({ id }) => id).join(', ');
      reportProblem(['lineId'], `There is no line "${input.lineId}". The lines are ${lineIds}`);
    }
    if (!band) {
      const bandIds = bands.map(getTimeBandId).join(', ');
      reportProblem(
        ['timeBand'],
        `There is no time band ${input.timeBand}. The bands are ${bandIds}`,
      );
    } else if (!hasBandStarted(input.date, band, nowMs, release)) {
      reportProblem(['date'], `The band ${input.timeBand} on ${input.date} has not started`);
    }
    if (input.date < getFirstCertificateDate(release)) {
      addNote(
        `Certificate ${getCertificateId(input)} is over ${CERTIFICATE_HISTORY_DAY_COUNT} days old, so riders cannot see it.`,
      );
    }
    return { ...input, issuedAt: formatInstant(nowMs) };
  },

  isExpired: ({ date }, nowMs) => nowMs - Date.parse(date) > RETENTION_MS,
};
