import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { calendarSchema, timetableSchema } from '@ekimae/contract/timetable';
import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import { runWithEmulators } from './emulators';
import { startDirectBackend } from '../backend/directBackend';
import { importFeed } from '../testing/buildFeed';

const EXPECTED_FILE_NAME = 'expected-departures.json';

const caseSchema = z.object({
  stationId: z.string(),
  stationName: z.string(),
  serviceDate: z.iso.date(),
  departureSeconds: z.array(z.number()),
});
type Case = z.infer<typeof caseSchema>;

function listFeedDirectories(directory: string | undefined): string[] {
  if (!directory) throw new Error('Usage: npm run check:feeds -- <directory>');
  const feedDirectories = readdirSync(directory)
    .map((name) => path.join(directory, name))
    .filter((feedDirectory) => existsSync(path.join(feedDirectory, EXPECTED_FILE_NAME)));
  if (feedDirectories.length > 0) return feedDirectories;
  throw new Error(`No subdirectory of ${directory} has an ${EXPECTED_FILE_NAME}.`);
}

/** Describes how the API differs from the case, or returns null if it does not. */
async function findMismatch(rider: AxiosInstance, expected: Case): Promise<string | null> {
  const calendar = await rider.get('/v1/calendar', { params: { from: expected.serviceDate } });
  const scheduleId = calendarSchema.parse(calendar.data).days[0]?.scheduleId;
  let actualSeconds: number[] = [];
  if (scheduleId) {
    const stationPath = `/v1/stations/${encodeURIComponent(expected.stationId)}`;
    const { status, data } = await rider.get(`${stationPath}/timetables/${scheduleId}`);
    if (status !== 200) return `the API answered ${status}: ${data.error?.message}`;
    actualSeconds = timetableSchema.parse(data).entries.map((entry) => entry.departureSeconds);
  }
  const expectedSeconds = expected.departureSeconds;
  if (isDeepStrictEqual(actualSeconds, expectedSeconds)) return null;
  const index = [...expectedSeconds, NaN].findIndex((seconds, i) => seconds !== actualSeconds[i]);
  return `${actualSeconds.length} departures, expected ${expectedSeconds.length}; at index ${index}, ${actualSeconds[index]} instead of ${expectedSeconds[index]}`;
}

async function listMismatches(zipPath: string, cases: Case[]): Promise<string[]> {
  const time = cases[0] && `${cases[0].serviceDate}T12:00:00Z`;
  const importer = await startDirectBackend({ time });
  // A second instance answers, so that the release is read back from Firestore.
  const reader = await startDirectBackend({
    time,
    firestoreProjectId: importer.firestoreProjectId,
  });
  try {
    await importFeed(importer, readFileSync(zipPath), { allowExpired: true });
    const mismatches: string[] = [];
    for (const expected of cases) {
      const mismatch = await findMismatch(reader.rider, expected);
      if (mismatch)
        mismatches.push(`${expected.stationName} on ${expected.serviceDate}: ${mismatch}`);
    }
    return mismatches;
  } finally {
    await Promise.all([importer.stop(), reader.stop()]);
  }
}

runWithEmulators(async () => {
  let caseCount = 0;
  let matchCount = 0;
  for (const directory of listFeedDirectories(process.argv[2])) {
    const json = readFileSync(path.join(directory, EXPECTED_FILE_NAME), 'utf8');
    const cases = z.array(caseSchema).parse(JSON.parse(json));
    const mismatches = await listMismatches(path.join(directory, 'gtfs.zip'), cases).catch(
      (error: Error) => cases.map(() => error.message),
    );
    const feedMatchCount = cases.length - mismatches.length;
    console.log(`${path.basename(directory)}: ${feedMatchCount} of ${cases.length} cases match`);
    for (const mismatch of new Set(mismatches)) console.log(`  ${mismatch}`);
    caseCount += cases.length;
    matchCount += feedMatchCount;
  }
  console.log(`${matchCount} of ${caseCount} cases match.`);
  if (matchCount < caseCount) process.exitCode = 1;
});
