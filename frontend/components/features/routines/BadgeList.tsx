import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';

export type BadgeItem = ComponentProps<typeof Badge>;

export function BadgeList({ badges }: { badges: BadgeItem[] }): ReactNode {
  if (badges.length === 0) return null;
  return (
    <View style={styles.list}>
      {badges.map((badge, index) => (
        <Badge key={index} {...badge} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
