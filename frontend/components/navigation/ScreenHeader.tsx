import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/layout';

/** Pops the current screen. A screen opened by a deep link has no history and goes to the start screen. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface ScreenHeaderProps {
  title?: string;
  dismissal?: 'back' | 'close';
  onDismiss?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  dismissal = 'back',
  onDismiss = navigateBack,
  trailing,
}: ScreenHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {dismissal === 'back' ? (
        <IconButton label="Back" icon="chevron-back" onPress={onDismiss} />
      ) : (
        <IconButton label="Close" icon="close" onPress={onDismiss} />
      )}
      {title !== undefined && (
        <Text
          role="heading"
          variant="row"
          isCentered
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.small },
  title: { flex: 1 },
  trailing: { minWidth: sizes.touchTarget, alignItems: 'flex-end' },
});
