import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { springConfig } from '@/constants/motion';

import { Sentence } from './Sentence';
import { useLearnerLayout } from '../useLearnerLayout';

const PICTURE_SIZE_IN_TILES = 5;

interface MessageLayoutProps {
  heading: string;
  renderPicture: (size: number) => ReactNode;
  children?: ReactNode;
}

/** A heading, a picture that takes the remaining room and scales in once, and further content. */
export function MessageLayout({ heading, renderPicture, children }: MessageLayoutProps): ReactNode {
  const { gap, tileSize, isLandscape } = useLearnerLayout();
  const isMotionReduced = useReducedMotion();
  const maxPictureSize = tileSize * PICTURE_SIZE_IN_TILES;
  const [pictureSize, setPictureSize] = useState(maxPictureSize);
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: isMotionReduced ? 1 : 0.7 + 0.3 * progress.get() }],
  }));

  useEffect(() => {
    progress.set(withSpring(1, { ...springConfig, reduceMotion: ReduceMotion.Never }));
  }, [progress]);

  const headingText = (
    <Sentence role="heading" scale={1.15} maxFontSizeMultiplier={1.2}>
      {heading}
    </Sentence>
  );
  const picture = (
    <Animated.View
      onLayout={({ nativeEvent: { layout } }) => setPictureSize(Math.min(layout.width, layout.height))}
      style={[styles.picture, isLandscape ? { width: maxPictureSize } : { height: maxPictureSize }, animatedStyle]}
    >
      {renderPicture(pictureSize)}
    </Animated.View>
  );

  if (isLandscape) {
    return (
      <View style={[styles.message, { flexDirection: 'row', gap: gap * 2 }]}>
        {picture}
        <View style={[styles.message, { maxWidth: maxPictureSize, gap }]}>
          {headingText}
          {children}
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.message, { gap: gap * 1.25 }]}>
      {headingText}
      {picture}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1, justifyContent: 'center' },
  picture: { flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
});
