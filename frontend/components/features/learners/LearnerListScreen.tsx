import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmailVerification } from '@/components/features/auth/EmailVerification';
import { OfflineNotice } from '@/components/features/requests/OfflineNotice';
import { QueryPlaceholder } from '@/components/features/requests/QueryPlaceholder';
import { ListScreen } from '@/components/layout/ListScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { useToday } from '@/hooks/useToday';
import { useListLearnersQuery } from '@/services/api/generated';
import { formatDate, getDeviceTimeZone, LONG_DATE_PATTERN } from '@/utils/dates';

import { AddLearnerSheet } from './AddLearnerSheet';
import { LearnerCard } from './LearnerCard';

/** No socket event marks the end of "Now: …" or midnight in a learner's time zone. */
const REFRESH_INTERVAL_MS = 5 * 60_000;

export function LearnerListScreen(): ReactNode {
  const query = useListLearnersQuery(undefined, { pollingInterval: REFRESH_INTERVAL_MS });
  const learners = query.data && [...query.data].sort((first, second) => first.nickname.localeCompare(second.nickname));
  const today = useToday(getDeviceTimeZone());
  const [isAdding, setIsAdding] = useState(false);
  const addAction = { label: 'Add a learner', icon: 'person-add', onPress: () => setIsAdding(true) } as const;

  return (
    <>
      <ListScreen
        header={
          <View style={styles.header}>
            <IconButton label="Account" icon="person-outline" onPress={() => router.navigate('/account')} />
          </View>
        }
        data={learners}
        renderItem={({ item }) => <LearnerCard learner={item} />}
        onRefresh={query.refetch}
        ListHeaderComponent={
          <>
            <View style={styles.title}>
              <Text role="heading" variant="title">
                Learners
              </Text>
              <Text variant="rowLight" color="textSecondary">
                {formatDate(today, LONG_DATE_PATTERN)}
              </Text>
            </View>
            {learners && <OfflineNotice />}
          </>
        }
        ListEmptyComponent={
          learners ? (
            <EmptyState
              symbolId="seedling"
              title="Who are the cards for?"
              message="Add the person who will follow them. A nickname is all you need."
              action={addAction}
            />
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
        ListFooterComponent={
          learners && (
            <View style={styles.footer}>
              <RowGroup>
                {learners.length > 0 && <Row {...addAction} />}
                <Row icon="key" label="Join by code" onPress={() => router.navigate('/join')} />
              </RowGroup>
              <EmailVerification />
            </View>
          )
        }
      />
      {isAdding && <AddLearnerSheet learners={learners ?? []} onClose={() => setIsAdding(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-end' },
  title: { gap: 2, marginBottom: spacing.tiny },
  footer: { gap: spacing.gap, marginTop: spacing.gap },
});
