import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/layout';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps {
  label: string;
  description?: string;
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function Row({
  label,
  description,
  value,
  icon,
  leading,
  isDestructive = false,
  isDisabled,
  onPress,
  trailing = onPress && !isDestructive && <Icon name="chevron-forward" size={18} color="textSecondary" />,
}: RowProps): ReactNode {
  const content = (
    <>
      {icon ? <Icon name={icon} color="accent" /> : leading}
      <View style={styles.texts}>
        <View style={styles.labelLine}>
          <Text variant="rowLight" color={isDestructive ? 'accent' : 'text'} style={styles.wrapping}>
            {label}
          </Text>
          {value !== undefined && (
            <Text color="textSecondary" style={styles.wrapping}>
              {value}
            </Text>
          )}
        </View>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={[label, value, description].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.gap,
  },
  texts: { flex: 1, gap: 2 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
  },
  wrapping: { flexShrink: 1 },
});
