import type { BackendContext } from '../context';
import { HttpError } from '../http/HttpError';

const MAX_AGE_MS = 2_000;
const WARM_LOAD_TIMEOUT_MS = 1_000;
const COLD_LOAD_TIMEOUT_MS = 4_000;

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
  private pendingLoad?: Promise<void>;
  private loadStartedAt = -Infinity;
  private generation = 0;

  /** `load` receives the current value, so that it can reuse the parts that have not changed. */
  constructor(
    private readonly context: Pick<BackendContext, 'clock' | 'logger'>,
    private readonly name: string,
    private readonly load: (previous: Value | undefined) => Promise<Value>,
  ) {}

  /** While Firestore is unavailable, returns the last value, or answers 503 if there is none. */
  async get(): Promise<Loaded<Value>> {
    const isDue = !this.loaded || performance.now() - this.loadStartedAt > MAX_AGE_MS;
    if (isDue && !this.pendingLoad) this.startLoad();
    if (this.pendingLoad) await this.waitForLoad(this.pendingLoad);
    if (this.loaded) return this.loaded;
    throw new HttpError(503, 'unavailable', `Could not load ${this.name} from Firestore.`);
  }

  /** Makes the next `get` reload. Call it after this instance has written the value. */
  invalidate(): void {
    this.generation += 1;
    this.pendingLoad = undefined;
    this.loadStartedAt = -Infinity;
  }

  private startLoad(): void {
    const generation = this.generation;
    const loadedAtMs = this.context.clock.getNowMs();
    this.loadStartedAt = performance.now();
    this.pendingLoad = this.load(this.loaded?.value)
      .then((value) => {
        if (generation === this.generation) this.loaded = { value, loadedAtMs };
      })
      .catch((error: unknown) => {
        this.context.logger.warn(`Loading ${this.name} failed`, { error });
      })
      .finally(() => {
        if (generation === this.generation) this.pendingLoad = undefined;
      });
  }

  /** The timeout runs from the start of the load, so a hung load delays only its first requests. */
  private async waitForLoad(pendingLoad: Promise<void>): Promise<void> {
    const timeoutMs = this.loaded ? WARM_LOAD_TIMEOUT_MS : COLD_LOAD_TIMEOUT_MS;
    const remainingMs = this.loadStartedAt + timeoutMs - performance.now();
    if (remainingMs <= 0) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const timeout = new Promise((resolve) => (timer = setTimeout(resolve, remainingMs)));
    await Promise.race([pendingLoad, timeout]);
    clearTimeout(timer);
  }
}
