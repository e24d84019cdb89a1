import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useHasVoice } from '@/hooks/useHasVoice';

import { useLearner } from './useLearner';

/** Warns that cards are silent on the open learner's linked phone or on this phone. Renders nothing otherwise. */
export function VoiceNotice(): ReactNode {
  const { learner } = useLearner();
  const hasLocalVoice = useHasVoice();
  const isLinkedPhoneSilent = learner.device?.has_voice === false;
  if (!learner.tts_enabled || (hasLocalVoice && !isLinkedPhoneSilent)) return null;
  return (
    <Notice
      tone="warning"
      icon="volume-mute"
      title={`${isLinkedPhoneSilent ? 'The learner phone' : 'This phone'} has no English voice`}
      message="Its cards show without speech. Add an English voice in the phone’s Accessibility settings."
    />
  );
}
