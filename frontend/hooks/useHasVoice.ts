import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from './useAdapters';

/** Returns false once the phone reports no voice. It checks again on return from the system settings. */
export function useHasVoice(): boolean {
  const { speech } = useAdapters();
  const [hasVoice, setHasVoice] = useState(true);

  useEffect(() => {
    const checkVoice = (): void => void speech.hasVoice().then(setHasVoice);
    checkVoice();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') checkVoice();
    });
    return () => subscription.remove();
  }, [speech]);

  return hasVoice;
}
