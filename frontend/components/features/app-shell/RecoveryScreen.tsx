import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { EmptyState } from '@/components/ui/EmptyState';

/** Shown after a render error. Its only action renders the current mode again, so the lock holds. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ScrollScreen>
      <EmptyState
        symbolId="toolbox"
        title="Let’s open that again"
        message="Everything is saved."
        action={{ label: 'Open again', icon: 'refresh', variant: 'success', onPress: retry }}
      />
    </ScrollScreen>
  );
}
