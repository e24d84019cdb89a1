import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '@/components/layout/Screen';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';

interface AuthScreenProps extends Omit<ScreenProps, 'footer'> {
  title: string;
  description: string;
}

/** The frame of a sign-in step: a large title and one sentence above its form. */
export function AuthScreen({ title, description, header = <ScreenHeader />, children }: AuthScreenProps): ReactNode {
  return (
    <ScrollScreen header={header}>
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textSecondary">{description}</Text>
      </View>
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.small, marginBottom: spacing.small },
});
