import { useEffect, useRef, useState } from 'react';

import type { LearnerSettings } from '@/services/api/generated';
import { playCue, playHaptic } from '@/services/device/feedback';
import { UNDO_WINDOW_MS, type QueuedCompletion } from '@/services/sync/completionQueue';
import { useAppDispatch } from '@/store/hooks';
import { rewardDismissed, routineStarted } from '@/store/slices/learnerActivitySlice';
import { checkCard, undoCheck } from '@/store/thunks/completions';

import type { RoutineState } from './routineState';

const PRESS_DEBOUNCE_MS = 700;

interface LearnerActions {
  completeCard: (routine: RoutineState, cardId: string) => void;
  dismissReward: (finishingCompletionId: string) => void;
  startRoutine: (entryId: string) => void;
  /** Undefined outside the undo window. */
  undoLastCheck: (() => void) | undefined;
}

/** Done, Next and Start now share one position on screen, so they share one debounce interval. */
export function useLearnerActions(learner: LearnerSettings): LearnerActions {
  const dispatch = useAppDispatch();
  const lastPressAt = useRef(-Infinity);
  const [lastCheck, setLastCheck] = useState<QueuedCompletion | null>(null);

  useEffect(() => {
    if (!lastCheck) return;
    const timer = setTimeout(() => setLastCheck(null), UNDO_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [lastCheck]);

  function acceptPress(): boolean {
    if (performance.now() - lastPressAt.current < PRESS_DEBOUNCE_MS) return false;
    lastPressAt.current = performance.now();
    return true;
  }

  function undoLastCheck(): void {
    if (lastCheck) dispatch(undoCheck(lastCheck));
    setLastCheck(null);
  }

  return {
    completeCard({ entry, doneCount, totalCount }, cardId) {
      if (!acceptPress()) return;
      const isFinalCard = doneCount === totalCount - 1;
      setLastCheck(dispatch(checkCard({ entryId: entry.id, cardId, isFinalCard })));
      if (learner.haptics_enabled) void playHaptic();
      if (learner.sound_enabled) void playCue(isFinalCard ? 'reward' : 'done');
    },
    dismissReward(finishingCompletionId) {
      if (acceptPress()) dispatch(rewardDismissed(finishingCompletionId));
    },
    startRoutine(entryId) {
      if (acceptPress()) dispatch(routineStarted({ entryId, startedAt: Date.now() }));
    },
    undoLastCheck: lastCheck ? undoLastCheck : undefined,
  };
}
