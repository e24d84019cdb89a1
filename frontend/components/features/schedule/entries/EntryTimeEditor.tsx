import { useState, type ReactNode } from 'react';

import { useLearner } from '@/components/features/learners/useLearner';
import { ErrorNotice } from '@/components/features/requests/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAction } from '@/hooks/useAction';
import { useUpdateScheduleEntryMutation, type PatchedUpdateScheduleEntryRequest } from '@/services/api/generated';

import type { DayEntry } from './dayEntries';
import { StartTimeRow } from '../form/StartTimeRow';
import { formatInlineDate, formatRepeatDays } from '../scheduleText';

/** Saves a start time for the entry's date at once, then offers to apply it to the later repeats. */
export function EntryTimeEditor({ entry }: { entry: DayEntry }): ReactNode {
  const { today } = useLearner();
  const [updateEntry] = useUpdateScheduleEntryMutation();
  const [savedChange, setSavedChange] = useState<PatchedUpdateScheduleEntryRequest | null>(null);
  const repeatSummary = formatRepeatDays(entry.repeat_days ?? []);
  const isRepeating = repeatSummary !== '';
  const inlineDate = formatInlineDate(entry.date, today);

  const update = useAction(async (change: PatchedUpdateScheduleEntryRequest) => {
    await updateEntry({ id: entry.id, patchedUpdateScheduleEntryRequest: change }).unwrap();
    setSavedChange(change);
  });

  return (
    <>
      <RowGroup>
        <StartTimeRow
          startTime={entry.start_time}
          isDisabled={update.isRunning}
          onChange={(startTime) => update.runAction({ start_time: startTime })}
        />
        {isRepeating && <Row icon="repeat" label="Repeats" value={repeatSummary} />}
      </RowGroup>
      {isRepeating && savedChange && !savedChange.apply_to_repeats && (
        <Notice
          message={`Changed for ${inlineDate} only.`}
          actions={[
            {
              label: 'Change all repeats',
              onPress: () => update.runAction({ ...savedChange, apply_to_repeats: true }),
            },
          ]}
        />
      )}
      {savedChange?.apply_to_repeats && (
        <Notice tone="success" message={`Changed for ${inlineDate} and all later repeats.`} />
      )}
      <ErrorNotice error={update.error} />
    </>
  );
}
