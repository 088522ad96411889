import { busImportOptionsSchema, type BusStopList, type StationBuses } from '@ekimae/contract/bus';
import { Router } from 'express';

import type { Backend } from '../backend';
import { importBuses } from './importBuses';
import { listBusServiceDays, listNextBuses } from './nextBuses';
import { listStationStops, selectShownStops } from './stationStops';
import { CACHE_CONTROL } from '../http/cacheControl';
import type { FeatureRoutes } from '../http/FeatureRoutes';
import { HttpError } from '../http/HttpError';
import { getBinaryBody, parseInput } from '../http/request';
import { stationSection } from '../stations/contentSections';
import { getRequiredStation } from '../stations/routes';
import { findEntryForDate } from '../timetable/timeline';

/** Null if the station did not exist when buses were last imported, or if they never were. */
async function findStationStops(backend: Backend, stationId: string) {
  const station = await getRequiredStation(backend, stationId);
  const { serviceDate } = await backend.releases.getActive();
  const timetable = findEntryForDate(await backend.buses.getTimetables(), serviceDate);
  if (!timetable?.stationIds.includes(station.id)) return null;
  const settings = (await backend.content.getItems(stationSection)).get(station.id);
  const allStops = listStationStops(station, timetable, settings);
  return { timetable, allStops, shown: selectShownStops(allStops, settings) };
}

async function buildStationBuses(backend: Backend, stationId: string): Promise<StationBuses> {
  const stationStops = await findStationStops(backend, stationId);
  if (!stationStops) return { timetable: null, hasForecourt: false, stops: [] };
  const { timetable, shown } = stationStops;
  const { serviceDate, utcOffsets } = await backend.releases.getActive();
  const serviceDays = listBusServiceDays(await backend.buses.getTimetables(), serviceDate);
  const nowMs = backend.clock.getNowMs();
  return {
    timetable: {
      publisher: timetable.publisher,
      coversToday: timetable.startDate <= serviceDate && serviceDate <= timetable.endDate,
    },
    hasForecourt: shown.hasForecourt,
    stops: shown.stops.map((stop) => ({
      ...stop,
      departures: listNextBuses(stop.id, serviceDays, { nowMs, utcOffsets }),
    })),
  };
}

export function createBusRoutes(backend: Backend): FeatureRoutes {
  const rider = Router();
  const operator = Router();

  rider.get('/v1/stations/:stationId/buses', async (request, response) => {
    const buses = await buildStationBuses(backend, request.params.stationId);
    response.set('Cache-Control', CACHE_CONTROL.revalidate).json(buses);
  });

  operator.post('/v1/buses', async (request, response) => {
    const options = parseInput(busImportOptionsSchema, request.query);
    response.json(await importBuses(backend, getBinaryBody(request), options));
  });

  operator.get('/v1/stations/:stationId/bus-stops', async (request, response) => {
    const { stationId } = request.params;
    const stationStops = await findStationStops(backend, stationId);
    if (!stationStops) {
      const message = `No buses have been imported for station "${stationId}". Run import-buses.`;
      throw new HttpError(404, 'no_bus_timetable', message);
    }
    const { allStops, shown } = stationStops;
    const list: BusStopList = {
      stops: allStops.map((stop) => ({ ...stop, isShown: shown.stops.includes(stop) })),
    };
    response.json(list);
  });

  return { rider, operator };
}
