import { formatInstant } from '@ekimae/contract/serviceTime';
import type { DayType } from '@ekimae/contract/timetable';
import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { inMemoryPersistence } from 'firebase/auth';
import type { ReactNode } from 'react';

import { AppProviders } from '@/modules/app/components/AppProviders';
import { addFavourite } from '@/modules/favourites/store/useFavouritesStore';
import { HttpPushGateway } from '@/modules/push/services/HttpPushGateway';
import { registerBackgroundTasks } from '@/modules/push/services/registerBackgroundTasks';
import { ApiClient } from '@/services/api/ApiClient';
import { createServices } from '@/services/Services';

import { AdjustableClock } from '../AdjustableClock';
import { FakeRiderApi } from './FakeRiderApi';
import {
  createDeparture,
  createStatus,
  createTimetableEntries,
  TEST_CALENDAR,
  TEST_NETWORK,
  TEST_TIME,
} from './railwayFixture';
import { createStationDetail } from './stationFixture';
import { createDeviceFakes } from '../fakes/createDeviceFakes';
import { FakePushGateway } from '../fakes/FakePushGateway';

interface TestAppOptions {
  /** The server's time at the start. It runs with Jest's fake timers. */
  time?: string;
  /** How far the phone's clock is ahead of the server's. */
  clockSkewMs?: number;
  /** Puts the real adapter behind the fake gateway. */
  hasRealPushGateway?: boolean;
}

/** One phone, with the app's real routes, fake devices and a fake rider API. */
export class TestApp {
  readonly serverClock = new AdjustableClock();
  readonly server = new FakeRiderApi(this.serverClock);
  /** What the default `/v1/status` and `/v1/boards` handlers return. */
  statuses = TEST_NETWORK.lines.map(({ id }) => createStatus({ lineId: id, messageId: `${id}-1` }));
  departures = ['14:10', '14:20', '14:30'].map((time) => createDeparture(time));
  /** Replaced at each restart. The fakes in it are kept, as a phone's own state would be. */
  services;
  private readonly hasRealPushGateway: boolean;
  private readonly fakes = createDeviceFakes(new AdjustableClock());

  constructor({
    time = TEST_TIME,
    clockSkewMs = 0,
    hasRealPushGateway = false,
  }: TestAppOptions = {}) {
    this.hasRealPushGateway = hasRealPushGateway;
    this.serverClock.runFrom(Date.parse(time));
    this.fakes.deviceClock.runFrom(Date.parse(time) + clockSkewMs);
    this.services = this.createProcessServices();
    this.addDefaultHandlers();
  }

  /** Starts the app at `url`, after adding `favourites` (station ids). */
  async open(url = '/', { favourites = [] as string[] } = {}): Promise<void> {
    const { services } = this;
    await services.loadStorage();
    for (const id of favourites) {
      addFavourite(TEST_NETWORK.stations.find((station) => station.id === id) ?? { id, name: id });
    }
    const wrapper = ({ children }: { children: ReactNode }) => (
      <AppProviders services={services}>{children}</AppProviders>
    );
    renderRouter('./app', { initialUrl: url, wrapper });
    await this.advanceTime(0);
    await this.advanceTime(100);
  }

  /** Ends the process. Only storage and the fakes survive. */
  kill(): void {
    screen.unmount();
    this.services.queryClient.clear();
    this.services = this.createProcessServices();
  }

  async restart(url = '/'): Promise<void> {
    this.kill();
    await this.open(url);
  }

  /** Runs the timers that are due, one after another. */
  async advanceTime(durationMs: number): Promise<void> {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
  }

  /** Moves the time without running the timers between, as while the app is suspended. */
  async jumpTime(durationMs: number): Promise<void> {
    jest.setSystemTime(Date.now() + durationMs);
    await this.advanceTime(1_000);
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.server.isReachable = isOnline;
    await act(async () => onlineManager.setOnline(isOnline));
  }

  private createProcessServices() {
    const api = new ApiClient('http://rider-api.test', this.fakes.deviceClock);
    api.http.defaults.adapter = this.server.adapter;
    const firebase = {
      options: { projectId: 'demo-ekimae', apiKey: 'test' },
      getAuthPersistence: () => inMemoryPersistence,
    };
    const pushGateway = new FakePushGateway(
      this.hasRealPushGateway ? new HttpPushGateway(api) : undefined,
    );
    const services = createServices({ ...this.fakes, api, firebase, pushGateway });
    registerBackgroundTasks(services);
    return services;
  }

  private addDefaultHandlers(): void {
    const getObservedAt = () => formatInstant(this.serverClock.getNowMs());
    this.server.on('GET', '/v1/network', () => TEST_NETWORK);
    this.server.on('GET', /^\/v1\/stations\/([^/]+)$/, ({ pathParams: [stationId = ''] }) =>
      createStationDetail(stationId),
    );
    this.server.on('GET', '/v1/calendar', () => TEST_CALENDAR);
    this.server.on('GET', '/v1/status', () => ({
      observedAt: getObservedAt(),
      statuses: this.statuses,
    }));
    this.server.on(
      'GET',
      /^\/v1\/stations\/(.+)\/timetables\/(.+)$/,
      ({ pathParams: [stationId = '', scheduleId] }) => ({
        entries: createTimetableEntries(stationId, scheduleId as DayType),
      }),
    );
    this.server.on('GET', '/v1/boards', ({ params }) => ({
      releaseId: TEST_NETWORK.releaseId,
      observedAt: getObservedAt(),
      boards: (params.stationIds as string[]).map((stationId) => ({
        stationId,
        departures: this.departures.filter((departure) => departure.stationId === stationId),
      })),
    }));
  }
}
