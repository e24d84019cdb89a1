import { useLearner } from '@/components/features/learners/useLearner';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import type { RequestError } from '@/services/api/errors';
import {
  useCancelScheduleEntryMutation,
  useSkipCardMutation,
  useStartScheduleEntryMutation,
  useStopRepeatRuleMutation,
  type SnapshotCard,
} from '@/services/api/generated';
import type { Confirmation } from '@/services/device/types';
import { useAppDispatch } from '@/store/hooks';
import { routineStarted } from '@/store/slices/learnerActivitySlice';

import type { DayEntry } from './dayEntries';
import { formatInlineDate } from '../scheduleText';

interface EntryActions {
  startEntry: () => Promise<void>;
  skipCard: (card: SnapshotCard) => Promise<void>;
  removeEntry: () => Promise<void>;
  stopRepeating: (ruleId: string) => Promise<void>;
  isStarting: boolean;
  isRunning: boolean;
  error: RequestError | null;
}

/** Runs one change to `entry` at a time. `onFinished` follows the changes whose result shows on the day's list. */
export function useEntryActions(entry: DayEntry, onFinished: () => void): EntryActions {
  const dispatch = useAppDispatch();
  const { learner, today } = useLearner();
  const { dialogs } = useAdapters();
  const [sendStart, { isLoading: isStarting }] = useStartScheduleEntryMutation();
  const [sendSkip] = useSkipCardMutation();
  const [sendCancel] = useCancelScheduleEntryMutation();
  const [sendStop] = useStopRepeatRuleMutation();
  const { id, title } = entry;
  const hasChecks = entry.completions.some(({ undone }) => !undone);

  const { runAction, isRunning, error } = useAction(
    async (sendRequest: () => Promise<unknown>, confirmation?: Confirmation) => {
      if (confirmation && !(await dialogs.requestConfirmation({ ...confirmation, isDestructive: true }))) return;
      await sendRequest();
    },
  );

  async function startEntry(): Promise<void> {
    const request = sendStart({ id });
    // Without a linked phone, Learner mode runs on this one and needs no server.
    const canStartLocally = (await request).error?.code === 'network_error' && learner.device === null;
    if (canStartLocally) dispatch(routineStarted({ entryId: id, startedAt: Date.now() }));
    else await request.unwrap();
    onFinished();
  }

  return {
    startEntry: () => runAction(startEntry),
    skipCard: (card) =>
      runAction(() => sendSkip({ id, skipCardRequest: { card_id: card.id } }).unwrap(), {
        title: `Skip “${card.text}” today?`,
        message: 'The card is left out for the rest of today. Other days keep it.',
        confirmLabel: 'Skip',
      }),
    removeEntry: () =>
      runAction(() => sendCancel({ id }).unwrap().then(onFinished), {
        title: `Remove “${title}” from ${formatInlineDate(entry.date, today)}?`,
        message: `${hasChecks ? 'Its checks will no longer count in Progress. ' : ''}Other days stay as they are.`,
        confirmLabel: 'Remove',
      }),
    stopRepeating: (ruleId) =>
      runAction(() => sendStop({ id: ruleId }).unwrap().then(onFinished), {
        title: `Stop repeating “${title}”?`,
        message: 'It is removed from every day after today. Today and past days stay.',
        confirmLabel: 'Stop repeating',
      }),
    isStarting,
    isRunning,
    error,
  };
}
