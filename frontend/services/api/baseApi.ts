import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { RequestError } from './errors';
import type { ApiRequest, ApiResult } from './httpClient';

/** The part of the thunk extra argument that the endpoints use. */
export interface ApiTransport {
  sendRequest: (request: ApiRequest, endpointName: string) => Promise<ApiResult>;
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, RequestError> = (request, { extra, endpoint }) =>
  (extra as ApiTransport).sendRequest(request, endpoint);

/** `generated.ts` injects the endpoints. */
export const baseApi = createApi({ baseQuery, endpoints: () => ({}) });
