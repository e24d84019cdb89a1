import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { randomUUID } from 'expo-crypto';
import { router, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { useLearner } from '@/components/features/learners/useLearner';
import { useAction } from '@/hooks/useAction';
import { useFormDraft } from '@/hooks/useFormDraft';
import type { RequestError } from '@/services/api/errors';
import { useCreateRoutineMutation, useGenerateStepsMutation, type Routine } from '@/services/api/generated';

import { isSameCard } from '../editor/routineContent';
import { useLeaveGuard } from '../useLeaveGuard';
import {
  createEmptyValues,
  hasInput,
  newRoutineDraftSchema,
  newRoutineSchema,
  type NewRoutineValues,
} from './newRoutineForm';

const TEXT_FIELD_NAMES = ['title', 'situation_text', 'reward.text'] as const;

type CardSource = 'generated' | 'manual';

interface RoutineCreation {
  form: UseFormReturn<NewRoutineValues>;
  values: NewRoutineValues;
  /** Creates the draft from the validated form, then opens it in the editor. */
  submitRoutine: (cardSource: CardSource) => Promise<void>;
  /** The argument of the running `submitRoutine` call. */
  pendingSource: CardSource | null;
  error: RequestError | null;
}

/** The server ignores a repeated create once the draft has cards or is archived. */
function isUpdateIgnored(routine: Routine, request: NewRoutineValues): boolean {
  const isUpToDate =
    routine.title === request.title.trim() &&
    routine.situation_text === request.situation_text.trim() &&
    isSameCard(routine.reward, request.reward);
  return routine.is_archived || (routine.cards.length > 0 && !isUpToDate);
}

export function useRoutineCreation(): RoutineCreation {
  const { learner } = useLearner();
  const navigation = useNavigation();
  const [createRoutine] = useCreateRoutineMutation();
  const [generateSteps] = useGenerateStepsMutation();
  const { restoredValues, saveDraft, discardDraft } = useFormDraft(`new-routine.${learner.id}`, newRoutineDraftSchema);
  const [defaultValues] = useState(() => restoredValues ?? createEmptyValues(randomUUID()));
  const form = useForm({ resolver: standardSchemaResolver(newRoutineSchema), defaultValues });
  const values = useWatch({ control: form.control, compute: (currentValues: NewRoutineValues) => currentValues });
  const [lastSource, setLastSource] = useState<CardSource | null>(null);
  const { allowLeaving } = useLeaveGuard(hasInput(values), discardDraft);

  useEffect(() => (hasInput(values) ? saveDraft(values) : discardDraft()), [values, saveDraft, discardDraft]);

  // react-hook-form revalidates on change only after handleSubmit, and the two actions validate with trigger.
  useEffect(() => {
    const invalidNames = TEXT_FIELD_NAMES.filter((name) => form.getFieldState(name).invalid);
    if (invalidNames.length > 0) void form.trigger(invalidNames);
  }, [form, values]);

  async function createDraft(cardSource: CardSource): Promise<string> {
    const createRoutineRequest = {
      ...form.getValues(),
      ...(cardSource === 'manual' && { situation_text: '' }),
      learner_id: learner.id,
    };
    const routine = await createRoutine({ createRoutineRequest }).unwrap();
    if (!isUpdateIgnored(routine, createRoutineRequest)) return routine.id;
    const id = randomUUID();
    form.setValue('id', id);
    return (await createRoutine({ createRoutineRequest: { ...createRoutineRequest, id } }).unwrap()).id;
  }

  const submission = useAction(async (cardSource: CardSource) => {
    setLastSource(cardSource);
    const id = await createDraft(cardSource);
    if (cardSource === 'generated') await generateSteps({ id }).unwrap();
    // The caregiver can close the screen during a slow generation.
    if (!navigation.isFocused()) return;
    discardDraft();
    allowLeaving();
    router.replace(`/learner/${learner.id}/routine/${id}`);
  });

  return {
    form,
    values,
    submitRoutine: submission.runAction,
    pendingSource: submission.isRunning ? lastSource : null,
    error: submission.error,
  };
}
