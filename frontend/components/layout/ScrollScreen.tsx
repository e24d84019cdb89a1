import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { sizes } from '@/constants/layout';

import { Screen, useScrollContentStyle, type ScreenProps } from './Screen';

/** A footer taller than this fraction of the window stays behind the keyboard, to leave room for the input. */
const MAX_STICKY_FOOTER_FRACTION = 0.25;

/** A Screen for forms and static content. It keeps the footer and the focused input above the keyboard. */
export function ScrollScreen({ children, ...screenProps }: ScreenProps): ReactNode {
  const contentStyle = useScrollContentStyle();
  const [footerHeight, setFooterHeight] = useState(0);
  const isFooterSticky = footerHeight <= useWindowDimensions().height * MAX_STICKY_FOOTER_FRACTION;
  return (
    <Screen
      {...screenProps}
      isFooterSticky={isFooterSticky}
      onFooterLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      <KeyboardAwareScrollView
        bottomOffset={sizes.button + (isFooterSticky ? footerHeight : 0)}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}
