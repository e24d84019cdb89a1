import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';

import { useLearner } from '@/components/features/learners/useLearner';
import { ErrorNotice } from '@/components/features/requests/ErrorNotice';
import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useCreateScheduleEntryMutation, type ScheduleEntry } from '@/services/api/generated';
import { formatRelativeDate } from '@/utils/dates';

import { RepeatPicker } from './RepeatPicker';
import { formatInlineDate } from './scheduleText';
import { StartTimeRow } from './StartTimeRow';
import { TimeZoneNote } from './TimeZoneNote';

interface ScheduleSheetProps {
  /** The routine's title. */
  title: string;
  source: { routine_id: string } | { source_entry_id: string };
  initialDate?: string;
  initialStartTime?: string | null;
  onScheduled: (entry: ScheduleEntry) => void;
  onClose: () => void;
}

export function ScheduleSheet({
  title,
  source,
  initialDate,
  initialStartTime = null,
  onScheduled,
  onClose,
}: ScheduleSheetProps): ReactNode {
  const { today } = useLearner();
  const { DateTimePicker } = useAdapters();
  const [createEntry] = useCreateScheduleEntryMutation();
  const [entryId] = useState(() => randomUUID());
  const [pickedDate, setPickedDate] = useState(initialDate ?? today);
  const [startTime, setStartTime] = useState(initialStartTime);
  const [repeatDays, setRepeatDays] = useState<number[]>([]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // initialDate can be in the past, and midnight can pass while the sheet is open.
  const date = pickedDate < today ? today : pickedDate;

  const submission = useAction(async () => {
    const createScheduleEntryRequest = { id: entryId, ...source, date, start_time: startTime, repeat_days: repeatDays };
    onScheduled(await createEntry({ createScheduleEntryRequest }).unwrap());
  });

  function confirmDate(confirmedDate: string): void {
    setIsPickerOpen(false);
    setPickedDate(confirmedDate);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={submission.error} />
          <Button
            label={`Schedule ${repeatDays.length > 0 ? 'from' : 'for'} ${formatInlineDate(date, today)}`}
            icon="calendar"
            isLoading={submission.isRunning}
            onPress={submission.runAction}
          />
        </>
      }
    >
      <TimeZoneNote />
      <RowGroup>
        <Row
          icon="calendar-outline"
          label="Date"
          value={formatRelativeDate(date, today)}
          onPress={() => setIsPickerOpen(true)}
        />
        <StartTimeRow startTime={startTime} onChange={setStartTime} />
      </RowGroup>
      <RepeatPicker repeatDays={repeatDays} onChange={setRepeatDays} />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title="Date"
          value={date}
          minimumDate={today}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
}
