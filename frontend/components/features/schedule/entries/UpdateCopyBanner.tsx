import type { ReactNode } from 'react';

import { ErrorNotice } from '@/components/features/requests/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import { useRefreshScheduleEntryMutation } from '@/services/api/generated';

import { isRewardEarned, type ApprovedEntry } from './dayEntries';

export function UpdateCopyBanner({ entry }: { entry: ApprovedEntry }): ReactNode {
  const [refreshEntry] = useRefreshScheduleEntryMutation();
  const update = useAction(() => refreshEntry({ id: entry.id }).unwrap());
  if (!entry.can_update_snapshot || isRewardEarned(entry)) return null;
  return (
    <>
      <Notice
        icon="sync-circle"
        title={`“${entry.title}” was edited`}
        message="Today still has the earlier version. Checked cards stay checked."
        actions={[{ label: update.isRunning ? 'Updating…' : 'Update today’s copy', onPress: update.runAction }]}
      />
      <ErrorNotice error={update.error} />
    </>
  );
}
