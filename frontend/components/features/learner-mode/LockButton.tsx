import { memo, useEffect, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { Easing, ReduceMotion, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, sizes, spacing } from '@/constants/layout';
import { createStyleHook, useColors } from '@/hooks/useColors';

const LOCK_HOLD_MS = 2000;
const HINT_DURATION_MS = 1200;
// The ring is wider than the button, so that it shows around a fingertip.
const RING_SIZE = 60;
const RING_STROKE_WIDTH = 4;
const RING_RADIUS = (RING_SIZE - RING_STROKE_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

function HoldProgressRing(): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const remainingLength = useSharedValue(RING_LENGTH);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: remainingLength.get() }));
  const circle = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: RING_RADIUS, fill: 'none', strokeWidth: RING_STROKE_WIDTH };

  useEffect(() => {
    remainingLength.set(
      withTiming(0, { duration: LOCK_HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
  }, [remainingLength]);

  return (
    <View style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE} aria-hidden>
        <Circle {...circle} stroke={colors.separator} />
        <AnimatedCircle
          {...circle}
          stroke={colors.accent}
          strokeDasharray={RING_LENGTH}
          animatedProps={animatedProps}
        />
      </Svg>
    </View>
  );
}

/** Opens the PIN pad after a 2-second hold, or through its screen reader action. */
export const LockButton = memo(function LockButton({ onOpen }: { onOpen: () => void }): ReactNode {
  const styles = useStyles();
  const [pressState, setPressState] = useState<'idle' | 'held' | 'released'>('idle');

  useEffect(() => {
    if (pressState === 'idle') return;
    const timer =
      pressState === 'held'
        ? setTimeout(onOpen, LOCK_HOLD_MS)
        : setTimeout(() => setPressState('idle'), HINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [pressState, onOpen]);

  return (
    <View>
      <Pressable
        role="button"
        aria-label="Caregiver lock"
        accessibilityHint="Asks for the secret code"
        // TalkBack's double tap sends the `activate` action; VoiceOver's calls onAccessibilityTap.
        accessibilityActions={[{ name: 'activate', label: 'Enter the secret code' }]}
        onAccessibilityAction={onOpen}
        onAccessibilityTap={onOpen}
        onPressIn={() => setPressState('held')}
        onPressOut={() => setPressState('released')}
        style={styles.button}
      >
        {pressState === 'held' && <HoldProgressRing />}
        <Icon name="lock-closed" color="textSecondary" />
      </Pressable>
      {pressState !== 'idle' && (
        <View style={styles.hint}>
          <Text variant="caption" color="background" isCentered maxFontSizeMultiplier={1.2}>
            Hold for 2 seconds
          </Text>
        </View>
      )}
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  ring: {
    ...StyleSheet.absoluteFillObject,
    margin: (sizes.touchTarget - RING_SIZE) / 2,
    transform: [{ rotate: '-90deg' }],
    pointerEvents: 'none',
  },
  hint: {
    position: 'absolute',
    top: 0,
    right: RING_SIZE,
    width: 164,
    height: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
    borderRadius: radius.round,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
