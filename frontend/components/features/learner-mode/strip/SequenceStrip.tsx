import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PictureTile } from '@/components/features/pictures/PictureTile';
import { isRewardSet } from '@/utils/reward';

import { PictureStrip } from './PictureStrip';
import type { RoutineState } from '../routineState';
import { getSequenceLayout } from './sequenceLayout';
import { STRIP_GAP } from './stripGeometry';
import { useLearnerLayout } from '../useLearnerLayout';

/** A routine's cards in order. Until the routine is finished, its reward is pinned at the end. */
export const SequenceStrip = memo(function SequenceStrip({ routine }: { routine: RoutineState }): ReactNode {
  const { tileSize } = getSequenceLayout(routine, useLearnerLayout());
  const { reward } = routine.entry.snapshot;
  const isFinished = routine.finishingCompletion !== null;
  const items = routine.cards.map(({ card, completion }) => ({
    id: card.id,
    source: card,
    label: card.text,
    isDone: completion !== null,
  }));

  return (
    <View style={styles.row}>
      <View style={styles.cards}>
        <PictureStrip
          label="Steps"
          items={items}
          currentIndex={routine.currentCardIndex}
          tileSize={tileSize}
          isCentered={isFinished}
        />
      </View>
      {!isFinished && isRewardSet(reward) && (
        <View accessible role="img" aria-label={`Reward ${reward.text}`.trim()}>
          <PictureTile source={reward} size={tileSize} variant="reward" />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: STRIP_GAP },
  cards: { flex: 1 },
});
