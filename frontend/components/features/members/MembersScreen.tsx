import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLearner } from '@/components/features/learners/useLearner';
import { ErrorNotice } from '@/components/features/requests/ErrorNotice';
import { OfflineNotice } from '@/components/features/requests/OfflineNotice';
import { QueryPlaceholder } from '@/components/features/requests/QueryPlaceholder';
import { ListScreen } from '@/components/layout/ListScreen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { useListMembersQuery, type Member } from '@/services/api/generated';
import { useAppSelector } from '@/store/hooks';
import { selectActiveAccount } from '@/store/selectors';

import { InviteSheet } from './InviteSheet';
import { MemberCard } from './MemberCard';
import { useMemberRemoval } from './useMemberRemoval';

export function MembersScreen(): ReactNode {
  const { learner } = useLearner();
  const accountId = useAppSelector(selectActiveAccount)?.id;
  const query = useListMembersQuery({ id: learner.id });
  const removal = useMemberRemoval();
  const [isInviting, setIsInviting] = useState(false);
  const members = query.currentData;
  const currentMember = members?.find(({ user_id }) => user_id === accountId);

  function renderMember(member: Member): ReactElement {
    const canRemove = learner.role === 'owner' && member.role !== 'owner';
    return (
      <MemberCard
        member={member}
        isCurrentUser={member === currentMember}
        onRemove={canRemove ? () => removal.runAction(member) : undefined}
      />
    );
  }

  const listHeader = (
    <>
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          Members
        </Text>
        <Text color="textSecondary">{`Everyone here can make ${learner.nickname}’s routines and follow the progress.`}</Text>
      </View>
      {members && <OfflineNotice />}
    </>
  );
  const listFooter =
    members?.length === 1 ? (
      <EmptyState
        symbolId="house-with-garden"
        title="Just you so far"
        message="Invite family or a teacher to use the same steps at home and at school."
      />
    ) : (
      <>
        <Text variant="caption" color="textSecondary" style={styles.footnote}>
          Only the owner can remove members or delete the learner.
        </Text>
        {currentMember?.role === 'co' && (
          <RowGroup>
            <Row
              icon="exit"
              label={`Leave ${learner.nickname}’s team`}
              isDestructive
              isDisabled={removal.isRunning}
              onPress={() => removal.runAction(currentMember)}
            />
          </RowGroup>
        )}
      </>
    );
  const footer = members && (
    <>
      <ErrorNotice error={removal.error} />
      <Button label="Invite" icon="person-add" onPress={() => setIsInviting(true)} />
    </>
  );

  return (
    <>
      <ListScreen
        header={<ScreenHeader />}
        footer={footer}
        data={members}
        keyExtractor={({ user_id }) => user_id}
        renderItem={({ item }) => renderMember(item)}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<QueryPlaceholder query={query} />}
        ListFooterComponent={members && listFooter}
        onRefresh={query.refetch}
      />
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.tiny, marginBottom: spacing.tiny },
  footnote: { paddingHorizontal: spacing.tiny },
});
