import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';
import type { Completion, SnapshotCard } from '@/services/api/generated';

import { PictureTile } from './PictureTile';

const MIN_TILE_SIZE = 42;
const TILE_GAP = 6;

interface PictureRowProps {
  cards: readonly { card: SnapshotCard; completion?: Completion | null }[];
}

/** One line of card pictures, ending in "+N" when they do not all fit. It is decorative. */
export function PictureRow({ cards }: PictureRowProps): ReactNode {
  const styles = useStyles();
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  // Before the first layout, and while hidden, the row assumes that it fills a Surface.
  const width = measuredWidth || Math.min(windowWidth, sizes.contentMaxWidth) - 2 * (spacing.screen + spacing.card);
  const slotCount = Math.max(2, Math.floor((width + TILE_GAP) / (MIN_TILE_SIZE + TILE_GAP)));
  const tileSize = Math.floor((width + TILE_GAP) / slotCount) - TILE_GAP;
  const visibleCards = cards.length > slotCount ? cards.slice(0, slotCount - 1) : cards;
  const hiddenCount = cards.length - visibleCards.length;

  return (
    <View aria-hidden onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)} style={styles.row}>
      {visibleCards.map(({ card, completion }) => (
        <PictureTile key={card.id} source={card} size={tileSize} isDone={Boolean(completion)} />
      ))}
      {hiddenCount > 0 && (
        <View style={[styles.overflowTile, { width: tileSize, borderRadius: tileSize / 4 }]}>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4} numberOfLines={1}>
            {`+${hiddenCount}`}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { alignSelf: 'stretch', flexDirection: 'row', gap: TILE_GAP },
  overflowTile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background },
}));
