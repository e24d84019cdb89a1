import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertsOffer } from '@/components/features/alerts/AlertsOffer';
import { useLearner } from '@/components/features/learners/useLearner';
import { VoiceNotice } from '@/components/features/learners/VoiceNotice';
import { ErrorNotice } from '@/components/features/requests/ErrorNotice';
import { OfflineNotice } from '@/components/features/requests/OfflineNotice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnLinkedPhone } from '@/store/selectors';

import { LinkedPhonePicture } from './PhonePictures';
import { UnlinkPhoneRow } from './UnlinkPhoneRow';
import { useSyncStatus } from './useSyncStatus';
import { useUnlinkPhone } from './useUnlinkPhone';

const TITLE = 'Linked';

export function LinkedPhonePanel({ onReplace }: { onReplace: () => void }): ReactNode {
  const { learner } = useLearner();
  const isOnLinkedPhone = useAppSelector(selectIsOnLinkedPhone);
  const syncStatus = useSyncStatus();
  const unlinking = useUnlinkPhone();

  // The panel can replace the code without any action on this phone.
  useAnnouncement(TITLE);

  return (
    <>
      <OfflineNotice />
      <View style={styles.summary}>
        <LinkedPhonePicture avatar={learner.avatar} />
        <Text role="heading" variant="heading">
          {TITLE}
        </Text>
        <Text color="textSecondary" isCentered style={styles.message}>
          {`Approved routines now appear on ${isOnLinkedPhone ? 'this' : `${learner.nickname}’s`} phone.`}
        </Text>
      </View>
      <VoiceNotice />
      <AlertsOffer />
      <RowGroup>
        <Row
          icon="sync"
          label="Last synced"
          value={syncStatus?.ageText}
          description={syncStatus?.isStale ? 'Open Pictostep on that phone and check that it’s online.' : undefined}
        />
        <Row icon="swap-horizontal" label="Link a different phone" onPress={onReplace} />
        <UnlinkPhoneRow action={unlinking} />
      </RowGroup>
      <ErrorNotice error={unlinking.error} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.small, paddingVertical: spacing.screen },
  message: { maxWidth: 320 },
});
