import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PictureTile } from '@/components/features/pictures/PictureTile';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';

import { RewardPicture } from './RewardPicture';
import { isRewardSet, type RoutineState } from '../routineState';
import { SpokenMessage } from './SpokenMessage';
import { DayStrip } from '../strip/DayStrip';
import { useLearnerLayout } from '../useLearnerLayout';

interface AllDoneViewProps {
  dayRoutines: RoutineState[];
  speechRate: number | null;
}

/** The end of the day, with the rewards that were earned. */
export function AllDoneView({ dayRoutines, speechRate }: AllDoneViewProps): ReactNode {
  const { tileSize } = useLearnerLayout();
  const rewardedEntries = dayRoutines
    .filter(({ entry, finishingCompletion }) => finishingCompletion !== null && isRewardSet(entry.snapshot.reward))
    .map(({ entry }) => entry);

  return (
    <>
      <DayStrip dayRoutines={dayRoutines} />
      <SpokenMessage
        heading="All done for today"
        speechRate={speechRate}
        renderPicture={(size) => <RewardPicture source={null} size={size * 0.85} />}
      >
        {rewardedEntries.length > 0 && (
          <ScrollView
            horizontal
            role="group"
            aria-label="Today’s rewards"
            tabIndex={0}
            showsHorizontalScrollIndicator={false}
            style={styles.rewardList}
            contentContainerStyle={styles.rewards}
          >
            {rewardedEntries.map(({ id, snapshot: { reward } }) => (
              <View key={id} style={[styles.reward, { width: tileSize * 1.9 }]}>
                <PictureTile source={reward} size={tileSize * 1.5} variant="reward" />
                <Text variant="label" isCentered maxFontSizeMultiplier={1.4}>
                  {reward.text}
                </Text>
              </View>
            ))}
          </ScrollView>
        )}
      </SpokenMessage>
    </>
  );
}

const styles = StyleSheet.create({
  rewardList: { flexGrow: 0, flexShrink: 0 },
  rewards: { flexGrow: 1, justifyContent: 'center', gap: spacing.small },
  reward: { alignItems: 'center', gap: spacing.small },
});
