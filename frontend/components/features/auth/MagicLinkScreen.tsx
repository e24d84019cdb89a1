import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useState, type ReactNode } from 'react';

import { QueryPlaceholder } from '@/components/features/requests/QueryPlaceholder';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { useRedeemMagicLinkMutation, type Session } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { startAccountSession } from '@/store/thunks/session';

import { PasswordResetStep } from './PasswordResetStep';

/** Redeems the token of a `pictostep://magic-link` deep link. */
export function MagicLinkScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { token = '', next } = useLocalSearchParams<{ token?: string; next?: string }>();
  const isPasswordReset = next === 'new-password';
  const [redeemMagicLink, { error, isLoading }] = useRedeemMagicLinkMutation();
  const [resetSession, setResetSession] = useState<Session | null>(null);

  const redeemToken = useCallback(async () => {
    const { data: session } = await redeemMagicLink({ redeemMagicLinkRequest: { token } });
    if (!session) return;
    if (isPasswordReset) setResetSession(session);
    else dispatch(startAccountSession(session));
  }, [dispatch, isPasswordReset, redeemMagicLink, token]);

  useEffect(() => void redeemToken(), [redeemToken]);

  function renderStatus(): ReactNode {
    if (!error) return <EmptyState symbolId="envelope" title="Signing you in…" message="This takes a moment." />;
    // A link that lost its token is a validation_error.
    if (error.code !== 'code_expired' && error.code !== 'validation_error') {
      return <QueryPlaceholder query={{ error, isFetching: isLoading, refetch: redeemToken }} />;
    }
    return (
      <EmptyState
        symbolId="hourglass-not-done"
        title="This link has expired"
        message="A link works once, for 10 minutes, and only from the newest email."
        action={{
          label: 'Get a new link',
          onPress: () => router.replace(isPasswordReset ? '/forgot-password' : '/email-sign-in'),
        }}
      />
    );
  }

  if (resetSession) return <PasswordResetStep session={resetSession} />;
  return <ScrollScreen header={<ScreenHeader />}>{renderStatus()}</ScrollScreen>;
}
