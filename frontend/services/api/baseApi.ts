import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { RequestError } from './errors';
import type { ApiRequest, ApiResult } from './httpClient';

/** The part of the thunk extra argument that the endpoints use. */
export interface ApiTransport {
  sendRequest: (request: ApiRequest, endpointName: string) => Promise<ApiResult>;
}

/** The part of a query hook's result that loading, error and refresh states need. */
export interface QueryStatus {
  error?: unknown;
  isFetching: boolean;
  refetch: () => PromiseLike<unknown>;
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, RequestError> = (request, { extra, endpoint }) =>
  (extra as ApiTransport).sendRequest(request, endpoint);

/** `generated.ts` injects the endpoints. */
export const baseApi = createApi({ baseQuery, endpoints: () => ({}) });
