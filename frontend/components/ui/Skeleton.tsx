import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';

import { Surface } from './Surface';

/** Static placeholder rows for a list that is loading. */
export function Skeleton({ rowCount = 3 }: { rowCount?: number }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.rows}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Surface key={index} style={styles.row}>
          <View style={styles.picture} />
          <View style={styles.lines}>
            <View style={[styles.line, { width: '70%' }]} />
            <View style={[styles.line, { width: '40%' }]} />
          </View>
        </Surface>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  rows: { gap: spacing.gap },
  row: { flexDirection: 'row', alignItems: 'center' },
  picture: { width: 56, height: 56, borderRadius: radius.tile, backgroundColor: colors.separator, opacity: 0.6 },
  lines: { flex: 1, gap: 10 },
  line: { height: 12, borderRadius: radius.round, backgroundColor: colors.separator, opacity: 0.6 },
}));
