import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export function ExpiryLabel({ text, isUrgent = false }: { text: string; isUrgent?: boolean }): ReactNode {
  const color = isUrgent ? 'accent' : 'textSecondary';
  return (
    <View style={styles.line}>
      <Icon name="time-outline" size={17} color={color} />
      <Text variant="label" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 10 },
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
