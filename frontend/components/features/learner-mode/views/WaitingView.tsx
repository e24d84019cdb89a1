import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PictureTile } from '@/components/features/pictures/PictureTile';
import { Icon } from '@/components/ui/Icon';
import { radius, spacing } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';
import { formatTime } from '@/utils/dates';

import { LargeButton } from './LargeButton';
import { getCoverPicture, type RoutineState } from '../routineState';
import { Sentence } from './Sentence';
import { SpokenMessage } from './SpokenMessage';
import { DayStrip } from '../strip/DayStrip';
import { useLearnerLayout } from '../useLearnerLayout';

interface WaitingViewProps {
  routine: RoutineState;
  startTime: string;
  dayRoutines: RoutineState[];
  speechRate: number | null;
  onStart: (entryId: string) => void;
}

/** The next routine, before its start time. */
export function WaitingView({ routine, startTime, dayRoutines, speechRate, onStart }: WaitingViewProps): ReactNode {
  const styles = useStyles();
  const { sentenceSize } = useLearnerLayout();
  const { id, snapshot } = routine.entry;

  return (
    <>
      <DayStrip dayRoutines={dayRoutines} nextEntryId={id} />
      <SpokenMessage
        heading="Later"
        spokenText={`Later: ${snapshot.title}, at ${formatTime(startTime)}`}
        speechRate={speechRate}
        renderPicture={(size) => <PictureTile source={getCoverPicture(routine)} size={size} />}
      >
        <Sentence scale={0.92}>{snapshot.title}</Sentence>
        <View style={styles.time}>
          <Icon name="time" size={sentenceSize * 0.8} color="infoText" />
          <Sentence scale={0.7} color="infoText">
            {formatTime(startTime)}
          </Sentence>
        </View>
      </SpokenMessage>
      <LargeButton kind="start" onPress={() => onStart(id)} />
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  time: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.small,
    borderRadius: radius.round,
    backgroundColor: colors.infoTint,
  },
}));
