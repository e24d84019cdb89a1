import { useRef, useState } from 'react';

import { useLearner } from '@/components/features/learners/useLearner';
import { getErrorMessage } from '@/services/api/errors';
import {
  api,
  useUpdateLearnerMutation,
  type LearnerSettings,
  type PatchedUpdateLearnerRequest as SettingChanges,
} from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';

interface OptimisticSettings {
  settings: LearnerSettings;
  changeSettings: (changes: SettingChanges) => void;
  errorMessage: string | null;
}

/** Overlays unsaved changes on the open learner's settings. A change that fails to save is rolled back. */
export function useOptimisticSettings(): OptimisticSettings {
  const dispatch = useAppDispatch();
  const { learner } = useLearner();
  const [updateLearner] = useUpdateLearnerMutation();
  const [pendingChanges, setPendingChanges] = useState<SettingChanges[]>([]);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const lastRequest = useRef(Promise.resolve());

  async function saveChanges(changes: SettingChanges): Promise<void> {
    const { data, error } = await updateLearner({ id: learner.id, patchedUpdateLearnerRequest: changes });
    if (data) dispatch(api.util.updateQueryData('getLearner', { id: learner.id }, () => data));
    else setErrorMessage(getErrorMessage(error));
    setPendingChanges((queue) => queue.slice(1));
  }

  function changeSettings(changes: SettingChanges): void {
    setErrorMessage(null);
    setPendingChanges((queue) => [...queue, changes]);
    // Parallel requests could arrive out of order and store an earlier value.
    lastRequest.current = lastRequest.current.then(() => saveChanges(changes));
  }

  const settings = pendingChanges.reduce<LearnerSettings>((merged, changes) => ({ ...merged, ...changes }), learner);
  return { settings, changeSettings, errorMessage };
}
