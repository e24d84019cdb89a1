import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PictureTile } from '@/components/features/pictures/PictureTile';
import { Icon } from '@/components/ui/Icon';
import { radius } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';
import type { Reward } from '@/services/api/generated';
import { isRewardSet } from '@/utils/reward';

const TILE_SIZE = 48;

/** The reward's picture, or a placeholder while there is no reward. */
export function RewardTile({ reward }: { reward: Reward }): ReactNode {
  const styles = useStyles();
  if (isRewardSet(reward)) return <PictureTile source={reward} size={TILE_SIZE} variant="reward" />;
  return (
    <View style={styles.placeholder}>
      <Icon name="gift-outline" size={24} color="warningText" />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  placeholder: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.warningTint,
  },
}));
