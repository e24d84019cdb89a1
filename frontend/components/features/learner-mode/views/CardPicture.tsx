import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { radius, sizes, spacing } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';

import { CardPictureLayer, type TileTransform } from './CardPictureLayer';
import type { RoutineState } from '../routineState';
import { getSequenceLayout } from '../strip/sequenceLayout';
import { getCurrentTileSize, getPreviousTileCenter, STRIP_PADDING } from '../strip/stripGeometry';
import { useLearnerLayout, type LearnerLayout } from '../useLearnerLayout';

/** The picture is inset by `gap` in the card, and the card is `gap` below the strip. */
function getTileTransform(
  routine: RoutineState,
  layout: LearnerLayout,
  picture: { width: number; height: number },
): TileTransform {
  const stripLayout = getSequenceLayout(routine, layout);
  const { gap } = layout;
  const { tileSize } = stripLayout;
  return {
    translateX: getPreviousTileCenter(stripLayout) - gap - picture.width / 2,
    translateY: -(picture.height / 2 + 2 * gap + STRIP_PADDING + getCurrentTileSize(tileSize) / 2),
    scale: tileSize / Math.max(tileSize, Math.min(picture.width, picture.height)),
  };
}

interface CardPictureProps {
  routine: RoutineState;
  label: string;
  /** Undefined when the card is silent. */
  onReplay: (() => void) | undefined;
}

export function CardPicture({ routine, label, onReplay }: CardPictureProps): ReactNode {
  const styles = useStyles();
  const [pictureSize, setPictureSize] = useState({ width: 0, height: 0 });
  const tileTransform = getTileTransform(routine, useLearnerLayout(), pictureSize);

  return (
    <Pressable
      role={onReplay ? 'button' : 'img'}
      aria-label={onReplay ? `Hear again: ${label}` : `Picture: ${label}`}
      onPress={onReplay}
      onLayout={({ nativeEvent: { layout } }) => setPictureSize(layout)}
      style={({ pressed }) => [styles.tile, pressed && onReplay && styles.pressedTile]}
    >
      {routine.cards.map(({ card }, index) => {
        const relativeIndex = index - routine.currentCardIndex;
        if (Math.abs(relativeIndex) > 1) return null;
        return (
          <CardPictureLayer key={card.id} source={card} relativeIndex={relativeIndex} tileTransform={tileTransform} />
        );
      })}
      {onReplay && (
        <View style={styles.speakerBadge}>
          <Icon name="volume-high" size={22} color="onPictureTile" />
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: { flex: 1, borderRadius: radius.button, backgroundColor: colors.pictureTile },
  pressedTile: { transform: [{ scale: 0.985 }] },
  speakerBadge: {
    position: 'absolute',
    zIndex: 3,
    top: spacing.gap,
    right: spacing.gap,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.pictureTileWhite,
  },
}));
