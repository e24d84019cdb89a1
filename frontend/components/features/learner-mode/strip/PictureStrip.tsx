import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { PictureSource } from '@/components/features/pictures/Picture';
import { PictureTile } from '@/components/features/pictures/PictureTile';
import { createStyleHook } from '@/hooks/useColors';

import { getCurrentTileSize, getStripOffset, STRIP_GAP, STRIP_PADDING } from './stripGeometry';

interface StripItem {
  id: string;
  source: PictureSource;
  label: string;
  isDone: boolean;
}

interface StripTileProps extends Omit<StripItem, 'id'> {
  isCurrent: boolean;
  isFaded: boolean;
  tileSize: number;
}

const StripTile = memo(function StripTile({
  source,
  label,
  isDone,
  isCurrent,
  isFaded,
  tileSize,
}: StripTileProps): ReactNode {
  const styles = useStyles();
  const size = isCurrent ? getCurrentTileSize(tileSize) : tileSize;
  const pendingStatus = isCurrent ? 'now' : 'later';
  return (
    <View accessible role="img" aria-label={`${label}, ${isDone ? 'done' : pendingStatus}`}>
      <PictureTile source={source} size={size} color="stripTile" isDone={isDone} isFaded={isFaded} />
      {isCurrent && <View style={[styles.outline, { borderRadius: size / 4 }]} />}
    </View>
  );
});

interface PictureStripProps {
  label: string;
  items: StripItem[];
  /** -1 when no item is current. */
  currentIndex: number;
  tileSize: number;
  isCentered?: boolean;
}

/** Pictures in order: done ones faded with a check, the current one larger and outlined. */
export function PictureStrip({
  label,
  items,
  currentIndex,
  tileSize,
  isCentered = false,
}: PictureStripProps): ReactNode {
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const offset = getStripOffset({ itemCount: items.length, currentIndex, tileSize, viewportWidth });

  // currentIndex is a dependency because the learner can scroll away from an unchanged offset.
  useEffect(() => {
    scrollView.current?.scrollTo({ x: offset, animated: !isMotionReduced });
  }, [offset, currentIndex, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="group"
      aria-label={label}
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      style={styles.strip}
      contentContainerStyle={[styles.tiles, isCentered && styles.centeredTiles]}
    >
      {items.map(({ id, ...item }, index) => (
        <StripTile
          key={id}
          {...item}
          isCurrent={index === currentIndex}
          isFaded={item.isDone && currentIndex !== -1}
          tileSize={tileSize}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  tiles: { alignItems: 'center', gap: STRIP_GAP, paddingRight: STRIP_PADDING, paddingVertical: STRIP_PADDING },
  centeredTiles: { flexGrow: 1, justifyContent: 'center' },
  outline: { position: 'absolute', inset: 0, borderWidth: 3, borderColor: colors.accent },
}));
