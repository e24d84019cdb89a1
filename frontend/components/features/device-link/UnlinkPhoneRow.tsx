import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import type { Action } from '@/hooks/useAction';

export function UnlinkPhoneRow({ action }: { action: Action<[]> }): ReactNode {
  return (
    <Row icon="unlink" label="Unlink phone" isDestructive isDisabled={action.isRunning} onPress={action.runAction} />
  );
}
