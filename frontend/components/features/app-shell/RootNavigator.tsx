import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Dimensions, Platform, useColorScheme } from 'react-native';

import { AlertDelivery } from '@/components/features/alerts/AlertDelivery';
import { AlertTapHandler } from '@/components/features/alerts/AlertTapHandler';
import { LinkedPhoneLock } from '@/components/features/learner-phone/LinkedPhoneLock';
import { sizes } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { useAppSelector } from '@/store/hooks';
import { selectAppMode } from '@/store/selectors';

import { useSyncTriggers } from './useSyncTriggers';

const { width: screenWidth, height: screenHeight } = Dimensions.get('screen');
const isAndroidTablet = Platform.OS === 'android' && Math.min(screenWidth, screenHeight) >= sizes.tabletMinSide;
// The portrait lock in app.json exempts iPads but not Android tablets.
const orientation = isAndroidTablet ? 'default' : undefined;

/** Mounts only the routes of the current mode. When the mode changes, `index` redirects to its first screen. */
export function RootNavigator(): ReactNode {
  const mode = useAppSelector(selectAppMode);
  const { background } = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  useSyncTriggers();

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <StatusBar style="auto" />
      <LinkedPhoneLock>
        <Stack screenOptions={{ headerShown: false, orientation }}>
          <Stack.Screen name="index" options={{ animation: 'none' }} />
          <Stack.Protected guard={mode === 'learner'}>
            <Stack.Screen name="learner-mode" options={{ animation: 'fade', gestureEnabled: false }} />
          </Stack.Protected>
          <Stack.Protected guard={mode === 'signedOut'}>
            <Stack.Screen name="(auth)" options={{ animation: 'fade' }} />
          </Stack.Protected>
          <Stack.Protected guard={mode === 'securityReview'}>
            <Stack.Screen name="security-review" />
          </Stack.Protected>
          <Stack.Protected guard={mode === 'linkedReadOnly'}>
            <Stack.Screen name="linked-home" options={{ animation: 'fade' }} />
          </Stack.Protected>
          <Stack.Protected guard={mode === 'caregiver'}>
            <Stack.Screen name="(account)" options={{ animation: 'fade' }} />
          </Stack.Protected>
          <Stack.Protected guard={mode === 'caregiver' || mode === 'linkedEditing'}>
            {/* The full-screen back swipe of iOS 26 conflicts with the week selector's swipe. */}
            <Stack.Screen name="learner" options={{ fullScreenGestureEnabled: false }} />
          </Stack.Protected>
        </Stack>
      </LinkedPhoneLock>
      {mode === 'caregiver' && <AlertDelivery />}
      <AlertTapHandler />
    </ThemeProvider>
  );
}
