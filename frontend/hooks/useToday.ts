import { useEffect, useRef } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { resumeSync } from '@/store/thunks/syncEngine';
import { getZonedDate } from '@/utils/dates';

import { useNow } from './useNow';

/** Returns today's date in `timeZone`, and syncs when it changes. */
export function useToday(timeZone: string): string {
  const dispatch = useAppDispatch();
  const today = getZonedDate(useNow(), timeZone);
  const syncedDate = useRef(today);

  useEffect(() => {
    if (syncedDate.current !== today) dispatch(resumeSync());
    syncedDate.current = today;
  }, [dispatch, today]);

  return today;
}
