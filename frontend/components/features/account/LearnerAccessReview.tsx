import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UnlinkPhoneRow } from '@/components/features/device-link/UnlinkPhoneRow';
import { useUnlinkPhone } from '@/components/features/device-link/useUnlinkPhone';
import { LearnerContext, useLearner } from '@/components/features/learners/useLearner';
import { MemberCard } from '@/components/features/members/MemberCard';
import { useMemberRemoval } from '@/components/features/members/useMemberRemoval';
import { ErrorNotice } from '@/components/features/requests/ErrorNotice';
import { QueryPlaceholder } from '@/components/features/requests/QueryPlaceholder';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { useToday } from '@/hooks/useToday';
import { useGetLearnerQuery, useListMembersQuery, type LearnerSummary, type Member } from '@/services/api/generated';
import { useAppSelector } from '@/store/hooks';
import { selectActiveAccount } from '@/store/selectors';
import { formatDate, getZonedDate } from '@/utils/dates';

function AccessList({ members }: { members: Member[] }): ReactNode {
  const { role, device, time_zone } = useLearner().learner;
  const accountId = useAppSelector(selectActiveAccount)?.id;
  const otherMembers = members.filter(({ user_id }) => user_id !== accountId);
  const removal = useMemberRemoval();
  const unlinking = useUnlinkPhone();

  if (otherMembers.length === 0 && !device) {
    return (
      <RowGroup>
        <Row icon="person" label="Only you" description="No other members and no linked phone." />
      </RowGroup>
    );
  }
  return (
    <>
      {otherMembers.map((member) => (
        <MemberCard
          key={member.user_id}
          member={member}
          isCurrentUser={false}
          onRemove={role === 'owner' ? () => removal.runAction(member) : undefined}
        />
      ))}
      {device && (
        <RowGroup>
          <Row
            icon="phone-portrait-outline"
            label="Learner phone"
            description={`Linked on ${formatDate(getZonedDate(device.linked_at, time_zone), 'MMM d, yyyy')}`}
          />
          <UnlinkPhoneRow action={unlinking} />
        </RowGroup>
      )}
      <ErrorNotice error={removal.error ?? unlinking.error} />
    </>
  );
}

/** Lists everyone else with access to a learner, with the actions that remove them. */
export function LearnerAccessReview({ summary }: { summary: LearnerSummary }): ReactNode {
  const learnerQuery = useGetLearnerQuery({ id: summary.id });
  const membersQuery = useListMembersQuery({ id: summary.id });
  const today = useToday(summary.time_zone);

  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Avatar symbolId={summary.avatar} size={36} />
        <Text role="heading" variant="subheading" style={styles.nickname}>
          {summary.nickname}
        </Text>
      </View>
      {learnerQuery.data && membersQuery.data ? (
        <LearnerContext value={{ learner: learnerQuery.data, today }}>
          <AccessList members={membersQuery.data} />
        </LearnerContext>
      ) : (
        <QueryPlaceholder query={learnerQuery.data ? membersQuery : learnerQuery} rowCount={1} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.gap, marginTop: spacing.small },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  nickname: { flex: 1 },
});
