import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, spacing } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';

/** A rounded container on the page background. */
export function Surface({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.surface, style]} {...props} />;
}

const useStyles = createStyleHook((colors) => ({
  surface: { gap: spacing.gap, padding: spacing.card, borderRadius: radius.card, backgroundColor: colors.surface },
}));
