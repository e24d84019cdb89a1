import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';

import { useSyncStatus } from './useSyncStatus';

/** One line that says when the open learner's phone last synced; nothing without a linked phone. */
export function LinkedPhoneStatus(): ReactNode {
  const syncStatus = useSyncStatus();
  if (!syncStatus) return null;
  const color = syncStatus.isStale ? 'warningText' : 'textSecondary';
  return (
    <View style={styles.line}>
      <Icon name={syncStatus.isStale ? 'warning' : 'sync'} size={15} color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        {`Learner phone synced ${syncStatus.ageText}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.tiny },
  text: { flexShrink: 1 },
});
