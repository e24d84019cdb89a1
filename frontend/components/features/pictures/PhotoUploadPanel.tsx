import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorNotice } from '@/components/features/requests/ErrorNotice';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/layout';

import type { PhotoUpload } from './usePhotoUpload';

interface PhotoUploadPanelProps {
  upload: PhotoUpload;
  onRetry: () => void;
  onCancel: () => void;
}

export function PhotoUploadPanel({ upload, onRetry, onCancel }: PhotoUploadPanelProps): ReactNode {
  const percent = Math.round(100 * upload.sentFraction);
  return (
    <>
      <Image accessibilityLabel="Your photo" source={{ uri: upload.uri }} contentFit="cover" style={styles.preview} />
      {upload.error ? (
        <>
          <ErrorNotice error={upload.error} />
          <Button label="Try again" icon="refresh" onPress={onRetry} />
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
