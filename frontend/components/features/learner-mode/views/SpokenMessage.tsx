import type { ComponentProps, ReactNode } from 'react';

import { Touchable } from '@/components/ui/Touchable';

import { MessageLayout } from './MessageLayout';
import { useReadAloud } from '../useReadAloud';

interface SpokenMessageProps extends ComponentProps<typeof MessageLayout> {
  spokenText?: string;
  speechRate: number | null;
}

/** A message that is read aloud like a card, and again when its picture is tapped. */
export function SpokenMessage({
  heading,
  spokenText = heading,
  speechRate,
  renderPicture,
  children,
}: SpokenMessageProps): ReactNode {
  const replaySpeech = useReadAloud({ id: heading, text: spokenText, speechRate });
  const renderReplayButton = (size: number): ReactNode => (
    <Touchable aria-label={`Hear again: ${spokenText}`} onPress={replaySpeech}>
      {renderPicture(size)}
    </Touchable>
  );
  return (
    <MessageLayout heading={heading} renderPicture={speechRate === null ? renderPicture : renderReplayButton}>
      {children}
    </MessageLayout>
  );
}
