import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes, spacing } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';
import type { Member } from '@/services/api/generated';

interface MemberCardProps {
  member: Member;
  isCurrentUser: boolean;
  /** Without it the card has no Remove button. */
  onRemove?: () => void;
}

export function MemberCard({ member, isCurrentUser, onRemove }: MemberCardProps): ReactNode {
  const styles = useStyles();
  const isOwner = member.role === 'owner';
  const [initial] = member.display_name.toUpperCase();

  return (
    <Surface style={styles.card}>
      <View aria-hidden style={[styles.monogram, isOwner && styles.ownerMonogram]}>
        <Text variant="subheading" color={isOwner ? 'warningText' : 'infoText'} maxFontSizeMultiplier={1.2}>
          {initial}
        </Text>
      </View>
      <View accessible style={styles.details}>
        <Text variant="row" style={onRemove && styles.nameBesideButton}>
          {isCurrentUser ? `${member.display_name} (you)` : member.display_name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {member.email}
        </Text>
        <View style={styles.badges}>
          {isOwner ? <Badge icon="star" label="Owner" /> : <Badge tone="info" label="Co-caregiver" />}
          {member.has_linked_device && <Badge tone="success" icon="phone-portrait-outline" label="Linked the phone" />}
        </View>
      </View>
      {onRemove && (
        <Touchable aria-label={`Remove ${member.display_name}`} onPress={() => onRemove()} style={styles.removeButton}>
          <Icon name="person-remove-outline" size={22} color="accent" />
        </Touchable>
      )}
    </Surface>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  monogram: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.infoTint,
  },
  ownerMonogram: { backgroundColor: colors.warningTint },
  details: { flex: 1, gap: 2, paddingTop: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
  nameBesideButton: { marginRight: spacing.section },
  removeButton: {
    position: 'absolute',
    top: spacing.small,
    right: spacing.small,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
