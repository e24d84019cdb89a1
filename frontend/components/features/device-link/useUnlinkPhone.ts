import { useLearner } from '@/components/features/learners/useLearner';
import { useAction, type Action } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useUnsentChecksWarning } from '@/hooks/useUnsentChecksWarning';
import { useUnlinkDeviceMutation } from '@/services/api/generated';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnLinkedPhone } from '@/store/selectors';

/** Unlinks the open learner's phone after a confirmation. */
export function useUnlinkPhone(): Action<[]> {
  const { learner } = useLearner();
  const { dialogs } = useAdapters();
  const isOnLinkedPhone = useAppSelector(selectIsOnLinkedPhone);
  const confirmUnsentChecks = useUnsentChecksWarning();
  const [unlinkDevice] = useUnlinkDeviceMutation();

  return useAction(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: isOnLinkedPhone ? 'Unlink this phone?' : `Unlink ${learner.nickname}’s phone?`,
      message: `It will stop showing ${learner.nickname}’s cards. Routines and progress stay, and you can link it again with a new code.`,
      confirmLabel: 'Unlink',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (isOnLinkedPhone && !(await confirmUnsentChecks('Unlink anyway'))) return;
    await unlinkDevice({ id: learner.id }).unwrap();
  });
}
