import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/layout';

const PHONE_MIN_HEIGHT = 700;

const metricsBySizeClass = {
  compact: { padding: 14, gap: 8, tileSize: 46, sentenceSize: 26, buttonHeight: 76 },
  phone: { padding: spacing.screen, gap: 14, tileSize: 58, sentenceSize: 34, buttonHeight: sizes.doneButton },
  tablet: { padding: 36, gap: 22, tileSize: 92, sentenceSize: 52, buttonHeight: 120 },
};

export interface LearnerLayout {
  padding: number;
  gap: number;
  tileSize: number;
  sentenceSize: number;
  buttonHeight: number;
  contentWidth: number;
  isCompact: boolean;
  isLandscape: boolean;
}

/** Learner mode fills the screen without scrolling, so its sizes follow the window. */
export function useLearnerLayout(): LearnerLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isCompact = height < PHONE_MIN_HEIGHT;
  const largeSizeClass = width >= sizes.tabletMinSide ? 'tablet' : 'phone';
  const metrics = metricsBySizeClass[isCompact ? 'compact' : largeSizeClass];
  const contentWidth = width - insets.left - insets.right - 2 * metrics.padding;
  return { ...metrics, contentWidth, isCompact, isLandscape: width > height };
}
