import { isRewardSet } from '@/utils/reward';

import type { RoutineState } from '../routineState';
import type { LearnerLayout } from '../useLearnerLayout';
import { getFittedTileSize, STRIP_GAP, type StripLayout } from './stripGeometry';

/** Returns the layout of a routine's cards in the width that its pinned reward leaves. */
export function getSequenceLayout(routine: RoutineState, layout: LearnerLayout): StripLayout {
  const rewardCount = isRewardSet(routine.entry.snapshot.reward) ? 1 : 0;
  const tileSize = getFittedTileSize(routine.totalCount + rewardCount, layout.contentWidth, layout.tileSize);
  return {
    itemCount: routine.totalCount,
    currentIndex: routine.currentCardIndex,
    tileSize,
    viewportWidth: layout.contentWidth - rewardCount * (tileSize + STRIP_GAP),
  };
}
