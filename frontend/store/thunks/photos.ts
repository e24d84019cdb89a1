import { api } from '@/services/api/generated';
import { getAuthorizationHeaders } from '@/services/api/httpClient';
import type { UploadListener } from '@/services/api/multipart';

import { selectActiveToken } from '../selectors';
import type { AppThunk, RootState } from '../types';

function selectScheduledImageIds({ schedules }: RootState): Set<string> {
  const imageIds = Object.values(schedules.byLearnerId)
    .flatMap(({ entries }) => entries)
    .flatMap(({ snapshot }) => [...snapshot.cards, snapshot.reward])
    .flatMap(({ image_id }) => image_id ?? []);
  return new Set(imageIds);
}

/** Resolves to a photo's local URI, downloading it once, or to null when the download fails. */
export function loadPhoto(imageId: string): AppThunk<Promise<string | null>> {
  return async (_dispatch, getState, { adapters: { imageFiles }, httpClient, pendingPhotoDownloads }) => {
    const existingUri = imageFiles.findUri(imageId) ?? pendingPhotoDownloads.get(imageId);
    if (existingUri !== undefined) return existingUri;

    const url = httpClient.getUri({ url: `/images/${imageId}` });
    const headers = getAuthorizationHeaders(selectActiveToken(getState()));
    const download = imageFiles
      .downloadImage({ imageId, url, headers })
      .catch(() => null)
      .finally(() => pendingPhotoDownloads.delete(imageId));
    pendingPhotoDownloads.set(imageId, download);
    return download;
  };
}

interface PhotoUpload extends UploadListener {
  imageId: string;
  learnerId: string;
  uri: string;
}

/** Uploads the JPEG at `uri` and caches the server's copy. Rejects with a RequestError. */
export function uploadPhoto({ imageId, learnerId, uri, onProgress }: PhotoUpload): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters }) => {
    const file = await adapters.imageFiles.createUploadPart(uri);
    const uploadImageRequest = { id: imageId, learner_id: learnerId, file, onProgress };
    await dispatch(api.endpoints.uploadImage.initiate({ uploadImageRequest }, { track: false })).unwrap();
    await dispatch(loadPhoto(imageId));
  };
}

export function downloadScheduledPhotos(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const imageId of selectScheduledImageIds(getState())) await dispatch(loadPhoto(imageId));
  };
}

export function deleteUnusedPhotos(): AppThunk {
  return (_dispatch, getState, { adapters }) =>
    adapters.imageFiles.deleteAllExcept(selectScheduledImageIds(getState()));
}
