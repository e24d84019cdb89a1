import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { contentStyles } from '@/components/layout/contentStyles';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/layout';
import { createStyleHook, useColors } from '@/hooks/useColors';

const REGULAR_MIN_WIDTH = 360;

interface TabBarProps extends BottomTabBarProps {
  /** The round button beside the tabs. */
  action: { label: string; onPress: () => void };
}

export function TabBar({ state, descriptors, navigation, insets, action }: TabBarProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isNarrow = useWindowDimensions().width < REGULAR_MIN_WIDTH;
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.gap) }]}
    >
      <LinearGradient colors={[`${colors.background}00`, colors.background]} locations={[0, 0.6]} style={styles.fade} />
      <View style={[contentStyles.column, styles.bar, isNarrow && styles.narrowBar]}>
        <GlassView style={[styles.capsule, !isLiquidGlassAvailable() && styles.solidCapsule]}>
          <View role="tablist" style={styles.tabs}>
            {state.routes.map((route, index) => {
              const { title = route.name, tabBarIcon } = descriptors[route.key]?.options ?? {};
              const isFocused = index === state.index;
              const color = isFocused ? 'accent' : 'textSecondary';
              return (
                <Touchable
                  key={route.key}
                  role="tab"
                  aria-label={title}
                  aria-selected={isFocused}
                  onPress={() => navigation.navigate(route.name, route.params)}
                  style={styles.tab}
                >
                  {tabBarIcon?.({ focused: isFocused, color: colors[color], size: 22 })}
                  <Text variant="tab" color={color} numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.2}>
                    {title}
                  </Text>
                </Touchable>
              );
            })}
          </View>
        </GlassView>
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <Icon name="add" size={32} color="onAccent" />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: spacing.small,
    pointerEvents: 'box-none',
  },
  fade: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
  bar: { flexDirection: 'row', gap: 10, paddingHorizontal: 16 },
  narrowBar: { gap: 6, paddingHorizontal: spacing.small },
  capsule: { flex: 1, height: sizes.tabBar, borderRadius: sizes.tabBar / 2 },
  solidCapsule: {
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.separator}, 0 6px 20px ${colors.shadow}`,
  },
  tabs: { flex: 1, flexDirection: 'row', paddingHorizontal: 6 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  action: {
    width: sizes.tabBar,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.tabBar / 2,
    backgroundColor: colors.accent,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
