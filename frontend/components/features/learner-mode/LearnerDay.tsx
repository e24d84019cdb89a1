import type { ReactNode } from 'react';

import { useNow } from '@/hooks/useNow';
import { useToday } from '@/hooks/useToday';
import { useAppSelector } from '@/store/hooks';
import { selectLocalEntries } from '@/store/selectors';
import type { CachedSchedule } from '@/store/slices/schedulesSlice';
import { formatDate, LONG_DATE_PATTERN } from '@/utils/dates';

import { LearnerFrame } from './LearnerFrame';
import { getLearnerView, type LearnerView } from './learnerView';
import { formatStepPosition } from './routineState';
import { useLearnerActions } from './useLearnerActions';
import { AllDoneView } from './views/AllDoneView';
import { CardView } from './views/CardView';
import { IdleView } from './views/IdleView';
import { RewardView } from './views/RewardView';
import { WaitingView } from './views/WaitingView';

function getHeaderTexts(view: LearnerView, nickname: string, today: string): { title: string; subtitle: string } {
  if (view.kind !== 'card' && view.kind !== 'reward')
    return { title: nickname, subtitle: formatDate(today, LONG_DATE_PATTERN) };
  const { entry, doneCount, totalCount } = view.routine;
  const subtitle = view.kind === 'card' ? formatStepPosition(view.routine) : `${doneCount} of ${totalCount} done`;
  return { title: entry.snapshot.title, subtitle };
}

interface LearnerDayProps {
  schedule: CachedSchedule;
  hasVoice: boolean;
  onOpenLock: () => void;
}

/** Shows today from the cached schedule and the completion queue, and never waits for the network. */
export function LearnerDay({ schedule: { learner, windowEnd }, hasVoice, onOpenLock }: LearnerDayProps): ReactNode {
  const entries = useAppSelector((state) => selectLocalEntries(state, learner.id));
  const activity = useAppSelector((state) => state.learnerActivity);
  const now = useNow();
  const today = useToday(learner.time_zone);
  const actions = useLearnerActions(learner);
  const view = getLearnerView({ ...activity, entries, windowEnd, now, timeZone: learner.time_zone });
  const speechRate = learner.tts_enabled && hasVoice ? learner.tts_rate : null;

  function renderView(): ReactNode {
    switch (view.kind) {
      case 'card':
        return (
          <CardView
            key={view.routine.entry.id}
            routine={view.routine}
            speechRate={speechRate}
            onDone={actions.completeCard}
          />
        );
      case 'reward':
        return (
          <RewardView
            {...view}
            speechRate={speechRate}
            onNext={() => actions.dismissReward(view.routine.finishingCompletion.id)}
          />
        );
      case 'waiting':
        return <WaitingView {...view} speechRate={speechRate} onStart={actions.startRoutine} />;
      case 'allDone':
        return <AllDoneView dayRoutines={view.dayRoutines} speechRate={speechRate} />;
      default:
        return <IdleView kind={view.kind} speechRate={speechRate} />;
    }
  }

  return (
    <LearnerFrame
      {...getHeaderTexts(view, learner.nickname, today)}
      isReward={view.kind === 'reward' || view.kind === 'allDone'}
      onUndo={actions.undoLastCheck}
      onOpenLock={onOpenLock}
    >
      {renderView()}
    </LearnerFrame>
  );
}
