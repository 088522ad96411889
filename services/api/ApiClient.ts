import type { Clock } from '@ekimae/contract/clock';
import { SERVER_TIME_HEADER } from '@ekimae/contract/headers';
import axios, { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';

import { recordClockOffset } from '@/store/useClockOffsetStore';

import { ApiError, toApiError } from './ApiError';

const DEFAULT_TIMEOUT_MS = 10_000;
/** A slower response says too little about the server's present time. */
const MAX_CLOCK_SAMPLE_LATENCY_MS = 5_000;

/** The client of riderApi. Every failure is an `ApiError`. */
export class ApiClient {
  readonly http: AxiosInstance;

  constructor(
    private readonly baseUrl: string,
    private readonly deviceClock: Clock,
  ) {
    this.http = axios.create({
      baseURL: baseUrl,
      timeout: DEFAULT_TIMEOUT_MS,
      paramsSerializer: { indexes: null },
    });
  }

  get<Value>(path: string, schema: z.ZodType<Value>, config?: AxiosRequestConfig): Promise<Value> {
    return this.request({ ...config, url: path }, schema);
  }

  async request<Value>(config: AxiosRequestConfig, schema: z.ZodType<Value>): Promise<Value> {
    const result = schema.safeParse((await this.send(config)).data);
    if (result.success) return result.data;
    throw new ApiError(
      'invalid_response',
      `Invalid body from ${config.url}: ${result.error.message}`,
    );
  }

  /** Sends a request without validating the body, for an empty or binary response. */
  async send(config: AxiosRequestConfig): Promise<AxiosResponse> {
    const sentAtMs = this.deviceClock.getNowMs();
    const response = await this.http.request(config).catch((error: unknown) => {
      throw axios.isAxiosError(error) ? toApiError(error) : error;
    });
    const serverTimeMs = Number(response.headers[SERVER_TIME_HEADER]);
    if (!serverTimeMs) {
      throw new ApiError('invalid_response', `No ${SERVER_TIME_HEADER} header from ${config.url}.`);
    }
    const receivedAtMs = this.deviceClock.getNowMs();
    // An immutable response can come from the HTTP cache, with the header of its first delivery.
    const isFromServer = !String(response.headers['cache-control']).includes('immutable');
    if (isFromServer && receivedAtMs - sentAtMs < MAX_CLOCK_SAMPLE_LATENCY_MS) {
      recordClockOffset(serverTimeMs - receivedAtMs);
    }
    return response;
  }

  /** The absolute URL of an API path, for images. */
  resolveUrl(path: string): string {
    return this.baseUrl.replace(/\/$/, '') + path;
  }
}
