import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useNavigationContainerRef } from 'expo-router';
import { useRef } from 'react';

import { DISCARD_CONFIRMATION } from '@/constants/confirmations';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';

/** Asks before any navigation removes a screen with unsaved input. After `allowLeaving`, it no longer asks. */
export function useLeaveGuard(hasUnsavedInput: boolean, onDiscard: () => void): { allowLeaving: () => void } {
  // The screen's own dispatch would set `action.source`, which makes a parent navigator ignore the action.
  const navigation = useNavigationContainerRef();
  const { dialogs } = useAdapters();
  const isLeavingAllowed = useRef(false);

  const confirmation = useAction(async (action: NavigationAction) => {
    if (!(await dialogs.requestConfirmation(DISCARD_CONFIRMATION))) return;
    onDiscard();
    navigation.dispatch(action);
  });

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isLeavingAllowed.current) navigation.dispatch(action);
    else void confirmation.runAction(action);
  });

  return { allowLeaving: () => void (isLeavingAllowed.current = true) };
}
