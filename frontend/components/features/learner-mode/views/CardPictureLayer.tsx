import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { Picture, type PictureSource } from '@/components/features/pictures/Picture';
import { radius } from '@/constants/layout';
import { springConfig } from '@/constants/motion';

/** The transform that moves the large picture onto its tile in the strip. */
export interface TileTransform {
  translateX: number;
  translateY: number;
  scale: number;
}

const ARRIVAL_OFFSET = 48;

interface CardPictureLayerProps {
  source: PictureSource;
  /** -1 for the previous card, 0 for the current one, 1 for the next. */
  relativeIndex: number;
  tileTransform: TileTransform;
}

/** A card's large picture. The next card's is mounted invisibly, so that a photo is decoded before it is needed. */
export function CardPictureLayer({ source, relativeIndex, tileTransform }: CardPictureLayerProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  // Defers the invisible picture until after the frame that shows the new card.
  const isPictureMounted = useDeferredValue(true, relativeIndex === 0);
  const position = useSharedValue(relativeIndex);
  const { translateX, translateY, scale } = tileTransform;

  useEffect(() => {
    position.set(withSpring(relativeIndex, { ...springConfig, reduceMotion: ReduceMotion.Never }));
  }, [position, relativeIndex]);

  const animatedStyle = useAnimatedStyle(() => {
    if (isMotionReduced) return { opacity: 1 - Math.abs(position.get()) };
    return {
      opacity: interpolate(position.get(), [-1, -0.85, 0, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: interpolate(position.get(), [-1, 0, 1], [translateX, 0, ARRIVAL_OFFSET]) },
        { translateY: interpolate(position.get(), [-1, 0, 1], [translateY, 0, 0]) },
        { scale: interpolate(position.get(), [-1, 0, 1], [scale, 1, 0.9]) },
      ],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.layer, { zIndex: 1 - relativeIndex }, animatedStyle]}>
      {isPictureMounted && <Picture source={source} photoFit="contain" />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, borderRadius: radius.button, overflow: 'hidden', pointerEvents: 'none' },
});
