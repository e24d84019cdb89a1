import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AuthScreen } from '@/components/features/auth/AuthScreen';
import { NewPasswordForm } from '@/components/features/auth/forms/NewPasswordForm';
import { OfflineNotice } from '@/components/features/requests/OfflineNotice';
import { QueryPlaceholder } from '@/components/features/requests/QueryPlaceholder';
import { ListScreen } from '@/components/layout/ListScreen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/layout';
import { useChangePasswordMutation, useListLearnersQuery } from '@/services/api/generated';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectActiveAccount } from '@/store/selectors';
import { securityReviewFinished } from '@/store/slices/sessionSlice';

import { LearnerAccessReview } from './LearnerAccessReview';
import { useSignOut } from './useSignOut';

function StepHeader({ stepNumber }: { stepNumber: 1 | 2 }): ReactNode {
  return (
    <View style={styles.header}>
      <Badge tone="info" icon="shield-checkmark" label={`Safety check · Step ${stepNumber} of 2`} />
    </View>
  );
}

function PasswordStep(): ReactNode {
  const [changePassword] = useChangePasswordMutation();
  const signOutAction = useSignOut();
  return (
    <AuthScreen
      header={<StepHeader stepNumber={1} />}
      title="New password"
      description="This email wasn’t confirmed until now, so someone else could have made this account. To be safe, we removed its password and signed out other phones."
    >
      <NewPasswordForm onSubmit={(changePasswordRequest) => changePassword({ changePasswordRequest }).unwrap()} />
      <Button label="Sign out" variant="plain" isLoading={signOutAction.isRunning} onPress={signOutAction.runAction} />
    </AuthScreen>
  );
}

function AccessStep(): ReactNode {
  const dispatch = useAppDispatch();
  const query = useListLearnersQuery();
  const confirmLabel = query.data?.length === 0 ? 'Continue' : 'Looks right';
  return (
    <ListScreen
      header={<StepHeader stepNumber={2} />}
      footer={query.data && <Button label={confirmLabel} onPress={() => dispatch(securityReviewFinished())} />}
      data={query.data}
      renderItem={({ item }) => <LearnerAccessReview summary={item} />}
      onRefresh={query.refetch}
      ListHeaderComponent={
        <>
          <Text role="heading" variant="title">
            Who has access
          </Text>
          <Text color="textSecondary">Remove any person or phone that you don’t know.</Text>
          {query.data && <OfflineNotice />}
        </>
      }
      ListEmptyComponent={
        query.data ? (
          <EmptyState
            symbolId="locked"
            title="Only you"
            message="This account has no learners, members or linked phones."
          />
        ) : (
          <QueryPlaceholder query={query} />
        )
      }
    />
  );
}

/** Follows the first magic link to an unverified address, which revokes the account's password. */
export function SecurityReviewScreen(): ReactNode {
  return useAppSelector(selectActiveAccount)?.has_password ? <AccessStep /> : <PasswordStep />;
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
});
