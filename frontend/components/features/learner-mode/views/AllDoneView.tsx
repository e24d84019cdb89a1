import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PictureTile } from '@/components/features/pictures/PictureTile';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { isRewardSet } from '@/utils/reward';

import { RewardPicture } from './RewardPicture';
import type { RoutineState } from '../routineState';
import { SpokenMessage } from './SpokenMessage';
import { DayStrip } from '../strip/DayStrip';
import { useLearnerLayout } from '../useLearnerLayout';

/** The half shows that the list scrolls. */
const MAX_VISIBLE_REWARD_COUNT = 2.5;

interface AllDoneViewProps {
  dayRoutines: RoutineState[];
  speechRate: number | null;
}

/** The end of the day, with the rewards that were earned. */
export function AllDoneView({ dayRoutines, speechRate }: AllDoneViewProps): ReactNode {
  const { tileSize, contentWidth } = useLearnerLayout();
  const [listWidth, setListWidth] = useState(contentWidth);
  const rewardedEntries = dayRoutines
    .filter(({ entry, finishingCompletion }) => finishingCompletion !== null && isRewardSet(entry.snapshot.reward))
    .map(({ entry }) => entry);
  const rewardWidth = listWidth / Math.min(rewardedEntries.length, MAX_VISIBLE_REWARD_COUNT) - spacing.small;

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
            onLayout={({ nativeEvent }) => setListWidth(nativeEvent.layout.width)}
            style={styles.rewardList}
            contentContainerStyle={styles.rewards}
          >
            {rewardedEntries.map(({ id, snapshot: { reward } }) => (
              <View key={id} style={[styles.reward, { width: rewardWidth }]}>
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
