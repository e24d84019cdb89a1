import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Picture, type PictureSource } from '@/components/features/pictures/Picture';
import { CheckMark } from '@/components/ui/CheckMark';
import { radius } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';

/** A reward in its gold ring, or a plain check when there is none. */
export function RewardPicture({ source, size }: { source: PictureSource | null; size: number }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size, padding: size * 0.09 }]}>
      <View style={[styles.disc, !source && styles.checkDisc]}>
        {source ? <Picture source={source} /> : <CheckMark size={size * 0.45} />}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  ring: { borderRadius: radius.round, backgroundColor: colors.rewardRing },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.pictureTileWhite,
    overflow: 'hidden',
  },
  checkDisc: { backgroundColor: colors.success },
}));
