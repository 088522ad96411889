import { type TimetableEntry, timetableEntrySchema } from '@ekimae/contract/timetable';
import { z } from 'zod';

const patternSchema = timetableEntrySchema.omit({
  time: true,
  tripId: true,
  departureSeconds: true,
});

/** A timetable as stored: the fields that many trains share are kept once, for a fifth of the size. */
export const packedTimetableSchema = z.object({
  patterns: z.array(patternSchema),
  /** `departureSeconds`, `time`, `tripId` and an index into `patterns`. */
  rows: z.array(z.tuple([z.number(), z.string(), z.string(), z.number()])),
});
export type PackedTimetable = z.infer<typeof packedTimetableSchema>;

export function packTimetable(entries: readonly TimetableEntry[]): PackedTimetable {
  const packed: PackedTimetable = { patterns: [], rows: [] };
  const patternIndexes = new Map<string, number>();
  for (const { departureSeconds, time, tripId, ...pattern } of entries) {
    const key = JSON.stringify(pattern);
    const patternIndex = patternIndexes.get(key) ?? packed.patterns.push(pattern) - 1;
    patternIndexes.set(key, patternIndex);
    packed.rows.push([departureSeconds, time, tripId, patternIndex]);
  }
  return packed;
}

export function unpackTimetable({ patterns, rows }: PackedTimetable): TimetableEntry[] {
  return rows.flatMap(([departureSeconds, time, tripId, patternIndex]) => {
    const pattern = patterns[patternIndex];
    return pattern ? { ...pattern, departureSeconds, time, tripId } : [];
  });
}
