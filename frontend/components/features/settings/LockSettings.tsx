import { useState, type ReactNode } from 'react';

import { useLearner } from '@/components/features/learners/useLearner';
import { SetPinModal } from '@/components/features/pin/SetPinModal';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SheetRow } from '@/components/ui/SheetRow';

import { ScreenPinningSheet } from './ScreenPinningSheet';

export function LockSettings(): ReactNode {
  const { learner } = useLearner();
  const [pinStatus, setPinStatus] = useState<'idle' | 'editing' | 'saved'>('idle');
  return (
    <>
      <RowGroup title="Learner mode">
        <Row
          icon="lock-closed"
          label={learner.has_pin ? 'Change secret code' : 'Set secret code'}
          description="4 digits, to leave learner mode."
          onPress={() => setPinStatus('editing')}
        />
        <SheetRow
          icon="scan"
          label="Keep the app on screen"
          description="Guided Access and screen pinning."
          SheetComponent={ScreenPinningSheet}
        />
      </RowGroup>
      {pinStatus === 'saved' && <Notice tone="success" message="The secret code is saved." />}
      {pinStatus === 'editing' && (
        <SetPinModal learner={learner} onSaved={() => setPinStatus('saved')} onClose={() => setPinStatus('idle')} />
      )}
    </>
  );
}
