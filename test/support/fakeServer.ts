import { AxiosError, CanceledError, type InternalAxiosRequestConfig } from 'axios';

import { createHttpClient } from '../../src/api/httpClient';
import type { TranslationResult } from '../../src/api/translation';

interface FakeRequest {
  /** The method and path, such as 'POST /translate'. */
  route: string;
  body: any;
  config: InternalAxiosRequestConfig;
}

interface FakeResponse {
  status?: number;
  data?: unknown;
  headers?: Record<string, string>;
}

type Handler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

export function createTranslationResponse(targetText: string, fields: Partial<TranslationResult> = {}) {
  return {
    data: { targetText, glosses: [], guessedWords: [], unknownWords: [], hasAddressee: false, ...fields },
  };
}

export const respondWithEcho: Handler = ({ body }) =>
  createTranslationResponse(`[${body.dialect}] ${body.text}`);
export const respondNever: Handler = () => new Promise(() => undefined);
export const failWithNetworkError: Handler = ({ config }) => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
};

/** Settles as the XHR adapter does: with the response, at the timeout, or on abort. */
function waitForResponse(handler: Handler, request: FakeRequest): Promise<FakeResponse> {
  const { config } = request;
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<FakeResponse>((resolve, reject) => {
    if (config.timeout) {
      timer = setTimeout(
        () => reject(new AxiosError('timeout', AxiosError.ETIMEDOUT, config)),
        config.timeout,
      );
    }
    config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
    Promise.resolve(handler(request)).then(resolve, reject);
  }).finally(() => clearTimeout(timer));
}

/** Returns the app's real HTTP client, answered in memory. A route without a handler gives 404. */
export function createFakeServer() {
  const handlers = new Map<string, Handler>([['POST /translate', respondWithEcho]]);
  const requests: FakeRequest[] = [];
  const httpClient = createHttpClient('https://api.test');

  httpClient.defaults.adapter = async (config) => {
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const request = {
      route,
      config,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    requests.push(request);
    const routePrefix = route.replace(/[^/]+$/, '*');
    const handler = handlers.get(route) ?? handlers.get(routePrefix) ?? (() => ({ status: 404 }));
    const { status = 200, data = '', headers = {} } = await waitForResponse(handler, request);
    const response = { status, statusText: '', data, headers, config };
    if (config.validateStatus?.(status) === false) {
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
    }
    return response;
  };

  return {
    httpClient,
    requests,
    /** `route` is like 'POST /translate', or 'DELETE /clips/*' for any last segment. */
    setHandler: (route: string, handler: Handler) => void handlers.set(route, handler),
    getBodies: (route: string) =>
      requests.filter((request) => request.route === route).map(({ body }) => body),
  };
}
