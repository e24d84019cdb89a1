import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { typography, type TextVariant } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';

/** Large variants stop scaling at this size, so that one word still fits a narrow phone. */
const MAX_SCALED_FONT_SIZE = 48;
const MAX_FONT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  const font = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / font.fontSize)}
      style={[font, { color: colors[color], textAlign: isCentered ? 'center' : 'left' }, style]}
      {...props}
    />
  );
}
