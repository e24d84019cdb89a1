import type { ApiRequest } from './httpClient';

export interface UploadListener {
  /** Receives the sent fraction of the body, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Encodes a generated endpoint's body as FormData. The body's `onProgress` becomes the progress callback. */
export function toMultipartRequest(request: ApiRequest): ApiRequest {
  const { onProgress, ...fields } = request.body as UploadListener;
  const formData = new FormData();
  for (const [name, value] of Object.entries<string | Blob>(fields)) formData.append(name, value);
  return {
    ...request,
    body: formData,
    // Outside a browser axios defaults to a URL-encoded content type, which Android rejects for FormData.
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: ({ progress = 0 }) => onProgress(Math.min(progress, 1)),
  };
}
