import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns epoch milliseconds, refreshed at each multiple of `intervalMs` and on app state changes. */
export function useNow(intervalMs = 60_000): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleRefresh(): void {
      timer = setTimeout(refreshNow, intervalMs - (Date.now() % intervalMs));
    }
    function refreshNow(): void {
      clearTimeout(timer);
      setNow(Date.now());
      scheduleRefresh();
    }
    scheduleRefresh();
    const subscription = AppState.addEventListener('change', refreshNow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return now;
}
