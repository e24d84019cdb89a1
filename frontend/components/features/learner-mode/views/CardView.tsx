import { useKeepAwake } from 'expo-keep-awake';
import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';

import { radius } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';

import { CardPicture } from './CardPicture';
import { LargeButton } from './LargeButton';
import { formatStepPosition, getCurrentCard, type RoutineState } from '../routineState';
import { Sentence, SENTENCE_LINE_HEIGHT } from './Sentence';
import { SequenceStrip } from '../strip/SequenceStrip';
import { useLearnerLayout } from '../useLearnerLayout';
import { useReadAloud } from '../useReadAloud';

interface CardViewProps {
  routine: RoutineState;
  speechRate: number | null;
  onDone: (routine: RoutineState, cardId: string) => void;
}

/** The strip, the current card and Done. In landscape, the sentence and Done are beside the picture. */
export function CardView({ routine, speechRate, onDone }: CardViewProps): ReactNode {
  const styles = useStyles();
  const { gap, sentenceSize, isLandscape } = useLearnerLayout();
  const { id, text } = getCurrentCard(routine);
  const replaySpeech = useReadAloud({ id, text, announcement: `${text}. ${formatStepPosition(routine)}`, speechRate });
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // The strip renders after the frame that shows the new card, while the finished picture is still on its way there.
  const stripRoutine = useDeferredValue(routine);
  const doneButton = <LargeButton kind="done" onPress={() => onDone(routine, id)} />;
  // Two lines are reserved, so that the picture keeps its size from card to card.
  const sentenceMinHeight = 2 * sentenceSize * SENTENCE_LINE_HEIGHT + 2 * gap;

  return (
    <>
      <SequenceStrip routine={stripRoutine} />
      <View style={[styles.card, { padding: gap }, isLandscape ? { flexDirection: 'row', gap } : { paddingBottom: 0 }]}>
        <CardPicture routine={routine} label={text} onReplay={speechRate === null ? undefined : replaySpeech} />
        <View style={isLandscape && styles.fill}>
          <View style={[styles.sentence, { minHeight: sentenceMinHeight, paddingVertical: gap }]}>
            <Sentence role="heading">{text}</Sentence>
          </View>
          {isLandscape && doneButton}
        </View>
      </View>
      {!isLandscape && doneButton}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  fill: { flex: 1 },
  card: { flex: 1, borderRadius: radius.learnerCard, backgroundColor: colors.surface },
  sentence: { flexGrow: 1, justifyContent: 'center' },
}));
