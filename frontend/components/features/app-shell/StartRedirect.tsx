import { Redirect, type Href } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppSelector } from '@/store/hooks';
import { selectAppMode } from '@/store/selectors';
import type { RootState } from '@/store/types';

function selectStartPath(state: RootState): Href {
  const [lastLearnerId] = state.session.cachedLearnerIds;
  switch (selectAppMode(state)) {
    case 'signedOut':
      return '/welcome';
    case 'learner':
      return '/learner-mode';
    case 'securityReview':
      return '/security-review';
    case 'linkedReadOnly':
      return '/linked-home';
    case 'linkedEditing':
      return `/learner/${state.session.linkedLearnerId}/today`;
    case 'caregiver':
      return lastLearnerId === undefined ? '/learners' : `/learner/${lastLearnerId}/today`;
  }
}

export function StartRedirect(): ReactNode {
  return <Redirect href={useAppSelector(selectStartPath)} />;
}
