import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';

interface EntryHeadingProps {
  title: string;
  caption: string;
  /** Beside the title when both fit, otherwise below it. */
  badge?: ReactNode;
  trailing?: ReactNode;
}

export function EntryHeading({ title, caption, badge, trailing }: EntryHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <View style={styles.summary}>
        <View style={styles.texts}>
          <Text variant="row">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        </View>
        {badge}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  texts: { maxWidth: '100%' },
});
