import { useCallback, useEffect, type ReactNode } from 'react';

import { AccessCodeCard } from '@/components/features/access-codes/AccessCodeCard';
import { formatCode } from '@/components/features/access-codes/accessCodes';
import { ExpiryLabel } from '@/components/features/access-codes/ExpiryLabel';
import { useLearner } from '@/components/features/learners/useLearner';
import { QueryPlaceholder } from '@/components/features/requests/QueryPlaceholder';
import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { CopyButton } from '@/components/ui/CopyButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useCreateInviteMutation, type IssuedCode } from '@/services/api/generated';

import { formatInvitation, formatInviteLifetime } from './memberTexts';

/** Issues a new single-use invite code each time it opens. */
export function InviteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { learner } = useLearner();
  const { dialogs } = useAdapters();
  const [createInvite, { data: invite, error, isLoading }] = useCreateInviteMutation();
  const issueCode = useCallback(
    () => void createInvite({ issueCodeRequest: { learner_id: learner.id } }),
    [createInvite, learner.id],
  );
  const sharing = useAction((issuedCode: IssuedCode) =>
    dialogs.shareText(formatInvitation(issuedCode, learner.nickname)),
  );

  useEffect(issueCode, [issueCode]);

  return (
    <Sheet title="Invite a member" onClose={onClose}>
      {error ? (
        <QueryPlaceholder query={{ error, isFetching: isLoading, refetch: issueCode }} />
      ) : (
        <>
          <AccessCodeCard label="Invite code" code={invite?.code}>
            <ExpiryLabel text={invite ? `Works once, for ${formatInviteLifetime(invite)}` : 'Getting a code…'} />
          </AccessCodeCard>
          <Text variant="caption" color="textSecondary" isCentered>
            {`They sign in and tap “Join by code”. Anyone with this code can see and edit ${learner.nickname}’s routines.`}
          </Text>
          {sharing.error && <Notice tone="error" message="Sharing didn’t open. Copy the code instead." />}
          <Button
            label="Share invite"
            icon="share-outline"
            isDisabled={!invite}
            onPress={() => invite && sharing.runAction(invite)}
          />
          <CopyButton label="Copy code" text={invite ? formatCode(invite.code) : ''} />
        </>
      )}
    </Sheet>
  );
}
