import type { ApiError } from './generated';

/** The server's error shape, extended with the failures that only the client can detect. */
export interface RequestError extends Omit<ApiError, 'code'> {
  code: ApiError['code'] | 'network_error' | 'unexpected_error';
}

export const NETWORK_ERROR: RequestError = {
  code: 'network_error',
  message: 'Can’t reach Pictostep. Check your connection and try again.',
  fields: {},
  reason: null,
};

export const UNEXPECTED_ERROR: RequestError = {
  code: 'unexpected_error',
  message: 'Something went wrong on our side. Try again.',
  fields: {},
  reason: null,
};

export function isRequestError(value: unknown): value is RequestError {
  return typeof value === 'object' && value !== null && 'code' in value && 'message' in value && 'fields' in value;
}

/** Returns a RequestError that can be thrown. */
export function toThrowable(error: RequestError): Error & RequestError {
  return Object.assign(new Error(), error);
}

/** Narrows a caught value or an RTK Query error. */
export function toRequestError(error: unknown): RequestError {
  return isRequestError(error) ? error : UNEXPECTED_ERROR;
}

/** Returns the most specific user-facing message of a failed request. */
export function getErrorMessage(error: unknown): string {
  const { message, fields } = toRequestError(error);
  return Object.values(fields).flat()[0] ?? message;
}
