import { useCallback, useState } from 'react';
import { useStore } from 'react-redux';
import type * as z from 'zod/mini';

import { formDraftDiscarded, formDraftSaved } from '@/store/slices/formDraftsSlice';
import type { RootState } from '@/store/types';

interface FormDraft<Values> {
  /** The draft that was stored when the component mounted. */
  restoredValues: Values | undefined;
  saveDraft: (values: Values) => void;
  discardDraft: () => void;
}

/** Keeps unsent input across restarts. `schema` describes the shape only, since a draft can hold invalid text. */
export function useFormDraft<Values>(key: string, schema: z.ZodMiniType<Values>): FormDraft<Values> {
  const store = useStore<RootState>();
  const [restoredValues] = useState(() => schema.safeParse(store.getState().formDrafts.valuesByKey[key]).data);

  // Parsing copies the values; the store freezes what it is given, and react-hook-form mutates its own.
  const saveDraft = useCallback(
    (values: Values) => void store.dispatch(formDraftSaved({ key, values: schema.parse(values) })),
    [store, key, schema],
  );
  const discardDraft = useCallback(() => void store.dispatch(formDraftDiscarded(key)), [store, key]);

  return { restoredValues, saveDraft, discardDraft };
}
