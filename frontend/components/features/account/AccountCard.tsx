import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import type { Account } from '@/services/api/generated';

export function AccountCard({ account }: { account: Account }): ReactNode {
  return (
    <Surface style={styles.card}>
      <Text variant="subheading" style={styles.text}>
        {account.display_name}
      </Text>
      <Text color="textSecondary" style={styles.text}>
        {account.email}
      </Text>
      {account.is_email_verified && <Badge tone="success" icon="checkmark" label="Email confirmed" />}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', gap: spacing.tiny },
  text: { maxWidth: '100%' },
});
