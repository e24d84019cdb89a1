import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radius } from '@/constants/layout';
import { ANIMATION_DURATION_MS } from '@/constants/motion';
import { createStyleHook } from '@/hooks/useColors';

interface ProgressBarProps {
  doneCount: number;
  totalCount: number;
}

/** Decorative: the counts are always shown as text beside it. */
export function ProgressBar({ doneCount, totalCount }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = totalCount === 0 ? 0 : (100 * doneCount) / totalCount;
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: ANIMATION_DURATION_MS }),
  }));
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.fill, percent === 100 && styles.completeFill, widthStyle]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { height: 8, borderRadius: radius.round, backgroundColor: colors.separator, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radius.round, backgroundColor: colors.accent },
  completeFill: { backgroundColor: colors.successText },
}));
