import { useEffect, useState } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsOffline } from '@/store/selectors';
import { loadPhoto } from '@/store/thunks/photos';

/** Returns the photo's local URI. A missing photo is downloaded, again after each reconnection. */
export function usePhotoUri(imageId: string): string | null {
  const dispatch = useAppDispatch();
  const { imageFiles } = useAdapters();
  const isOffline = useAppSelector(selectIsOffline);
  const [uri, setUri] = useState(() => imageFiles.findUri(imageId));

  useEffect(() => {
    if (uri === null && !isOffline) void dispatch(loadPhoto(imageId)).then(setUri);
  }, [dispatch, imageId, isOffline, uri]);

  return uri;
}
