import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';

import type { ColorName } from '@/constants/colors';
import { useColors } from '@/hooks/useColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon; the enclosing control carries the accessibility label. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
});
