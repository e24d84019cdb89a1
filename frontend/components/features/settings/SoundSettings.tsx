import type { ReactNode } from 'react';

import { VoiceNotice } from '@/components/features/learners/VoiceNotice';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAdapters } from '@/hooks/useAdapters';

import { SpeechRateRow } from './SpeechRateRow';
import { useOptimisticSettings } from './useOptimisticSettings';

const SAMPLE_SENTENCE = 'Wash your hands';

/** Goes above its group, where the tab bar cannot cover it. */
function RollbackNotice({ message }: { message: string | null }): ReactNode {
  return message !== null && <Notice tone="error" title="That change wasn’t saved" message={message} />;
}

export function VoiceSettings(): ReactNode {
  const { speech } = useAdapters();
  const { settings, changeSettings, errorMessage } = useOptimisticSettings();
  return (
    <>
      <RollbackNotice message={errorMessage} />
      <RowGroup title="Voice">
        <SwitchRow
          icon="chatbubble-ellipses"
          label="Read cards aloud"
          isOn={settings.tts_enabled}
          onChange={(tts_enabled) => changeSettings({ tts_enabled })}
        />
        <SpeechRateRow rate={settings.tts_rate} onChange={(tts_rate) => changeSettings({ tts_rate })} />
        <Row
          icon="ear"
          label="Test the voice"
          description="No sound? Turn up the volume and check the silent switch."
          trailing={<Icon name="play-circle" size={32} color="successText" />}
          onPress={() => speech.speakText(SAMPLE_SENTENCE, settings.tts_rate)}
        />
      </RowGroup>
      <VoiceNotice />
    </>
  );
}

export function FeedbackSettings(): ReactNode {
  const { settings, changeSettings, errorMessage } = useOptimisticSettings();
  return (
    <>
      <RollbackNotice message={errorMessage} />
      <RowGroup title="When a card is done">
        <SwitchRow
          icon="musical-note"
          label="Sound"
          isOn={settings.sound_enabled}
          onChange={(sound_enabled) => changeSettings({ sound_enabled })}
        />
        <SwitchRow
          icon="pulse"
          label="Vibration"
          isOn={settings.haptics_enabled}
          onChange={(haptics_enabled) => changeSettings({ haptics_enabled })}
        />
      </RowGroup>
    </>
  );
}
