import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLearner } from '@/components/features/learners/useLearner';
import { ErrorNotice } from '@/components/features/requests/ErrorNotice';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/layout';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/store/hooks';
import { uploadPhoto } from '@/store/thunks/photos';

interface PhotoUploadPanelProps {
  uri: string;
  onUploaded: (imageId: string) => void;
  onCancel: () => void;
}

/** Uploads the photo on mount. An upload that finishes after unmounting is ignored. */
export function PhotoUploadPanel({ uri, onUploaded, onCancel }: PhotoUploadPanelProps): ReactNode {
  const dispatch = useAppDispatch();
  const { learner } = useLearner();
  const [imageId] = useState(randomUUID);
  const [sentFraction, setSentFraction] = useState(0);
  const [isUploaded, setIsUploaded] = useState(false);
  const percent = Math.round(100 * sentFraction);

  const upload = useAction(async () => {
    setSentFraction(0);
    await dispatch(uploadPhoto({ imageId, learnerId: learner.id, uri, onProgress: setSentFraction }));
    setIsUploaded(true);
  });
  const startUpload = useEffectEvent(() => void upload.runAction());
  const reportUpload = useEffectEvent(() => onUploaded(imageId));

  useEffect(() => {
    if (isUploaded) reportUpload();
    else startUpload();
  }, [isUploaded]);

  return (
    <>
      <Image accessibilityLabel="Your photo" source={{ uri }} contentFit="cover" style={styles.preview} />
      {upload.error ? (
        <>
          <ErrorNotice error={upload.error} />
          <Button label="Try again" icon="refresh" onPress={upload.runAction} />
        </>
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label="Uploading photo"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.progress}
        >
          <Text variant="rowLight" isCentered>{`Uploading… ${percent}%`}</Text>
          <ProgressBar doneCount={percent} totalCount={100} />
        </View>
      )}
      <Button label="Cancel" variant="plain" onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', width: 200, height: 200, borderRadius: radius.learnerCard },
  progress: { gap: spacing.gap, paddingVertical: spacing.small },
});
