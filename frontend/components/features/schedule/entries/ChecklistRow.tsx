import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PictureSource } from '@/components/features/pictures/Picture';
import { PictureTile } from '@/components/features/pictures/PictureTile';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';

export const MARKER_SIZE = 24;

interface ChecklistRowProps {
  marker: ReactNode;
  picture: PictureSource;
  variant?: 'card' | 'reward';
  text: string;
  detail?: string;
}

export function ChecklistRow({ marker, picture, variant, text, detail }: ChecklistRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.marker}>{marker}</View>
      <PictureTile source={picture} size={40} variant={variant} />
      <View style={styles.texts}>
        <Text variant="rowCompact" style={styles.text}>
          {text}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="textSecondary" style={styles.text}>
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: spacing.tiny },
  marker: { width: MARKER_SIZE, alignItems: 'center' },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
  text: { maxWidth: '100%' },
});
