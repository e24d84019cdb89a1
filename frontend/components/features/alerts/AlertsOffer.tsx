import type { ReactNode } from 'react';

import { useLearner } from '@/components/features/learners/useLearner';
import { Notice } from '@/components/ui/Notice';
import { useListMembersQuery } from '@/services/api/generated';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectAppMode } from '@/store/selectors';
import { alertsToggled } from '@/store/slices/preferencesSlice';
import { enableAlerts } from '@/store/thunks/notifications';
import type { RootState } from '@/store/types';

function selectCanOfferAlerts(state: RootState): boolean {
  const { permission } = state.notifications;
  const isUnanswered = state.preferences.areAlertsEnabled === null;
  return selectAppMode(state) === 'caregiver' && isUnanswered && permission !== null && permission !== 'denied';
}

/** Offers alerts until it is answered, once a routine can be finished on another phone: a linked one or a member's. */
export function AlertsOffer(): ReactNode {
  const dispatch = useAppDispatch();
  const { learner } = useLearner();
  const canOfferAlerts = useAppSelector(selectCanOfferAlerts);
  const hasLinkedPhone = learner.device !== null;
  const { currentData: members = [] } = useListMembersQuery(
    { id: learner.id },
    { skip: !canOfferAlerts || hasLinkedPhone },
  );

  if (!canOfferAlerts || !(hasLinkedPhone || members.length > 1)) return null;
  return (
    <Notice
      icon="notifications"
      title={`Know when ${learner.nickname} is done`}
      message="Get an alert on this phone when a routine is finished."
      actions={[
        { label: 'Not now', onPress: () => dispatch(alertsToggled(false)) },
        { label: 'Turn on alerts', onPress: () => dispatch(enableAlerts()) },
      ]}
    />
  );
}
