import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { SubmitButton } from '@/components/features/requests/SubmitButton';
import { Sheet } from '@/components/layout/Sheet';
import { AVATAR_SYMBOL_IDS } from '@/components/ui/Avatar';
import { useFormDraft } from '@/hooks/useFormDraft';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useCreateLearnerMutation, type LearnerSummary } from '@/services/api/generated';
import { getDeviceTimeZone } from '@/utils/dates';

import { LearnerProfileFields, learnerProfileSchema } from './LearnerProfileFields';

const DEFAULT_AVATAR = 'fox';
const draftSchema = z.object({ id: z.string(), nickname: z.string(), avatar: z.string() });

type LearnerDraft = z.infer<typeof draftSchema>;

/** A draft whose ID is in `learners` was created by a request whose response was lost, so it is not restored. */
function getInitialDraft(restoredDraft: LearnerDraft | undefined, learners: LearnerSummary[]): LearnerDraft {
  if (restoredDraft && !learners.some(({ id }) => id === restoredDraft.id)) return restoredDraft;
  const unusedAvatar = AVATAR_SYMBOL_IDS.find((symbolId) => !learners.some(({ avatar }) => avatar === symbolId));
  return { id: randomUUID(), nickname: '', avatar: unusedAvatar ?? DEFAULT_AVATAR };
}

interface AddLearnerSheetProps {
  learners: LearnerSummary[];
  onClose: () => void;
}

export function AddLearnerSheet({ learners, onClose }: AddLearnerSheetProps): ReactNode {
  const [createLearner] = useCreateLearnerMutation();
  const { restoredValues, saveDraft, discardDraft } = useFormDraft('new-learner', draftSchema);
  const [{ id, ...defaultValues }] = useState(() => getInitialDraft(restoredValues, learners));
  const form = useForm({ resolver: standardSchemaResolver(learnerProfileSchema), defaultValues });

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => saveDraft({ id, ...values }) }),
    [form, id, saveDraft],
  );

  const submission = useFormSubmit(form, async (profile) => {
    await createLearner({ createLearnerRequest: { id, ...profile, time_zone: getDeviceTimeZone() } }).unwrap();
    discardDraft();
    onClose();
  });

  return (
    <Sheet title="Add a learner" onClose={onClose} footer={<SubmitButton label="Add learner" action={submission} />}>
      <LearnerProfileFields control={form.control} />
    </Sheet>
  );
}
