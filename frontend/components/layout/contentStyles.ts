import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants/layout';

export const contentStyles = StyleSheet.create({
  /** The padded content column, centered on tablets. */
  column: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.screen,
  },
  scrollContent: { flexGrow: 1, gap: spacing.gap, paddingTop: spacing.tiny, paddingBottom: spacing.screen },
});
