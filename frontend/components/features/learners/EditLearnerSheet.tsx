import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { EditSheet } from '@/components/features/requests/EditSheet';
import { useUpdateLearnerMutation } from '@/services/api/generated';

import { LearnerProfileFields, learnerProfileSchema } from './LearnerProfileFields';
import { useLearner } from './useLearner';

export function EditLearnerSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { id, nickname, avatar } = useLearner().learner;
  const [updateLearner] = useUpdateLearnerMutation();
  const form = useForm({ resolver: standardSchemaResolver(learnerProfileSchema), defaultValues: { nickname, avatar } });

  return (
    <EditSheet
      title="Nickname and picture"
      form={form}
      onSave={(profile) => updateLearner({ id, patchedUpdateLearnerRequest: profile }).unwrap()}
      onClose={onClose}
    >
      <LearnerProfileFields control={form.control} />
    </EditSheet>
  );
}
