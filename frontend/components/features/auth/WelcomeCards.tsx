import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { SymbolImage } from '@/components/ui/SymbolImage';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/layout';
import { createStyleHook, useColors } from '@/hooks/useColors';

const CANVAS = { width: 350, height: 250 };
const MAX_SCALE = 1.4;

/** In drawing order; offsets are from the center of the canvas. */
const cards = [
  { label: 'Wash', symbolId: 'wash-face', color: 'pictureTile', x: -110, y: 32, rotate: '-10deg', scale: 0.8 },
  { label: 'Dress', symbolId: 'put-on-shirt', color: 'pictureTileWarm', x: 110, y: 32, rotate: '10deg', scale: 0.8 },
  { label: 'Brush', symbolId: 'brush-teeth', color: 'pictureTileDone', x: 0, y: -18, rotate: '0deg', scale: 1 },
] as const;

/** A decorative fan of picture cards, scaled to the space that the screen has left. */
export function WelcomeCards(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [canvasScale, setCanvasScale] = useState(1);

  function fitCanvas({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setCanvasScale(Math.min(MAX_SCALE, layout.width / CANVAS.width, layout.height / CANVAS.height));
  }

  return (
    <View aria-hidden onLayout={fitCanvas} style={styles.container}>
      <View style={[styles.canvas, { transform: [{ scale: canvasScale }] }]}>
        {cards.map(({ label, symbolId, color, x, y, rotate, scale }) => (
          <View
            key={label}
            style={[styles.card, { transform: [{ translateX: x }, { translateY: y }, { rotate }, { scale }] }]}
          >
            <View style={[styles.tile, { backgroundColor: colors[color] }]}>
              <SymbolImage symbolId={symbolId} size={128} />
            </View>
            <Text variant="button" isCentered allowFontScaling={false} style={styles.label}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { flexGrow: 1, minHeight: 130, alignItems: 'center', justifyContent: 'center' },
  canvas: { ...CANVAS, position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  card: {
    position: 'absolute',
    padding: spacing.small,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
    boxShadow: `0 10px 28px ${colors.shadow}`,
  },
  tile: { padding: spacing.gap, borderRadius: radius.field },
  label: { marginTop: spacing.small, marginBottom: 2 },
}));
