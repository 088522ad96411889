import { getOrInsert } from '@ekimae/contract/collections';

import type { Trip } from '@/functions/src/timetable/Release';
import type { ServiceDay } from '@/functions/src/timetable/ServiceDay';

/** Longer than any random delay and both terminus dwells, so that a vehicle is never on two trips at once. */
const TURNAROUND_SECONDS = 12 * 60;

export interface Vehicle {
  vehicleId: string;
  lineId: string;
  trainType: string | null;
}

interface Unit {
  vehicle: Vehicle;
  stationId?: string;
  availableSeconds: number;
}

const assignmentsByDay = new WeakMap<ServiceDay, Map<Trip, Vehicle>>();

/** Each trip of the day with its vehicle, `<lineId>-<trainType>-<number from 1>`. */
export function getAssignments(day: ServiceDay): ReadonlyMap<Trip, Vehicle> {
  const assignments = assignmentsByDay.get(day) ?? assignVehicles(day);
  assignmentsByDay.set(day, assignments);
  return assignments;
}

/** A trip takes a free unit of its line and type, one at its first station if there is one. */
function assignVehicles(day: ServiceDay): Map<Trip, Vehicle> {
  const assignments = new Map<Trip, Vehicle>();
  const unitsByFleet = new Map<string, Unit[]>();
  for (const trip of day
    .listTrips()
    .sort((left, right) => left.startSeconds - right.startSeconds)) {
    const { lineId, trainType } = trip;
    const fleet = `${lineId}-${trainType ?? 'Train'}`;
    const units = getOrInsert(unitsByFleet, fleet, () => []);

    const calls = trip.getCalls();
    const freeUnits = units.filter((unit) => unit.availableSeconds <= trip.startSeconds);
    let unit = freeUnits.find(({ stationId }) => stationId === calls[0]?.stationId) ?? freeUnits[0];
    if (!unit) {
      const vehicle = { vehicleId: `${fleet}-${units.length + 1}`, lineId, trainType };
      unit = { vehicle, availableSeconds: 0 };
      units.push(unit);
    }
    unit.stationId = calls.at(-1)?.stationId;
    unit.availableSeconds = trip.endSeconds + TURNAROUND_SECONDS;
    assignments.set(trip, unit.vehicle);
  }
  return assignments;
}
