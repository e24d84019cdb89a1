import type { ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { sizes } from '@/constants/layout';

import { Screen, useScrollContentStyle, type ScreenProps } from './Screen';

/** A Screen for forms and static content. It scrolls the focused input above the keyboard. */
export function ScrollScreen({ children, ...screenProps }: ScreenProps): ReactNode {
  const contentStyle = useScrollContentStyle();
  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        bottomOffset={sizes.button}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}
