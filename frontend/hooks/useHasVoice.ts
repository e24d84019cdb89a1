import { useCallback, useState } from 'react';

import { useAdapters } from './useAdapters';
import { useForegroundEffect } from './useForegroundEffect';

/** Returns false once the phone reports no voice. It checks again on return from the system settings. */
export function useHasVoice(): boolean {
  const { speech } = useAdapters();
  const [hasVoice, setHasVoice] = useState(true);

  const checkVoice = useCallback(() => void speech.hasVoice().then(setHasVoice), [speech]);
  useForegroundEffect(checkVoice);

  return hasVoice;
}
