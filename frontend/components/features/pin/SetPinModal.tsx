import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Modal } from 'react-native';

import type { LearnerSettings } from '@/services/api/generated';

import { SetPinFlow } from './SetPinFlow';

interface SetPinModalProps {
  learner: Pick<LearnerSettings, 'id' | 'has_pin'>;
  onSaved: () => void;
  onClose: () => void;
}

/** Covers the screen, tab bar included, while it is mounted. */
export function SetPinModal({ learner, onSaved, onClose }: SetPinModalProps): ReactNode {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label="Secret code"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onClose()}
    >
      <BottomTabBarHeightContext value={undefined}>
        <SetPinFlow learnerId={learner.id} isReplacement={learner.has_pin} onSaved={onSaved} onClose={onClose} />
      </BottomTabBarHeightContext>
    </Modal>
  );
}
