// Decorative drawings of the pairing states.
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { CheckBadge } from '@/components/ui/CheckBadge';
import { Icon } from '@/components/ui/Icon';
import { SymbolImage } from '@/components/ui/SymbolImage';
import { radius, spacing } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';

const ROUTINE_SYMBOL_IDS = ['turn-on-water', 'wash-face', 'put-on-shirt'];

function LearnerPhone({ avatar }: { avatar: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.phone}>
      <View style={styles.speaker} />
      <Avatar symbolId={avatar} size={46} />
      <View style={styles.doneButton} />
    </View>
  );
}

export function PairingPicture({ avatar }: { avatar: string }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.banner}>
      <View style={styles.phone}>
        <View style={styles.speaker} />
        {ROUTINE_SYMBOL_IDS.map((symbolId) => (
          <View key={symbolId} style={styles.cardRow}>
            <SymbolImage symbolId={symbolId} size={22} />
            <View style={styles.cardText} />
          </View>
        ))}
      </View>
      <Icon name="arrow-forward" size={30} color="infoText" />
      <LearnerPhone avatar={avatar} />
    </View>
  );
}

export function LinkedPhonePicture({ avatar }: { avatar: string }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.circle}>
      <LearnerPhone avatar={avatar} />
      <View style={styles.badgeAnchor}>
        <CheckBadge size={40} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.screen,
    padding: spacing.card,
    borderRadius: radius.card,
    backgroundColor: colors.infoTint,
  },
  circle: {
    width: 144,
    height: 144,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.small,
    borderRadius: radius.round,
    backgroundColor: colors.pictureTileDone,
  },
  phone: {
    width: 64,
    height: 104,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 7,
    borderRadius: radius.tile,
    borderWidth: 3,
    borderColor: colors.onPictureTile,
    backgroundColor: colors.pictureTileWhite,
  },
  speaker: { width: 18, height: 4, borderRadius: radius.round, backgroundColor: colors.onPictureTile },
  cardRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  cardText: { width: 18, height: 4, borderRadius: radius.round, backgroundColor: colors.outline },
  doneButton: { width: 44, height: 14, borderRadius: radius.round, backgroundColor: colors.success },
  badgeAnchor: { position: 'absolute', inset: spacing.small },
}));
