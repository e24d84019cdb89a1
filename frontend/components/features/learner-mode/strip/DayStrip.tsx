import type { ReactNode } from 'react';

import { PictureStrip } from './PictureStrip';
import { getCoverPicture, type RoutineState } from '../routineState';
import { useLearnerLayout } from '../useLearnerLayout';

interface DayStripProps {
  dayRoutines: RoutineState[];
  nextEntryId?: string;
}

/** The day's order, one picture a routine. A day with one routine has no order to show. */
export function DayStrip({ dayRoutines, nextEntryId }: DayStripProps): ReactNode {
  const { tileSize } = useLearnerLayout();
  if (dayRoutines.length < 2) return null;
  const items = dayRoutines.map((routine) => ({
    id: routine.entry.id,
    source: getCoverPicture(routine),
    label: routine.entry.snapshot.title,
    isDone: routine.finishingCompletion !== null,
  }));
  return (
    <PictureStrip
      label="Today’s routines"
      items={items}
      currentIndex={items.findIndex(({ id }) => id === nextEntryId)}
      tileSize={tileSize}
      isCentered
    />
  );
}
