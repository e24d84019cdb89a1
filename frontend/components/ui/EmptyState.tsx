import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';

import { Button, type ButtonProps } from './Button';
import { SymbolImage } from './SymbolImage';
import { Text } from './Text';

interface EmptyStateProps {
  symbolId: string;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ symbolId, title, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.picture}>
        <SymbolImage symbolId={symbolId} size={72} />
      </View>
      <Text role="heading" variant="subheading" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingVertical: spacing.screen,
  },
  picture: {
    padding: 22,
    marginBottom: spacing.small,
    borderRadius: radius.round,
    backgroundColor: colors.pictureTile,
  },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.gap, paddingHorizontal: spacing.section },
}));
