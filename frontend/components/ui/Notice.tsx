import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { tones, type Tone } from './tones';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  actions?: { label: string; onPress: () => void }[];
}

export function Notice({ message, title, tone = 'info', icon, actions }: NoticeProps): ReactNode {
  const colors = useColors();
  const { content, background, icon: defaultIcon } = tones[tone];
  const isError = tone === 'error';

  useAnnouncement(isError ? message : undefined);

  return (
    <View role={isError ? 'alert' : undefined} style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View style={styles.summary}>
        <Icon name={icon ?? defaultIcon} size={22} color={content} />
        <View style={styles.texts}>
          {title !== undefined && (
            <Text variant="label" color={content}>
              {title}
            </Text>
          )}
          <Text variant="caption" color={content}>
            {message}
          </Text>
        </View>
      </View>
      {actions && (
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Touchable
              key={label}
              aria-label={label}
              onPress={() => onPress()}
              style={[styles.action, { backgroundColor: colors.surface, borderColor: colors[content] }]}
            >
              <Text variant="label" color={content} isCentered>
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 10, paddingHorizontal: 14, paddingVertical: spacing.gap, borderRadius: radius.field },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  action: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radius.button,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
