import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAction, type Action } from '@/hooks/useAction';
import {
  useCreateScheduleEntryMutation,
  type CreateScheduleEntryRequest,
  type ScheduleEntry,
} from '@/services/api/generated';

type ScheduleValues = Omit<CreateScheduleEntryRequest, 'id'>;

/** Creates a schedule entry. Every attempt sends the same entry ID, so a retry creates one record. */
export function useScheduleAction(onScheduled: (entry: ScheduleEntry) => void): Action<[ScheduleValues]> {
  const [createEntry] = useCreateScheduleEntryMutation();
  const [id] = useState(() => randomUUID());
  return useAction(async (values: ScheduleValues) =>
    onScheduled(await createEntry({ createScheduleEntryRequest: { id, ...values } }).unwrap()),
  );
}
