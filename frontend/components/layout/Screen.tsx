import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';

import { contentStyles } from './contentStyles';

export interface ScreenProps {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content; holds the screen's main action. */
  footer?: ReactNode;
  children: ReactNode;
}

interface StickyFooterProps {
  /** Keeps the footer above the keyboard. */
  isFooterSticky?: boolean;
  onFooterLayout?: ViewProps['onLayout'];
}

/** The page frame: background, safe areas, header and footer. Under a tab bar, content extends behind it. */
export function Screen({
  header,
  footer,
  isFooterSticky = false,
  onFooterLayout,
  children,
}: ScreenProps & StickyFooterProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, padding]}>
      {header ? <View style={[contentStyles.column, styles.header]}>{header}</View> : null}
      <View style={styles.content}>{children}</View>
      {footer ? (
        <KeyboardStickyView
          enabled={isFooterSticky}
          offset={{ opened: insets.bottom }}
          onLayout={onFooterLayout}
          style={[contentStyles.column, styles.footer]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** Returns the content container style for a Screen's scroll view or list. */
export function useScrollContentStyle(): StyleProp<ViewStyle> {
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  return [contentStyles.column, contentStyles.scrollContent, { paddingBottom: spacing.screen + tabBarHeight }];
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingVertical: spacing.small },
  content: { flex: 1 },
  footer: {
    gap: spacing.small,
    paddingTop: spacing.small,
    paddingBottom: spacing.gap,
    backgroundColor: colors.background,
  },
}));
