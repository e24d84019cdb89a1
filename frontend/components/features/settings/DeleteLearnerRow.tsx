import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useLearner } from '@/components/features/learners/useLearner';
import { ErrorNotice } from '@/components/features/requests/ErrorNotice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useDeleteLearnerMutation } from '@/services/api/generated';
import { learnerCacheCleared } from '@/store/actions';
import { useAppDispatch } from '@/store/hooks';

export function DeleteLearnerRow(): ReactNode {
  const dispatch = useAppDispatch();
  const { id, nickname } = useLearner().learner;
  const { dialogs } = useAdapters();
  const [deleteLearner] = useDeleteLearnerMutation();

  const deletion = useAction(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete ${nickname}?`,
      message:
        'Their routines, photos and progress are deleted for every member, and a linked phone stops showing cards. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteLearner({ id }).unwrap();
    router.dismissTo('/learners');
    dispatch(learnerCacheCleared({ learnerId: id, isAccessRevoked: true }));
  });

  return (
    <>
      <ErrorNotice error={deletion.error} />
      <RowGroup>
        <Row
          icon="trash"
          label={`Delete ${nickname}`}
          isDestructive
          isDisabled={deletion.isRunning}
          onPress={deletion.runAction}
        />
      </RowGroup>
    </>
  );
}
