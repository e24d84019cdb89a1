import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AboutRows } from '@/components/features/about/AboutRows';
import { AlertsRow } from '@/components/features/alerts/AlertsRow';
import { LinkedPhoneRows } from '@/components/features/device-link/LinkedPhoneRows';
import { EditLearnerSheet } from '@/components/features/learners/EditLearnerSheet';
import { LearnerHeader } from '@/components/features/learners/LearnerHeader';
import { useLearner } from '@/components/features/learners/useLearner';
import { OfflineNotice } from '@/components/features/requests/OfflineNotice';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SheetRow } from '@/components/ui/SheetRow';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/store/hooks';
import { selectAppMode } from '@/store/selectors';

import { DeleteLearnerRow } from './DeleteLearnerRow';
import { LockSettings } from './LockSettings';
import { FeedbackSettings, VoiceSettings } from './SoundSettings';
import { formatTimeZoneName } from './time-zone/timeZones';
import { TimeZoneSheet } from './time-zone/TimeZoneSheet';

export function SettingsScreen(): ReactNode {
  const { learner } = useLearner();
  const isCaregiverPhone = useAppSelector(selectAppMode) === 'caregiver';

  return (
    <ScrollScreen header={<LearnerHeader learner={learner} />}>
      <Text role="heading" variant="title">
        Settings
      </Text>
      <OfflineNotice />
      <RowGroup>
        <SheetRow icon="happy" label="Nickname and picture" SheetComponent={EditLearnerSheet} />
        <SheetRow
          icon="earth"
          label="Time zone"
          value={formatTimeZoneName(learner.time_zone)}
          SheetComponent={TimeZoneSheet}
        />
      </RowGroup>
      <LockSettings />
      <VoiceSettings />
      <FeedbackSettings />
      <LinkedPhoneRows />
      <RowGroup title="Caregivers">
        <Row
          icon="people"
          label="Members"
          description="Invite family and teachers."
          onPress={() => router.navigate(`/learner/${learner.id}/members`)}
        />
        <AlertsRow />
        {isCaregiverPhone && (
          <Row
            icon="person-circle"
            label="Your account"
            description="Name, password, sign out or delete."
            onPress={() => router.navigate('/account')}
          />
        )}
      </RowGroup>
      <AboutRows />
      {isCaregiverPhone && learner.role === 'owner' && <DeleteLearnerRow />}
    </ScrollScreen>
  );
}
