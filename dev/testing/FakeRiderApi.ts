import type { Clock } from '@ekimae/contract/clock';
import { SERVER_TIME_HEADER } from '@ekimae/contract/headers';
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

export interface FakeRequest {
  method: string;
  path: string;
  /** The capture groups of a RegExp route, decoded. */
  pathParams: string[];
  params: Record<string, unknown>;
  headers: Record<string, unknown>;
  body: unknown;
}

/** Return it from a handler for anything but a 200 from the API. */
export class FakeResponse {
  constructor(
    readonly status: number,
    readonly body: unknown,
    readonly headers: Record<string, string | undefined> = {},
  ) {}
}

export function createErrorResponse(status: number, code: string): FakeResponse {
  return new FakeResponse(status, { error: { code, message: code } });
}

/** A handler that never answers, so that the request times out. */
export const neverRespond = () => new Promise<never>(() => {});

type Handler = (request: FakeRequest) => unknown;

/** An axios adapter that answers from handlers. The latest matching handler wins. */
export class FakeRiderApi {
  readonly requests: FakeRequest[] = [];
  isReachable = true;
  private readonly routes: { method: string; path: string | RegExp; handler: Handler }[] = [];

  constructor(private readonly serverClock: Clock) {}

  on(method: string, path: string | RegExp, handler: Handler): void {
    this.routes.unshift({ method, path, handler });
  }

  readonly adapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const result = await Promise.race([this.dispatch(config), rejectOnTimeout(config)]);
    const { status, body, headers } =
      result instanceof FakeResponse ? result : new FakeResponse(200, result);
    const response = {
      status,
      statusText: '',
      data: body,
      headers: { [SERVER_TIME_HEADER]: String(this.serverClock.getNowMs()), ...headers },
      config,
    };
    if (status < 300) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };

  private dispatch({
    method = 'get',
    url: path = '',
    params = {},
    headers,
    data,
  }: InternalAxiosRequestConfig) {
    const route = this.routes.find(
      (candidate) =>
        candidate.method === method.toUpperCase() &&
        (typeof candidate.path === 'string' ? candidate.path === path : candidate.path.test(path)),
    );
    const groups = route?.path instanceof RegExp ? (path.match(route.path)?.slice(1) ?? []) : [];
    const request = {
      method: method.toUpperCase(),
      path,
      pathParams: groups.map(decodeURIComponent),
      params,
      headers: headers.toJSON(),
      body: typeof data === 'string' ? JSON.parse(data) : data,
    };
    this.requests.push(request);
    return route ? route.handler(request) : createErrorResponse(404, 'not_found');
  }
}

function rejectOnTimeout(config: InternalAxiosRequestConfig): Promise<never> {
  const error = new AxiosError('Timeout', AxiosError.ECONNABORTED, config);
  return new Promise((_resolve, reject) => setTimeout(() => reject(error), config.timeout));
}
