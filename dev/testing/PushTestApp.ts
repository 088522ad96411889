import { randomUUID } from 'node:crypto';

import { formatInstant } from '@ekimae/contract/serviceTime';
import type { ServiceStatus } from '@ekimae/contract/status';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { STATUS_KEY } from '@/modules/status/services/statusQuery';

import { createErrorResponse } from './FakeRiderApi';
import { createStatus } from './railwayFixture';
import { TestApp } from './TestApp';

const DEVICE_PATH_PATTERN = /^\/v1\/device\//;
export const MAIN_LINE_SWITCH_LABEL = 'Disruption alerts for Main Line';

/** A phone with the real push gateway, open at Settings. */
export class PushTestApp extends TestApp {
  static async openSettings(time?: string): Promise<PushTestApp> {
    const app = new PushTestApp({ hasRealPushGateway: true, time });
    app.acceptRegistrations();
    await app.open('/settings', { favourites: ['sakuragaoka'] });
    return app;
  }

  static async openSubscribed(time?: string): Promise<PushTestApp> {
    const app = await PushTestApp.openSettings(time);
    await app.toggleMainLine();
    return app;
  }

  acceptRegistrations(): void {
    this.server.on('PUT', DEVICE_PATH_PATTERN, () => '');
  }

  refuseRegistrations(): void {
    this.server.on('PUT', DEVICE_PATH_PATTERN, () => createErrorResponse(503, 'unavailable'));
  }

  async pressByLabel(label: string): Promise<void> {
    fireEvent.press(screen.getByLabelText(label));
    await this.advanceTime(100);
  }

  toggleMainLine(): Promise<void> {
    return this.pressByLabel(MAIN_LINE_SWITCH_LABEL);
  }

  /** Makes a change, by default a delay on the Main Line, visible in `/v1/status`. */
  publishStatus(overrides: Partial<ServiceStatus> = {}): ServiceStatus {
    const updatedAt = formatInstant(this.serverClock.getNowMs());
    const status = createStatus({
      state: 'delayed',
      updatedAt,
      messageId: randomUUID(),
      ...overrides,
    });
    this.statuses = [...this.statuses.filter(({ lineId }) => lineId !== status.lineId), status];
    return status;
  }

  async deliverRemotely(status: ServiceStatus): Promise<void> {
    await act(() => this.services.remoteMessaging.deliverPayload({ type: 'status', status }));
    await this.advanceTime(0);
  }

  /** Has the effect of the next periodic refresh, without running 30 s of timers. */
  async pollStatuses(): Promise<void> {
    await act(() =>
      this.services.queryClient.refetchQueries({ queryKey: STATUS_KEY, type: 'active' }),
    );
    await this.advanceTime(100);
  }

  listShownTitles(): string[] {
    return this.services.notifier.shown.map(({ title }) => title);
  }
}
