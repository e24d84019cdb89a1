import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { useAppSelector } from '@/store/hooks';

import { WelcomeCards } from './WelcomeCards';

/** Below this window height, a smaller headline leaves room for the pictures. */
const COMPACT_WINDOW_HEIGHT = 700;

export function WelcomeScreen(): ReactNode {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  // The account stays stored after a 401, and a sign-out removes it.
  const isSessionExpired = useAppSelector((state) => state.session.account !== null);

  return (
    <ScrollScreen>
      <Text variant="heading" color="accent" style={styles.wordmark}>
        Pictostep
      </Text>
      {isSessionExpired && (
        <Notice tone="warning" icon="time" title="You were signed out" message="Sign in again to carry on." />
      )}
      <WelcomeCards />
      <View style={[styles.introduction, !isCompact && styles.spaciousIntroduction]}>
        <Text role="heading" variant={isCompact ? 'heading' : 'title'}>
          {'Every routine,\n'}
          <Text variant={isCompact ? 'heading' : 'title'} color="accent">
            one picture
          </Text>
          {isCompact ? ' at a time.' : '\nat a time.'}
        </Text>
        <Text color="textSecondary">
          Describe the task. Check the cards. Your learner follows them at their own pace.
        </Text>
      </View>
      <Button
        label="Create account"
        variant={isSessionExpired ? 'secondary' : 'primary'}
        onPress={() => router.navigate('/sign-up')}
      />
      <Button
        label="Sign in"
        variant={isSessionExpired ? 'primary' : 'secondary'}
        onPress={() => router.navigate('/sign-in')}
      />
      <Button
        label="This is the learner phone"
        variant="plain"
        icon="phone-portrait-outline"
        onPress={() => router.navigate('/learner-phone')}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  wordmark: { marginTop: spacing.gap },
  introduction: { gap: spacing.small },
  spaciousIntroduction: { gap: spacing.gap, marginBottom: spacing.card },
});
