import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { CheckBadge } from '@/components/ui/CheckBadge';
import { radius, spacing } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';

/** A decorative phone that shows the learner's avatar, with a check badge. */
export function LinkedPhonePicture({ avatar }: { avatar: string }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.circle}>
      <View style={styles.phone}>
        <View style={styles.speaker} />
        <Avatar symbolId={avatar} size={46} />
        <View style={styles.doneButton} />
      </View>
      <View style={styles.badgeAnchor}>
        <CheckBadge size={40} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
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
  badgeAnchor: { position: 'absolute', inset: spacing.small },
  speaker: { width: 18, height: 4, borderRadius: radius.round, backgroundColor: colors.onPictureTile },
  doneButton: { width: 44, height: 14, borderRadius: radius.round, backgroundColor: colors.success },
}));
