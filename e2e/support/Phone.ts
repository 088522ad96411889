import { setTimeout as sleep } from 'node:timers/promises';

import type { CDPSession, Locator, Page, Request, Route } from 'playwright-core';

import type { TestRailway } from './TestRailway';
import { dragByTouch, type DragOptions } from './touch';

const IDLE_DURATION_MS = 400;
const IDLE_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 50;
const SWIPE_WIDTH_FRACTION = 0.7;

/** The app in one browser page, with storage of its own. */
export class Phone {
  /** Uncaught exceptions in the page. */
  readonly pageErrors: Error[] = [];
  private readonly pendingRequests = new Set<Request>();
  private lastRequestEventAt = 0;

  constructor(
    readonly page: Page,
    readonly railway: TestRailway,
    private readonly session: CDPSession,
    private readonly appOrigin: string,
  ) {
    page.on('pageerror', (error) => this.pageErrors.push(error));
    page.on('request', (request) => this.trackRequest(request, true));
    page.on('requestfinished', (request) => this.trackRequest(request, false));
    page.on('requestfailed', (request) => this.trackRequest(request, false));
  }

  /** Starts the app at `path`, at the backend's time. Storage survives; the fakes start afresh. */
  async launch(path = '/'): Promise<void> {
    const fixedTime = new Date(this.railway.server.clock.getNowMs()).toISOString();
    await this.page.addInitScript((time) => {
      globalThis.ekimaeDevSettings = { ...globalThis.ekimaeDevSettings, fixedTime: time };
    }, fixedTime);
    this.pendingRequests.clear();
    await this.page.goto(this.appOrigin + path, { timeout: 180_000 });
    // Without this, the browser takes horizontal touch moves for its own scrolling.
    await this.page.addStyleTag({ content: '* { touch-action: pan-y !important }' });
    await this.page
      .waitForFunction(() => document.getElementById('root')?.innerText)
      .catch((error: unknown) => {
        throw this.pageErrors[0] ?? error;
      });
    await this.waitUntilIdle();
  }

  /** Waits until no request has been in flight for a moment, apart from those made to hang. */
  async waitUntilIdle(): Promise<void> {
    const startedAt = performance.now();
    const getIdleMs = () => performance.now() - Math.max(startedAt, this.lastRequestEventAt);
    while (this.pendingRequests.size > 0 || getIdleMs() < IDLE_DURATION_MS) {
      if (performance.now() - startedAt > IDLE_TIMEOUT_MS) {
        const urls = [...this.pendingRequests].map((request) => request.url()).join(', ');
        throw new Error(`The app was not idle within ${IDLE_TIMEOUT_MS} ms. In flight: ${urls}`);
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }

  /** Screens beneath the top one stay in the document, so this matches visible elements only. */
  getByText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  /** Taps the control whose accessible name, or else whose text, is `name`. */
  async tap(name: string | RegExp): Promise<void> {
    const byLabel = this.page.getByLabel(name, { exact: true }).filter({ visible: true });
    await byLabel.or(this.getByText(name)).first().tap();
  }

  /** Swipes across the screen at the height of `locator`. */
  async swipe(locator: Locator, direction: 'left' | 'right'): Promise<void> {
    const width = this.page.viewportSize()?.width ?? 0;
    const deltaX = width * SWIPE_WIDTH_FRACTION * (direction === 'left' ? -1 : 1);
    await this.drag(locator, { startX: (width - deltaX) / 2, deltaX });
  }

  async drag(locator: Locator, options: DragOptions): Promise<void> {
    await dragByTouch(this.session, locator, options);
    await this.waitUntilIdle();
  }

  /** Refetches what is on screen, as the next periodic refresh would. */
  async refresh(): Promise<void> {
    await this.page.evaluate(() => void ekimaeDev.queryClient.invalidateQueries());
    await this.waitUntilIdle();
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.evaluate((value) => ekimaeDev.offlineSwitch.setOffline(value), isOffline);
  }

  /** Moves the backend's clock and the phone's, lets the trains run on, and refreshes the app. */
  async advanceTime(durationMs: number, { isFeedRunning = true } = {}): Promise<void> {
    this.railway.server.clock.advanceBy(durationMs);
    if (isFeedRunning) await this.railway.simulator.postSnapshot();
    await this.page.evaluate((value) => ekimaeDev.deviceClock.advanceBy(value), durationMs);
    await this.refresh();
  }

  /** Answers the riderApi requests whose path starts with `pathPrefix` with an error. */
  async failRequests(pathPrefix = '/', status = 503): Promise<void> {
    const json = { error: { code: 'unavailable', message: 'Failed by the browser harness.' } };
    await this.interceptRequests(pathPrefix, (route) => route.fulfill({ status, json }));
  }

  /** Leaves those requests unanswered, which holds a screen in its loading state. */
  async hangRequests(pathPrefix = '/'): Promise<void> {
    await this.interceptRequests(pathPrefix, (route) => this.trackRequest(route.request(), false));
  }

  async restoreRequests(): Promise<void> {
    await this.page.unrouteAll();
  }

  async close(): Promise<void> {
    await this.page.context().close();
  }

  private async interceptRequests(pathPrefix: string, handle: (route: Route) => unknown) {
    const urlPrefix = this.railway.server.riderApiUrl + pathPrefix;
    await this.page.route((url) => url.href.startsWith(urlPrefix), handle);
  }

  private trackRequest(request: Request, isPending: boolean): void {
    if (request.url().startsWith(this.railway.controlUrl)) return;
    this.lastRequestEventAt = performance.now();
    if (isPending) this.pendingRequests.add(request);
    else this.pendingRequests.delete(request);
  }
}
