import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { tones, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'warning', icon }: BadgeProps): ReactNode {
  const colors = useColors();
  const { content, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={12} color={content} />}
      <Text variant="badge" color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.tile,
  },
  label: { flexShrink: 1 },
});
