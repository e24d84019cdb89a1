import {
  create as createAxios,
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';

import { NETWORK_ERROR, UNEXPECTED_ERROR, isRequestError, type RequestError } from './errors';

const DEFAULT_TIMEOUT_MS = 12_000;

/** The request shape of the generated endpoints. */
export interface ApiRequest extends Pick<AxiosRequestConfig, 'method' | 'timeout' | 'onUploadProgress'> {
  url: string;
  params?: Record<string, unknown>;
  headers?: Record<string, string>;
  body?: unknown;
}

export type ApiResult = { data: unknown; error?: undefined } | { data?: undefined; error: RequestError };

export function createHttpClient(apiUrl: string): AxiosInstance {
  return createAxios({
    baseURL: apiUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    // A 200 whose body is not JSON, such as a captive portal's page, becomes an error.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });
}

export function getAuthorizationHeaders(token: string | null): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

function getResponseError(response: AxiosResponse<unknown> | undefined): RequestError {
  if (!response) return NETWORK_ERROR;
  if (isRequestError(response.data)) return response.data;
  // A captive portal's 200 and a proxy's 5xx mean that the request did not reach the API.
  return response.status >= 400 && response.status < 500 ? UNEXPECTED_ERROR : NETWORK_ERROR;
}

export async function sendHttpRequest(
  httpClient: AxiosInstance,
  { body, ...config }: ApiRequest,
  token: string | null,
): Promise<ApiResult> {
  try {
    const response = await httpClient.request<unknown>({
      ...config,
      data: body,
      headers: { ...config.headers, ...getAuthorizationHeaders(token) },
    });
    return { data: response.data };
  } catch (error) {
    if (!isAxiosError<unknown>(error)) throw error;
    return { error: getResponseError(error.response) };
  }
}
