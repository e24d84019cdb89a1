import type { ReactNode } from 'react';

import { radius, sizes, spacing } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { SymbolImage } from './SymbolImage';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  symbolId?: string;
  variant?: 'outlined' | 'filled' | 'selected';
  /** Shares its line of a ChipGroup with the other wide chips. */
  isWide?: boolean;
  isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  symbolId,
  variant = 'outlined',
  isWide,
  isDisabled,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const isSelected = variant === 'selected';
  return (
    <Touchable
      aria-label={isSelected ? `${label}, selected` : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.chip, styles[variant], isWide && styles.wide]}
    >
      {icon && <Icon name={icon} size={18} color="accent" />}
      {symbolId !== undefined && <SymbolImage symbolId={symbolId} size={24} />}
      <Text variant="label" color={isSelected ? 'accent' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tiny,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  outlined: { borderColor: colors.separator },
  filled: { borderColor: colors.surface, backgroundColor: colors.surface },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  wide: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.tiny },
  label: { flexShrink: 1 },
}));
