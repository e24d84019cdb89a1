import { AxiosError } from 'axios';

import { createHttpClient } from '@/services/api/httpClient';

interface RecordedRequest {
  route: string;
  params: Record<string, unknown>;
  body: any;
  token: string | undefined;
}

/** Return one from a handler to answer with the API's error shape. */
export class ErrorResponse {
  readonly body: object;

  constructor(
    readonly status: number,
    code: string,
    overrides: object = {},
  ) {
    this.body = { code, message: code, fields: {}, reason: null, ...overrides };
  }
}

/** Return one from a handler to answer with `body` after `delayMs`. */
export function delayResponse(body: unknown, delayMs: number) {
  return new Promise((resolve) => setTimeout(resolve, delayMs, body));
}

/** Answers the app's HTTP requests from handlers keyed by `METHOD /path`. A route without a handler is a 404. */
export class FakeServer {
  readonly httpClient = createHttpClient('https://api.test');
  isReachable = true;
  private readonly requests: RecordedRequest[] = [];
  private readonly handlerByRoute = new Map<string, unknown>();

  constructor() {
    this.httpClient.defaults.adapter = async (config) => {
      if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      const request = {
        route: `${config.method!.toUpperCase()} ${config.url}`,
        params: config.params,
        body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
        token: config.headers.Authorization?.toString().replace('Bearer ', ''),
      };
      this.requests.push(request);
      const handler = this.handlerByRoute.has(request.route)
        ? this.handlerByRoute.get(request.route)
        : new ErrorResponse(404, 'not_found');
      const data = typeof handler === 'function' ? await handler(request) : handler;
      const response = { data, status: 200, statusText: '', headers: {}, config };
      if (!(data instanceof ErrorResponse)) return response;
      throw new AxiosError('Request failed', undefined, config, null, {
        ...response,
        status: data.status,
        data: data.body,
      });
    };
  }

  /** `handler` is the response body, an ErrorResponse, or a function of the request that returns either. */
  setHandler(route: string, handler: unknown) {
    this.handlerByRoute.set(route, handler);
  }

  getRequests(route: string) {
    return this.requests.filter((request) => request.route === route);
  }

  getUploadedCompletions() {
    return this.getRequests('POST /completions').flatMap(({ body }) => body.completions);
  }
}
