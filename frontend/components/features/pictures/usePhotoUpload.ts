import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';

import { useLearner } from '@/components/features/learners/useLearner';
import { useAppDispatch } from '@/store/hooks';
import { uploadPhoto } from '@/store/thunks/photos';

export interface PhotoUpload {
  imageId: string;
  uri: string;
  sentFraction: number;
  error: unknown;
}

interface PhotoUploader {
  upload: PhotoUpload | null;
  /** A retry passes the failed upload's `imageId`, so that the server stores one image. */
  startUpload: (uri: string, imageId?: string) => Promise<void>;
  cancelUpload: () => void;
}

/** Uploads one photo at a time. An upload that ends after it was replaced, cancelled or unmounted is ignored. */
export function usePhotoUpload(onUploaded: (imageId: string) => void): PhotoUploader {
  const dispatch = useAppDispatch();
  const { learner } = useLearner();
  const [upload, setUpload] = useState<PhotoUpload | null>(null);
  const currentAttempt = useRef<PhotoUpload>(null);

  useEffect(() => () => void (currentAttempt.current = null), []);

  async function startUpload(uri: string, imageId: string = randomUUID()): Promise<void> {
    const attempt = { imageId, uri, sentFraction: 0, error: null };
    function updateUpload(changes: Partial<PhotoUpload>): void {
      if (currentAttempt.current === attempt) setUpload((current) => current && { ...current, ...changes });
    }
    currentAttempt.current = attempt;
    setUpload(attempt);
    try {
      const onProgress = (sentFraction: number): void => updateUpload({ sentFraction });
      await dispatch(uploadPhoto({ imageId, learnerId: learner.id, uri, onProgress }));
      if (currentAttempt.current === attempt) onUploaded(imageId);
    } catch (error) {
      updateUpload({ error });
    }
  }

  function cancelUpload(): void {
    currentAttempt.current = null;
    setUpload(null);
  }

  return { upload, startUpload, cancelUpload };
}
