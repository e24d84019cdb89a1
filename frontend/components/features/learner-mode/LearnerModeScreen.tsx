import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { BackHandler } from 'react-native';

import { ForgottenPinFlow } from '@/components/features/pin/ForgottenPinFlow';
import { UnlockPad } from '@/components/features/pin/UnlockPad';
import { useLockoutCountdown } from '@/components/features/pin/useLockoutCountdown';
import { useHasVoice } from '@/hooks/useHasVoice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectCachedSchedule, selectIsOffline } from '@/store/selectors';
import { endTemporarySession } from '@/store/thunks/session';

import { AccessRevokedScreen } from './AccessRevokedScreen';
import { LearnerDay } from './LearnerDay';
import { LearnerFrame } from './LearnerFrame';
import { useVoiceStatusReport } from './useVoiceStatusReport';
import { IdleView } from './views/IdleView';

function LockedLearnerScreen({ learnerId }: { learnerId: string }): ReactNode {
  const dispatch = useAppDispatch();
  const schedule = useAppSelector((state) => selectCachedSchedule(state, learnerId));
  const isAccessRevoked = useAppSelector((state) => !state.session.cachedLearnerIds.includes(learnerId));
  const canSync = useAppSelector((state) => state.credentials.token !== null && !selectIsOffline(state));
  const [unlockStep, setUnlockStep] = useState<'pin' | 'signIn' | null>(null);
  const hasVoice = useHasVoice();
  useVoiceStatusReport(hasVoice);
  useLockoutCountdown();

  const openLock = useCallback(() => setUnlockStep('pin'), []);
  const cancelUnlock = useCallback(() => {
    setUnlockStep(null);
    void dispatch(endTemporarySession());
  }, [dispatch]);

  // Returning true keeps Android's Back from leaving the app.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      cancelUnlock();
      return true;
    });
    return () => subscription.remove();
  }, [cancelUnlock]);

  if (isAccessRevoked) return <AccessRevokedScreen />;
  if (unlockStep === 'signIn') return <ForgottenPinFlow learnerId={learnerId} onClose={cancelUnlock} />;
  if (unlockStep === 'pin') {
    return <UnlockPad learnerId={learnerId} onForgotPin={() => setUnlockStep('signIn')} onClose={cancelUnlock} />;
  }
  if (schedule) return <LearnerDay schedule={schedule} hasVoice={hasVoice} onOpenLock={openLock} />;
  return (
    <LearnerFrame onOpenLock={openLock}>
      <IdleView kind={canSync ? 'loading' : 'outsideCache'} speechRate={null} />
    </LearnerFrame>
  );
}

export function LearnerModeScreen(): ReactNode {
  const learnerId = useAppSelector((state) => state.session.lockedLearnerId);
  return learnerId === null ? null : <LockedLearnerScreen learnerId={learnerId} />;
}
