import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes, spacing } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';
import type { LearnerSettings } from '@/services/api/generated';
import { useAppSelector } from '@/store/hooks';
import { selectAppMode } from '@/store/selectors';

interface LearnerHeaderProps {
  learner: Pick<LearnerSettings, 'nickname' | 'avatar'>;
  trailing?: ReactNode;
}

/** The header of a learner's tabs. The name opens the learner list, except on a linked phone. */
export function LearnerHeader({ learner, trailing }: LearnerHeaderProps): ReactNode {
  const styles = useStyles();
  const canSwitchLearner = useAppSelector(selectAppMode) === 'caregiver';
  const identity = (
    <>
      <Avatar symbolId={learner.avatar} size={34} />
      <Text variant="row" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.nickname}>
        {learner.nickname}
      </Text>
    </>
  );
  return (
    <View style={styles.header}>
      {canSwitchLearner ? (
        <Touchable
          aria-label={`${learner.nickname}, switch learner`}
          onPress={() => router.dismissTo('/learners')}
          style={styles.capsule}
        >
          {identity}
          <Icon name="chevron-down" size={16} />
        </Touchable>
      ) : (
        <View style={styles.capsule}>{identity}</View>
      )}
      {trailing}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.small },
  capsule: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingLeft: 5,
    paddingRight: 14,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
  nickname: { flexShrink: 1 },
}));
