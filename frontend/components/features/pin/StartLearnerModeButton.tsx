import { useState, type ReactNode } from 'react';

import { ErrorNotice } from '@/components/features/requests/ErrorNotice';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import type { LearnerSettings } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { ensurePinHash, enterLearnerMode } from '@/store/thunks/learners';

import { SetPinModal } from './SetPinModal';

/** Enters Learner mode, after PIN set-up if the learner has no PIN. */
export function StartLearnerModeButton({ learner }: { learner: Pick<LearnerSettings, 'id' | 'has_pin'> }): ReactNode {
  const dispatch = useAppDispatch();
  const [isSettingPin, setIsSettingPin] = useState(false);

  const startAction = useAction(async () => {
    setIsSettingPin(false);
    await dispatch(ensurePinHash(learner.id));
    dispatch(enterLearnerMode(learner.id));
  });

  return (
    <>
      <Button
        label="Start learner mode"
        icon="play"
        variant="success"
        isLoading={startAction.isRunning}
        onPress={learner.has_pin ? startAction.runAction : () => setIsSettingPin(true)}
      />
      <ErrorNotice error={startAction.error} />
      {isSettingPin && (
        <SetPinModal learner={learner} onSaved={startAction.runAction} onClose={() => setIsSettingPin(false)} />
      )}
    </>
  );
}
