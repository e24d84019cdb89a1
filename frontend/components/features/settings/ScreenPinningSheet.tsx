import type { ReactNode } from 'react';

import { Sheet } from '@/components/layout/Sheet';
import { NumberedSteps } from '@/components/ui/NumberedSteps';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';

const GUIDED_ACCESS_STEPS = [
  'In Settings, open Accessibility and turn on Guided Access.',
  'Start learner mode, then triple-click the side, top or Home button.',
  'To end it, triple-click again and enter the passcode.',
];

const APP_PINNING_STEPS = [
  'In Settings, search for “pin” and turn on App pinning, with the option that asks for the PIN to unpin.',
  'Start learner mode, open recent apps, tap the Pictostep icon and choose Pin.',
  'To end it, swipe up and hold, or hold Back and Overview together.',
];

/** Covers both systems, because the learner's phone can differ from the caregiver's. */
export function ScreenPinningSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet title="Keep the app on screen" onClose={onClose}>
      <Text color="textSecondary">
        The secret code protects the caregiver screens. To keep other apps closed too, use the phone’s own lock.
      </Text>
      <SectionTitle>iPhone and iPad: Guided Access</SectionTitle>
      <NumberedSteps steps={GUIDED_ACCESS_STEPS} />
      <SectionTitle>Android: screen pinning</SectionTitle>
      <NumberedSteps steps={APP_PINNING_STEPS} />
    </Sheet>
  );
}
