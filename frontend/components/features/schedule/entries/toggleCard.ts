import { api } from '@/services/api/generated';
import { mergeCompletions } from '@/services/sync/completionQueue';
import { checkCard, undoCheck } from '@/store/thunks/completions';
import type { AppThunk } from '@/store/types';
import { getEntryProgress } from '@/utils/progress';

import type { ApprovedEntry } from './dayEntries';

/** Checks or unchecks a card through the completion queue, so that it works offline. */
export function toggleCard(learnerId: string, entry: ApprovedEntry, cardId: string): AppThunk {
  return (dispatch) => {
    // Two phones can check the same card; unchecking must undo each of those completions.
    const changedCompletions = entry.completions
      .filter(({ card_id, undone }) => card_id === cardId && !undone)
      .map((completion) => ({ ...completion, undone: true, scheduled_id: entry.id, heldUntil: 0 }));
    for (const completion of changedCompletions) dispatch(undoCheck(completion));

    if (changedCompletions.length === 0) {
      const { doneCount, totalCount } = getEntryProgress(entry.snapshot.cards, entry.completions);
      const isFinalCard = doneCount === totalCount - 1;
      changedCompletions.push(dispatch(checkCard({ entryId: entry.id, cardId, isFinalCard })));
    }

    // For a date outside the schedule cache, nothing else holds the change between its upload and the refetch.
    dispatch(
      api.util.updateQueryData('listSchedule', { learnerId, date: entry.date }, (listedEntries) => {
        const listedEntry = listedEntries.find(({ id }) => id === entry.id);
        if (listedEntry) listedEntry.completions = mergeCompletions(listedEntry.completions, changedCompletions);
      }),
    );
  };
}
