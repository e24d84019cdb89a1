import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import { SheetRow } from '@/components/ui/SheetRow';

import { ContactSheet } from './ContactSheet';
import { CREDITS } from './credits';
import { DocumentSheet } from './DocumentSheet';
import { PrivacyPolicySheet, PrivacySummarySheet } from './PrivacySheets';

function CreditsSheet({ onClose }: { onClose: () => void }): ReactNode {
  return <DocumentSheet title="Picture credits" sections={CREDITS} onClose={onClose} />;
}

export function AboutRows(): ReactNode {
  return (
    <RowGroup title="Privacy and help">
      <SheetRow icon="shield-checkmark" label="Data and privacy" SheetComponent={PrivacySummarySheet} />
      <SheetRow icon="document-text" label="Privacy policy" SheetComponent={PrivacyPolicySheet} />
      <SheetRow icon="mail" label="Contact" SheetComponent={ContactSheet} />
      <SheetRow icon="images" label="Picture credits" SheetComponent={CreditsSheet} />
    </RowGroup>
  );
}
