import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch } from '@/store/hooks';
import { uploadHeldCompletions } from '@/store/thunks/completions';
import { resumeSync } from '@/store/thunks/syncEngine';

/** Syncs on foreground and on any network change. The request, not the reported state, decides whether the app is offline. */
export function useSyncTriggers(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    const networkSubscription = addNetworkStateListener(() => dispatch(resumeSync()));
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') dispatch(resumeSync());
      // Timers are suspended in the background, so a held check would wait for the next foreground.
      if (status === 'background') dispatch(uploadHeldCompletions());
    });
    return () => {
      networkSubscription.remove();
      appStateSubscription.remove();
    };
  }, [dispatch]);
}
