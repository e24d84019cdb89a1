import type { api } from '@/services/api/generated';
import { sendHttpRequest, type ApiRequest, type ApiResult } from '@/services/api/httpClient';
import { toMultipartRequest } from '@/services/api/multipart';

import { sessionExpired, temporarySessionEnded } from '../actions';
import { selectActiveToken } from '../selectors';
import { reachabilityChanged, responseCached } from '../slices/offlineSlice';
import type { AppThunk, RootState } from '../types';

interface EndpointPolicy {
  /** `none` sends no token; `persistent` ignores a temporary sign-in. */
  token?: 'none' | 'persistent';
  timeout?: number;
  isMultipart?: boolean;
}

const SLOW_REQUEST_TIMEOUT_MS = 60_000;

const policyByEndpoint: Partial<Record<string, EndpointPolicy>> = {
  signUp: { token: 'none' },
  signIn: { token: 'none' },
  requestMagicLink: { token: 'none' },
  redeemMagicLink: { token: 'none' },
  claimLink: { token: 'none' },
  getSync: { token: 'persistent' },
  reportDeviceStatus: { token: 'persistent' },
  // The server rejects every item for a non-member's temporary token, which would empty the queue.
  uploadCompletions: { token: 'persistent' },
  generateSteps: { timeout: SLOW_REQUEST_TIMEOUT_MS },
  suggestStep: { timeout: SLOW_REQUEST_TIMEOUT_MS },
  uploadImage: { timeout: SLOW_REQUEST_TIMEOUT_MS, isMultipart: true },
} satisfies Partial<Record<keyof typeof api.endpoints, EndpointPolicy>>;

function selectRequestToken(state: RootState, { token }: EndpointPolicy): string | null {
  if (token === 'none') return null;
  return token === 'persistent' ? state.credentials.token : selectActiveToken(state);
}

function expireToken(token: string): AppThunk {
  return (dispatch, getState) => {
    const { credentials } = getState();
    if (token === credentials.temporaryToken) dispatch(temporarySessionEnded());
    if (token === credentials.token) dispatch(sessionExpired());
  };
}

/** Stores a successful response, and answers a network error with the stored one. */
function applyOfflineCache({ url, params }: ApiRequest, result: ApiResult): AppThunk<ApiResult> {
  return (dispatch, getState) => {
    const requestKey = JSON.stringify([url, params]);
    const cachedJson = getState().offline.responses.find((response) => response.requestKey === requestKey)?.json;
    if (result.error) {
      const canUseCache = result.error.code === 'network_error' && cachedJson !== undefined;
      return canUseCache ? { data: JSON.parse(cachedJson) } : result;
    }
    const json = JSON.stringify(result.data);
    if (json !== cachedJson) dispatch(responseCached({ requestKey, json }));
    return result;
  };
}

/** Sends an endpoint's request with the session's token and records what the response says about the session. */
export function sendRequest(request: ApiRequest, endpointName: string): AppThunk<Promise<ApiResult>> {
  return async (dispatch, getState, { httpClient }) => {
    const policy = policyByEndpoint[endpointName] ?? {};
    const token = selectRequestToken(getState(), policy);
    const encodedRequest = policy.isMultipart ? toMultipartRequest(request) : request;
    const result = await sendHttpRequest(httpClient, { timeout: policy.timeout, ...encodedRequest }, token);

    const isOffline = result.error?.code === 'network_error';
    if (isOffline !== getState().offline.isOffline) dispatch(reachabilityChanged({ isOffline }));
    if (result.error?.code === 'not_authenticated' && token !== null) dispatch(expireToken(token));

    // Sync has its own cache. A temporary or ended session leaves nothing in storage.
    const isCacheable =
      request.method === undefined && endpointName !== 'getSync' && token === getState().credentials.token;
    return isCacheable ? dispatch(applyOfflineCache(request, result)) : result;
  };
}
