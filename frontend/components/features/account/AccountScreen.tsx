import { useState, type ReactNode } from 'react';

import { AboutRows } from '@/components/features/about/AboutRows';
import { EmailVerification } from '@/components/features/auth/EmailVerification';
import { OfflineNotice } from '@/components/features/requests/OfflineNotice';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SheetRow } from '@/components/ui/SheetRow';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/store/hooks';
import { selectActiveAccount } from '@/store/selectors';

import { AccountCard } from './AccountCard';
import { ChangePasswordSheet } from './ChangePasswordSheet';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { DisplayNameSheet } from './DisplayNameSheet';
import { useSignOut } from './useSignOut';

export function AccountScreen(): ReactNode {
  const account = useAppSelector(selectActiveAccount);
  const signOutAction = useSignOut();
  const [passwordStatus, setPasswordStatus] = useState<'idle' | 'editing' | 'saved'>('idle');

  // Signing out clears the account before this route unmounts.
  if (!account) return null;
  const passwordLabel = account.has_password ? 'Change password' : 'Set a password';
  return (
    <ScrollScreen header={<ScreenHeader />}>
      <Text role="heading" variant="title">
        Account
      </Text>
      <OfflineNotice />
      <AccountCard account={account} />
      <EmailVerification />
      <RowGroup>
        <SheetRow icon="person" label="Change name" SheetComponent={DisplayNameSheet} />
        <Row icon="key" label={passwordLabel} onPress={() => setPasswordStatus('editing')} />
      </RowGroup>
      {passwordStatus === 'saved' && <Notice tone="success" message="Your new password is saved." />}
      <AboutRows />
      <RowGroup>
        <Row
          icon="log-out"
          label="Sign out"
          trailing={null}
          isDisabled={signOutAction.isRunning}
          onPress={signOutAction.runAction}
        />
        <SheetRow icon="trash" label="Delete account" isDestructive SheetComponent={DeleteAccountSheet} />
      </RowGroup>
      {passwordStatus === 'editing' && (
        <ChangePasswordSheet
          title={passwordLabel}
          account={account}
          onSaved={() => setPasswordStatus('saved')}
          onClose={() => setPasswordStatus('idle')}
        />
      )}
    </ScrollScreen>
  );
}
