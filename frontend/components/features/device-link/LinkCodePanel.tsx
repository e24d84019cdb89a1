import { useCallback, useEffect, type ReactNode } from 'react';

import { AccessCodeCard } from '@/components/features/access-codes/AccessCodeCard';
import { ExpiryLabel } from '@/components/features/access-codes/ExpiryLabel';
import { useLearner } from '@/components/features/learners/useLearner';
import { QueryPlaceholder } from '@/components/features/requests/QueryPlaceholder';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { NumberedSteps } from '@/components/ui/NumberedSteps';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { useCreateLinkMutation } from '@/services/api/generated';
import { useAppSelector } from '@/store/hooks';
import { selectIsOffline } from '@/store/selectors';

import { formatCountdown, getRemainingSeconds } from './countdown';
import { PairingPicture } from './PhonePictures';

const URGENT_SECONDS = 60;
const STEPS = [
  'Open Pictostep. Sign out if someone is signed in.',
  'Tap “This is the learner phone”.',
  'Type the code.',
];

/** Issues a pairing code when it mounts, and shows it until it expires. */
export function LinkCodePanel(): ReactNode {
  const { learner } = useLearner();
  const isOffline = useAppSelector(selectIsOffline);
  const now = useNow(1000);
  const [createLink, { data: issuedCode, error, isLoading, startedTimeStamp = now }] = useCreateLinkMutation();
  const issueCode = useCallback(
    () => void createLink({ issueCodeRequest: { learner_id: learner.id } }),
    [createLink, learner.id],
  );
  const remainingSeconds =
    issuedCode &&
    getRemainingSeconds({ durationSeconds: issuedCode.expires_in_seconds, startedAt: startedTimeStamp, now });

  useEffect(issueCode, [issueCode]);

  if (error) return <QueryPlaceholder query={{ error, isFetching: isLoading, refetch: issueCode }} />;
  if (remainingSeconds === 0) {
    return (
      <EmptyState
        symbolId="hourglass-not-done"
        title="Code expired"
        message="A code works for 10 minutes. Get a new one when the learner phone is ready."
        action={{ label: 'Get a new code', icon: 'refresh', onPress: issueCode }}
      />
    );
  }
  return (
    <>
      {learner.device ? (
        <Notice
          tone="warning"
          title="This replaces the linked phone"
          message="The old phone keeps working until this code is typed on the new one."
        />
      ) : (
        <PairingPicture avatar={learner.avatar} />
      )}
      <AccessCodeCard label="Link code" code={issuedCode?.code}>
        {remainingSeconds === undefined ? (
          <ExpiryLabel text="Getting a code…" />
        ) : (
          <ExpiryLabel
            text={`Expires in ${formatCountdown(remainingSeconds)}`}
            isUrgent={remainingSeconds <= URGENT_SECONDS}
          />
        )}
      </AccessCodeCard>
      <SectionTitle>{`On ${learner.nickname}’s phone or tablet`}</SectionTitle>
      <NumberedSteps steps={STEPS} />
      {isOffline ? (
        <Notice
          tone="warning"
          icon="cloud-offline"
          message="You’re offline. The code still works, and this screen will update when you’re back online."
        />
      ) : (
        <Text variant="caption" color="textSecondary" isCentered>
          This screen changes as soon as the phone is linked.
        </Text>
      )}
      <Button label="Get a new code" variant="plain" icon="refresh" isDisabled={isLoading} onPress={issueCode} />
    </>
  );
}
