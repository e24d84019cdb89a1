import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { QueryPlaceholder } from '@/components/features/requests/QueryPlaceholder';
import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { CopyButton } from '@/components/ui/CopyButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import { useGetServerInfoQuery } from '@/services/api/generated';

import { describeContact } from './privacyTexts';

function ContactActions({ email }: { email: string }): ReactNode {
  const mailApp = useAction(() => Linking.openURL(`mailto:${email}`));
  return (
    <>
      {mailApp.error && <Notice tone="error" message="This phone has no email app. Copy the address instead." />}
      <Button label="Write an email" icon="mail" onPress={mailApp.runAction} />
      <CopyButton label="Copy address" text={email} />
    </>
  );
}

export function ContactSheet({ onClose }: { onClose: () => void }): ReactNode {
  const query = useGetServerInfoQuery();
  const email = query.data?.contact_email;
  return (
    <Sheet title="Contact" onClose={onClose} footer={email && <ContactActions email={email} />}>
      {query.data ? (
        <EmptyState symbolId="envelope" title="Have a question?" message={describeContact(query.data)} />
      ) : (
        <QueryPlaceholder query={query} rowCount={1} />
      )}
    </Sheet>
  );
}
