import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls the memoized `callback` on mount and on each return to the foreground. */
export function useForegroundEffect(callback: () => void): void {
  useEffect(() => {
    callback();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') callback();
    });
    return () => subscription.remove();
  }, [callback]);
}
