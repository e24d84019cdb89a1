import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { radius } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { SymbolImage } from './SymbolImage';

const tileColorByAvatar: Record<string, ColorName> = {
  fox: 'pictureTileWarm',
  rocket: 'pictureTile',
  turtle: 'pictureTileDone',
  panda: 'pictureTileDone',
  'cat-face': 'pictureTileWarm',
  'dog-face': 'pictureTile',
  owl: 'pictureTileWarm',
  penguin: 'pictureTile',
  lion: 'pictureTileWarm',
  'rabbit-face': 'pictureTileDone',
  frog: 'pictureTileDone',
  unicorn: 'pictureTile',
  dolphin: 'pictureTile',
  butterfly: 'pictureTileWarm',
  sauropod: 'pictureTileDone',
  locomotive: 'pictureTile',
  rainbow: 'pictureTile',
  sunflower: 'pictureTileDone',
  guitar: 'pictureTileWarm',
  robot: 'pictureTile',
};

export const AVATAR_SYMBOL_IDS = Object.keys(tileColorByAvatar);

export function Avatar({ symbolId, size }: { symbolId: string; size: number }): ReactNode {
  const colors = useColors();
  const backgroundColor = colors[tileColorByAvatar[symbolId] ?? 'pictureTile'];
  return (
    <View style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <SymbolImage symbolId={symbolId} size={size * 0.7} />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
