import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { radius, sizes, spacing } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const variantColors = {
  primary: { background: 'accent', content: 'onAccent' },
  success: { background: 'success', content: 'onSuccess' },
  secondary: { background: 'surface', content: 'text' },
  tinted: { background: 'accentTint', content: 'accent' },
  plain: { background: null, content: 'accent' },
} satisfies Record<string, { background: ColorName | null; content: ColorName }>;

export interface ButtonProps {
  label: string;
  /** Distinguishes buttons that share a label; it must contain `label`. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: keyof typeof variantColors;
  icon?: IconName;
  /** For actions inside a list item. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, content } = variantColors[variant];
  const textVariant = background ? 'button' : 'row';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && { minHeight: sizes.button, backgroundColor: colors[background] },
        isCompact && styles.compact,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon name={icon} color={content} />
      )}
      <Text variant={isCompact ? 'label' : textVariant} color={content} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.small,
    borderRadius: radius.button,
  },
  compact: { minHeight: sizes.touchTarget, gap: 6, paddingHorizontal: spacing.gap },
  label: { flexShrink: 1 },
});
