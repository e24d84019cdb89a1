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
import { useCreateLearnerMutation } from '@/services/api/generated';
import { getDeviceTimeZone } from '@/utils/dates';

import { LearnerProfileFields, learnerProfileSchema } from './LearnerProfileFields';

const DEFAULT_AVATAR = 'fox';
const draftSchema = z.object({ nickname: z.string(), avatar: z.string() });

interface AddLearnerSheetProps {
  /** The form preselects an avatar that is not among these. */
  usedAvatars: string[];
  onClose: () => void;
}

export function AddLearnerSheet({ usedAvatars, onClose }: AddLearnerSheetProps): ReactNode {
  const [createLearner] = useCreateLearnerMutation();
  const [id] = useState(() => randomUUID());
  const { restoredValues, saveDraft, discardDraft } = useFormDraft('newLearner', draftSchema);
  const form = useForm({
    resolver: standardSchemaResolver(learnerProfileSchema),
    defaultValues: restoredValues ?? {
      nickname: '',
      avatar: AVATAR_SYMBOL_IDS.find((symbolId) => !usedAvatars.includes(symbolId)) ?? DEFAULT_AVATAR,
    },
  });

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => saveDraft(values) }),
    [form, saveDraft],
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
