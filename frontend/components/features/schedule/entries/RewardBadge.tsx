import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';

export function RewardBadge(): ReactNode {
  return <Badge icon="star" label="Reward earned" />;
}
