import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';

import { LockButton } from './LockButton';
import { useLearnerLayout } from './useLearnerLayout';

/** The header is always taller than Undo, so that nothing moves when Undo appears. */
const HEADER_MIN_HEIGHT = 56;
const HEADER_MAX_FONT_SCALE = 1.2;

interface LearnerFrameProps {
  title?: string;
  subtitle?: string;
  isReward?: boolean;
  onUndo?: () => void;
  onOpenLock: () => void;
  children: ReactNode;
}

/** The page of every Learner mode state: its header with Undo and the lock, above content that fills the screen. */
export function LearnerFrame({
  title,
  subtitle,
  isReward = false,
  onUndo,
  onOpenLock,
  children,
}: LearnerFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { padding, gap } = useLearnerLayout();
  const frameStyle = {
    gap,
    paddingTop: Math.max(insets.top, gap),
    paddingBottom: Math.max(insets.bottom + spacing.tiny, padding),
    paddingLeft: insets.left + padding,
    paddingRight: insets.right + padding,
  };

  return (
    <View style={[styles.frame, isReward && styles.rewardFrame, frameStyle]}>
      <View style={[styles.header, { marginBottom: -gap / 2 }]}>
        <View style={styles.titles}>
          <Text variant="subheading" numberOfLines={1} maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
            {title}
          </Text>
          <Text
            variant="caption"
            color={isReward ? 'warningText' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        </View>
        {onUndo && (
          <Touchable aria-label="Undo" onPress={onUndo} style={styles.undoButton}>
            <Icon name="arrow-undo" />
            <Text variant="row" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
              Undo
            </Text>
          </Touchable>
        )}
        <LockButton onOpen={onOpenLock} />
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background, overflow: 'hidden' },
  rewardFrame: { backgroundColor: colors.rewardBackground },
  header: { minHeight: HEADER_MIN_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  titles: { flex: 1 },
  undoButton: {
    height: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
}));
