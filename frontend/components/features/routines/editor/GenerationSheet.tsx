import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';

import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import type { Routine } from '@/services/api/generated';
import { findPiiMatches } from '@/utils/privacy';

import type { RoutineEditor } from './useRoutineEditor';
import { GenerationErrorNotice } from '../generation/GenerationErrorNotice';
import { PrivacyNotice } from '../generation/PrivacyNotice';
import { PrivacyWarning } from '../generation/PrivacyWarning';

/** `steps` fills an empty draft from its situation; `suggestion` appends one card. */
export type GenerationMode = 'steps' | 'suggestion';

export const GENERATION_LABELS: Record<GenerationMode, string> = { steps: 'Make steps', suggestion: 'Suggest a step' };

interface GenerationSheetProps {
  routine: Routine;
  editor: RoutineEditor;
  mode: GenerationMode;
  onClose: () => void;
}

/** Shows the privacy notice and check for the text that generation sends, then sends it. */
export function GenerationSheet({ routine, editor, mode, onClose }: GenerationSheetProps): ReactNode {
  const [cardId] = useState(randomUUID);
  const sentTexts = [routine.situation_text, ...editor.state.content.cards.map(({ text }) => text)];
  const piiMatches = sentTexts.flatMap(findPiiMatches);
  const hasPii = piiMatches.length > 0;
  const label = GENERATION_LABELS[mode];

  const generation = useAction(async () => {
    await (mode === 'steps' ? editor.generateCards() : editor.suggestCard(cardId));
    onClose();
  });

  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={
        <>
          <GenerationErrorNotice error={generation.error} />
          {hasPii && <Button label="Don’t send" onPress={onClose} />}
          <Button
            {...(hasPii ? { label: 'Send anyway', variant: 'plain' } : { label, icon: 'sparkles' })}
            isLoading={generation.isRunning}
            onPress={generation.runAction}
          />
        </>
      }
    >
      <Text color="textSecondary">
        {mode === 'steps'
          ? `“${routine.situation_text}”`
          : 'One more card is added at the end, for you to check and approve.'}
      </Text>
      <PrivacyNotice subject={mode === 'steps' ? 'This text' : 'Your description and the words on these cards'} />
      {hasPii && <PrivacyWarning matches={piiMatches} />}
    </Sheet>
  );
}
