import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';

import { CheckMark } from './CheckMark';

/** Marks the bottom right corner of its parent as done. */
export function CheckBadge({ size = 20 }: { size?: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, { width: size, height: size }]}>
      <CheckMark size={size * 0.62} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  badge: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.success,
  },
}));
