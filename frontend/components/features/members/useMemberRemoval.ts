import { router } from 'expo-router';

import { useLearner } from '@/components/features/learners/useLearner';
import { useAction, type Action } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useRemoveMemberMutation, type Member } from '@/services/api/generated';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectActiveAccount, selectIsOnLinkedPhone } from '@/store/selectors';
import { endTemporarySession } from '@/store/thunks/session';

import { getLeaveConfirmation, getRemovalConfirmation } from './memberTexts';

/** Removes a member of the open learner after a confirmation. Removing oneself also closes the learner. */
export function useMemberRemoval(): Action<[Member]> {
  const dispatch = useAppDispatch();
  const { learner } = useLearner();
  const { dialogs } = useAdapters();
  const accountId = useAppSelector(selectActiveAccount)?.id;
  const isOnLinkedPhone = useAppSelector(selectIsOnLinkedPhone);
  const [removeMember] = useRemoveMemberMutation();

  return useAction(async (member: Member) => {
    const isLeaving = member.user_id === accountId;
    const getConfirmation = isLeaving ? getLeaveConfirmation : getRemovalConfirmation;
    if (!(await dialogs.requestConfirmation(getConfirmation(member, learner.nickname)))) return;
    await removeMember({ id: learner.id, userId: member.user_id }).unwrap();
    if (!isLeaving) return;
    if (isOnLinkedPhone) await dispatch(endTemporarySession());
    else router.dismissTo('/learners');
  });
}
