import type { ReactNode } from 'react';

import { Text, type TextProps } from '@/components/ui/Text';

import { useLearnerLayout } from '../useLearnerLayout';

export const SENTENCE_LINE_HEIGHT = 1.2;

/** Large centered text, sized for the screen. `scale` is relative to a card's sentence. */
export function Sentence({ scale = 1, ...props }: TextProps & { scale?: number }): ReactNode {
  const fontSize = Math.round(useLearnerLayout().sentenceSize * scale);
  return (
    <Text variant="sentence" isCentered style={{ fontSize, lineHeight: fontSize * SENTENCE_LINE_HEIGHT }} {...props} />
  );
}
