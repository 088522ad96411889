import type { Line, Network, Station, TrainType } from '@ekimae/contract/network';
import type { Calendar, CalendarDay, UtcOffset } from '@ekimae/contract/timetable';

/** The network and its calendar, indexed. */
export interface Railway {
  network: Network;
  calendar: Calendar;
  utcOffsets: UtcOffset[];
  stationsById: ReadonlyMap<string, Station>;
  linesById: ReadonlyMap<string, Line>;
  trainTypesByName: ReadonlyMap<string, TrainType>;
  daysByDate: ReadonlyMap<string, CalendarDay>;
}

export function createRailway(network: Network, calendar: Calendar): Railway {
  return {
    network,
    calendar,
    utcOffsets: calendar.utcOffsets,
    stationsById: new Map(network.stations.map((station) => [station.id, station])),
    linesById: new Map(network.lines.map((line) => [line.id, line])),
    trainTypesByName: new Map(network.trainTypes.map((type) => [type.name, type])),
    daysByDate: new Map(calendar.days.map((day) => [day.date, day])),
  };
}

export function getStationLines(railway: Railway, station: Station): Line[] {
  return station.lineIds.flatMap((lineId) => railway.linesById.get(lineId) ?? []);
}

export function getLineStations(railway: Railway, line: Line): Station[] {
  return line.stationIds.flatMap((stationId) => railway.stationsById.get(stationId) ?? []);
}

/** `08` for a station with the code `M08` or `M-08` on the line `M`. */
export function getStationNumber(station: Station, line: Line): string | undefined {
  return station.stationCodes
    .filter((code) => code.startsWith(line.code))
    .map((code) => code.slice(line.code.length).match(/^[- ]?(\d{1,3}[A-Z]?)$/)?.[1])
    .find((stationNumber) => stationNumber !== undefined);
}
