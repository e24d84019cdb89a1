import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useTapThroughGuard } from '@/hooks/useTapThroughGuard';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a labelled button with pressed and disabled states. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactNode {
  const pressHandlers = useTapThroughGuard(onPress);
  const isDimmed = props.disabled && !props['aria-busy'];
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles.pressed, isDimmed && styles.disabled]}
      {...pressHandlers}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
