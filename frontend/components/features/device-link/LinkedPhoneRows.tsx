import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useLearner } from '@/components/features/learners/useLearner';
import { ErrorNotice } from '@/components/features/requests/ErrorNotice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';

import { UnlinkPhoneRow } from './UnlinkPhoneRow';
import { useSyncStatus } from './useSyncStatus';
import { useUnlinkPhone } from './useUnlinkPhone';

/** The Settings group for the open learner's phone. */
export function LinkedPhoneRows(): ReactNode {
  const { learner } = useLearner();
  const syncStatus = useSyncStatus();
  const unlinking = useUnlinkPhone();

  return (
    <>
      <RowGroup title="Learner phone">
        <Row
          icon="phone-portrait-outline"
          label={syncStatus ? 'Linked phone' : 'Link learner phone'}
          description={syncStatus ? `Synced ${syncStatus.ageText}` : 'Show the cards on a second phone or tablet.'}
          onPress={() => router.navigate(`/learner/${learner.id}/link-phone`)}
        />
        {syncStatus && <UnlinkPhoneRow action={unlinking} />}
      </RowGroup>
      <ErrorNotice error={unlinking.error} />
    </>
  );
}
