import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckBadge } from '@/components/ui/CheckBadge';
import type { ColorName } from '@/constants/colors';
import { radius } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { Picture, type PictureSource } from './Picture';

interface PictureTileProps {
  source: PictureSource;
  size: number;
  /** A card is a rounded square; a reward is a gold circle. */
  variant?: 'card' | 'reward';
  color?: ColorName;
  isDone?: boolean;
  isFaded?: boolean;
}

export const PictureTile = memo(function PictureTile({
  source,
  size,
  variant = 'card',
  color = variant === 'reward' ? 'pictureTileReward' : 'pictureTile',
  isDone = false,
  isFaded = isDone,
}: PictureTileProps): ReactNode {
  const colors = useColors();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: variant === 'reward' ? size / 2 : Math.min(size / 4, radius.learnerCard),
    backgroundColor: colors[isFaded ? 'pictureTileDone' : color],
  };
  return (
    <View aria-hidden style={{ width: size }}>
      <View style={[styles.tile, tileStyle]}>
        <View style={[StyleSheet.absoluteFill, isFaded && styles.faded]}>
          <Picture source={source} />
        </View>
      </View>
      {isDone && <CheckBadge size={Math.max(16, size * 0.38)} />}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { overflow: 'hidden' },
  faded: { opacity: 0.45 },
});
