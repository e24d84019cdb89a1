import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useAppSelector } from '@/store/hooks';
import { selectIsOffline } from '@/store/selectors';

export function OfflineNotice(): ReactNode {
  if (!useAppSelector(selectIsOffline)) return null;
  return (
    <Notice tone="warning" icon="cloud-offline" message="You’re offline. This is what was last saved on this phone." />
  );
}
