import { useState, type ReactNode } from 'react';

import { useLearner } from '@/components/features/learners/useLearner';
import { SetPinModal } from '@/components/features/pin/SetPinModal';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { EmptyState } from '@/components/ui/EmptyState';

import { LinkCodePanel } from './LinkCodePanel';
import { LinkedPhonePanel } from './LinkedPhonePanel';

export function LinkPhoneScreen(): ReactNode {
  const { learner } = useLearner();
  const linkedAt = learner.device?.linked_at ?? null;
  const [previousLinkedAt, setPreviousLinkedAt] = useState(linkedAt);
  const [isPairing, setIsPairing] = useState(linkedAt === null);
  const [isSettingPin, setIsSettingPin] = useState(false);

  // A new `linked_at` means that the code was claimed.
  if (linkedAt !== previousLinkedAt) {
    setPreviousLinkedAt(linkedAt);
    if (linkedAt !== null) setIsPairing(false);
  }

  function renderContent(): ReactNode {
    if (!learner.has_pin) {
      return (
        <EmptyState
          symbolId="locked"
          title="First, set a secret code"
          message={`${learner.nickname}’s phone will stay in learner mode. Only these 4 digits unlock it.`}
          action={{ label: 'Set a secret code', icon: 'keypad', onPress: () => setIsSettingPin(true) }}
        />
      );
    }
    if (isPairing) return <LinkCodePanel />;
    if (linkedAt !== null) return <LinkedPhonePanel onReplace={() => setIsPairing(true)} />;
    return (
      <EmptyState
        symbolId="mobile-phone"
        title="Phone unlinked"
        message={`It no longer shows ${learner.nickname}’s cards. Routines and progress are still here.`}
        action={{ label: 'Link a phone', icon: 'link', onPress: () => setIsPairing(true) }}
      />
    );
  }

  return (
    <ScrollScreen header={<ScreenHeader title="Link learner phone" />}>
      {renderContent()}
      {isSettingPin && (
        <SetPinModal learner={learner} onSaved={() => setIsSettingPin(false)} onClose={() => setIsSettingPin(false)} />
      )}
    </ScrollScreen>
  );
}
