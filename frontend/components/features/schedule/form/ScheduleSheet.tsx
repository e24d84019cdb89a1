import { useState, type ReactNode } from 'react';

import { useLearner } from '@/components/features/learners/useLearner';
import { ErrorNotice } from '@/components/features/requests/ErrorNotice';
import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAdapters } from '@/hooks/useAdapters';
import type { ScheduleEntry } from '@/services/api/generated';
import { formatRelativeDate } from '@/utils/dates';

import { RepeatPicker } from './RepeatPicker';
import { formatInlineDate } from '../scheduleText';
import { StartTimeRow } from './StartTimeRow';
import { useScheduleAction } from './useScheduleAction';
import { TimeZoneNote } from '../calendar/TimeZoneNote';

interface ScheduleSheetProps {
  /** The routine's title. */
  title: string;
  source: { routine_id: string } | { source_entry_id: string };
  initialDate?: string;
  initialStartTime?: string | null;
  /** Shown instead of the form while set, so that a menu leads to the form within one modal. */
  menu?: ReactNode;
  onScheduled: (entry: ScheduleEntry) => void;
  onClose: () => void;
}

export function ScheduleSheet({
  title,
  source,
  initialDate,
  initialStartTime = null,
  menu,
  onScheduled,
  onClose,
}: ScheduleSheetProps): ReactNode {
  const { today } = useLearner();
  const { DateTimePicker } = useAdapters();
  const submission = useScheduleAction(onScheduled);
  const [pickedDate, setPickedDate] = useState(initialDate ?? today);
  const [startTime, setStartTime] = useState(initialStartTime);
  const [repeatDays, setRepeatDays] = useState<number[]>([]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // initialDate can be in the past, and midnight can pass while the sheet is open.
  const date = pickedDate < today ? today : pickedDate;

  function confirmDate(confirmedDate: string): void {
    setIsPickerOpen(false);
    setPickedDate(confirmedDate);
  }

  if (menu) {
    return (
      <Sheet title={title} onClose={onClose}>
        {menu}
      </Sheet>
    );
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
            onPress={() => submission.runAction({ ...source, date, start_time: startTime, repeat_days: repeatDays })}
          />
        </>
      }
    >
      <TimeZoneNote />
      <RowGroup>
        <Row
          icon="calendar"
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
