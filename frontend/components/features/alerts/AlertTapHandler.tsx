import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { useAppSelector } from '@/store/hooks';
import { selectAppMode } from '@/store/selectors';

/** Opens the learner's Progress for a tapped alert. Outside caregiver mode the tap is discarded, so the lock holds. */
export function AlertTapHandler(): null {
  const { notifications } = useAdapters();
  const isCaregiverMode = useAppSelector(selectAppMode) === 'caregiver';
  // The start redirect would replace the screen opened by a tap that launched the app.
  const isRedirecting = usePathname() === '/';

  useEffect(() => {
    if (isRedirecting) return;
    return notifications.addTapListener((learnerId) => {
      if (isCaregiverMode) router.navigate(`/learner/${learnerId}/progress`);
    });
  }, [notifications, isCaregiverMode, isRedirecting]);

  return null;
}
