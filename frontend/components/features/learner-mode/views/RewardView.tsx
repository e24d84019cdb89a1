import type { ReactNode } from 'react';

import { isRewardSet } from '@/utils/reward';

import { LargeButton } from './LargeButton';
import { RewardPicture } from './RewardPicture';
import type { RoutineState } from '../routineState';
import { Sentence } from './Sentence';
import { SpokenMessage } from './SpokenMessage';
import { DayStrip } from '../strip/DayStrip';
import { SequenceStrip } from '../strip/SequenceStrip';
import { useLearnerLayout } from '../useLearnerLayout';

interface RewardViewProps {
  routine: RoutineState;
  dayRoutines: RoutineState[];
  nextEntryId: string | undefined;
  speechRate: number | null;
  onNext: () => void;
}

export function RewardView({ routine, dayRoutines, nextEntryId, speechRate, onNext }: RewardViewProps): ReactNode {
  const { isCompact, isLandscape } = useLearnerLayout();
  const { reward } = routine.entry.snapshot;
  const hasRoomForBothStrips = !isCompact && !isLandscape;

  return (
    <>
      {(hasRoomForBothStrips || dayRoutines.length < 2) && <SequenceStrip routine={routine} />}
      <SpokenMessage
        heading="All done!"
        spokenText={`All done! ${reward.text}`.trim()}
        speechRate={speechRate}
        renderPicture={(size) => <RewardPicture source={isRewardSet(reward) ? reward : null} size={size} />}
      >
        {reward.text !== '' && <Sentence scale={0.92}>{reward.text}</Sentence>}
      </SpokenMessage>
      <DayStrip dayRoutines={dayRoutines} nextEntryId={nextEntryId} />
      <LargeButton kind="next" onPress={onNext} />
    </>
  );
}
