import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';

const MARKER_SIZE = 26;
const MARKER_GAP = 10;

/** The distance from the timeline's left edge to its content. */
export const TIMELINE_INSET = MARKER_SIZE + MARKER_GAP;

interface TimelineItemProps {
  /** Starts at 1. */
  position: number;
  isLast: boolean;
  children: ReactNode;
}

/** A numbered marker, joined by a line to the items above and below. */
export function TimelineItem({ position, isLast, children }: TimelineItemProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.item}>
      <View aria-hidden style={styles.track}>
        <View style={[styles.segment, position > 1 && styles.line]} />
        <View style={styles.marker}>
          <Text variant="badge" color="accent" maxFontSizeMultiplier={1.3}>
            {position}
          </Text>
        </View>
        <View style={[styles.segment, !isLast && styles.line]} />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  item: { flexDirection: 'row', gap: MARKER_GAP },
  track: { alignItems: 'center' },
  segment: { flex: 1, width: 2 },
  line: { backgroundColor: colors.separator },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accentTint,
  },
  content: { flex: 1, paddingVertical: spacing.tiny },
}));
