import type { ReactNode } from 'react';

import { useGetServerInfoQuery } from '@/services/api/generated';

import { DocumentSheet } from './DocumentSheet';
import { getPrivacyPolicy, getPrivacySummary } from './privacyTexts';

export function PrivacySummarySheet({ onClose }: { onClose: () => void }): ReactNode {
  const { data: serverInfo } = useGetServerInfoQuery();
  return <DocumentSheet title="Data and privacy" sections={getPrivacySummary(serverInfo)} onClose={onClose} />;
}

export function PrivacyPolicySheet({ onClose }: { onClose: () => void }): ReactNode {
  const { data: serverInfo } = useGetServerInfoQuery();
  return <DocumentSheet title="Privacy policy" sections={getPrivacyPolicy(serverInfo)} onClose={onClose} />;
}
