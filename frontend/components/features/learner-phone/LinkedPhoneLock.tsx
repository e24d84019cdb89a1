import { useCallback, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectAppMode, selectLinkedSchedule } from '@/store/selectors';
import { enterLearnerMode } from '@/store/thunks/learners';

import { useIdleTimeout } from './useIdleTimeout';

const IDLE_TIMEOUT_MS = 5 * 60_000;

/** Returns an unlocked linked phone to Learner mode when it is left idle or is unlinked. */
export function LinkedPhoneLock({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const linkedLearnerId = useAppSelector((state) => state.session.linkedLearnerId);
  const isUnlocked = useAppSelector(selectAppMode) !== 'learner' && linkedLearnerId !== null;
  const hasSchedule = useAppSelector((state) => selectLinkedSchedule(state) !== undefined);
  const lockPhone = useCallback(() => {
    if (linkedLearnerId !== null) dispatch(enterLearnerMode(linkedLearnerId));
  }, [dispatch, linkedLearnerId]);
  const recordActivity = useIdleTimeout({ timeoutMs: IDLE_TIMEOUT_MS, isEnabled: isUnlocked, onTimeout: lockPhone });

  useEffect(() => {
    if (isUnlocked && !hasSchedule) lockPhone();
  }, [isUnlocked, hasSchedule, lockPhone]);

  // These events bubble through the React tree, so they include the ones inside a sheet's Modal.
  return (
    <View onTouchStart={recordActivity} onPointerDown={recordActivity} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
