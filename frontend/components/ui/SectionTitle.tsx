import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';

import { Text } from './Text';

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="label" color="textSecondary" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.small, paddingHorizontal: spacing.tiny },
});
