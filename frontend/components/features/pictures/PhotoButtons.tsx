import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { spacing } from '@/constants/layout';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { pickPhoto, type PhotoPickResult, type PhotoSource } from '@/services/device/photoPicker';

export function PhotoButtons({ onPicked }: { onPicked: (uri: string) => void }): ReactNode {
  const { dialogs } = useAdapters();
  const [status, setStatus] = useState<PhotoPickResult['status']>();
  const { runAction, isRunning } = useAction(async (source: PhotoSource) => {
    const result = await pickPhoto(source);
    setStatus(result.status);
    if (result.status === 'picked') onPicked(result.uri);
  });

  return (
    <View style={styles.container}>
      {status === 'denied' && (
        <Notice
          tone="warning"
          title="Pictostep can’t use the camera"
          message="Allow it in your phone’s settings, or choose a photo you already have."
          actions={[{ label: 'Open settings', onPress: dialogs.openSystemSettings }]}
        />
      )}
      {status === 'failed' && <Notice tone="error" message="Couldn’t open that photo. Try another one." />}
      <RowGroup>
        <Row label="Take a photo" icon="camera" isDisabled={isRunning} onPress={() => runAction('camera')} />
        <Row label="Choose a photo" icon="images" isDisabled={isRunning} onPress={() => runAction('library')} />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.small, paddingBottom: spacing.small },
});
