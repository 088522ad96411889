import type { BackendContext } from '../context';
import { HttpError } from '../http/HttpError';

const MAX_AGE_MS = 2_000;
/** How long a request waits for a load when it can fall back on the current value. */
const RELOAD_TIMEOUT_MS = 1_000;
/** How long it waits when there is no value, or the value is known to be outdated. */
const REQUIRED_LOAD_TIMEOUT_MS = 4_000;
/** The Firestore client retries for minutes with a growing backoff; a new load recovers sooner. */
const LOAD_RESTART_INTERVAL_MS = 10_000;

export interface Loaded<Value> {
  value: Value;
  /** When `value` was last confirmed in Firestore, by the backend's clock. */
  loadedAtMs: number;
}

/**
 * A value from Firestore that an instance reloads at most every 2 s, however many requests read it.
 * Requests drive the reloads, because an idle instance has no CPU for a snapshot listener.
 */
export class CachedValue<Value> {
  private loaded?: Loaded<Value>;
  /** The latest load's completion or timeout, whichever is first. Unset once it has completed. */
  private pendingLoad?: Promise<void>;
  private loadStartedAtMs = 0;
  private isInvalidated = false;
  private startedLoadNumber = 0;
  private appliedLoadNumber = 0;

  /** `load` receives the current value, so that it can reuse the parts that have not changed. */
  constructor(
    private readonly context: Pick<BackendContext, 'clock' | 'logger'>,
    private readonly name: string,
    private readonly load: (previous: Value | undefined) => Promise<Value>,
  ) {}

  /** While Firestore is unavailable, returns the last value, or answers 503 if there is none. */
  async get(): Promise<Loaded<Value>> {
    if (this.isLoadDue()) this.startLoad();
    await this.pendingLoad;
    if (this.loaded) return this.loaded;
    throw new HttpError(503, 'unavailable', `Could not load ${this.name} from Firestore.`);
  }

  /** Makes the next `get` reload. Call it after this instance has written the value. */
  invalidate(): void {
    this.isInvalidated = true;
  }

  private isLoadDue(): boolean {
    if (this.isInvalidated) return true;
    const elapsedMs = performance.now() - this.loadStartedAtMs;
    if (this.pendingLoad) return elapsedMs > LOAD_RESTART_INTERVAL_MS;
    return !this.loaded || elapsedMs > MAX_AGE_MS;
  }

  /** The timeout runs from the start of the load, so a hung load delays only its first requests. */
  private startLoad(): void {
    const loadNumber = ++this.startedLoadNumber;
    const timeoutMs =
      this.loaded && !this.isInvalidated ? RELOAD_TIMEOUT_MS : REQUIRED_LOAD_TIMEOUT_MS;
    this.isInvalidated = false;
    this.loadStartedAtMs = performance.now();
    this.pendingLoad = new Promise((resolve) => {
      const timer = setTimeout(resolve, timeoutMs);
      void this.runLoad(loadNumber).then(() => {
        clearTimeout(timer);
        if (loadNumber === this.startedLoadNumber) this.pendingLoad = undefined;
        resolve();
      });
    });
  }

  private async runLoad(loadNumber: number): Promise<void> {
    const loadedAtMs = this.context.clock.getNowMs();
    try {
      const value = await this.load(this.loaded?.value);
      if (loadNumber < this.appliedLoadNumber) return;
      this.appliedLoadNumber = loadNumber;
      this.loaded = { value, loadedAtMs };
    } catch (error) {
      this.context.logger.warn(`Loading ${this.name} failed`, error);
    }
  }
}
