import { useEffect, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { radius, sizes, spacing } from '@/constants/layout';
import { springConfig } from '@/constants/motion';
import { createStyleHook } from '@/hooks/useColors';
import { useTapThroughGuard } from '@/hooks/useTapThroughGuard';

import { contentStyles } from './contentStyles';

const ENTRY_OFFSET = 120;
const DISMISS_DISTANCE = 100;

interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Fills the screen's height and leaves scrolling to the children, for a virtualized list. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. iOS cannot present a modal while a sibling is
 * being dismissed: to go from one sheet to another, nest the second or swap the first one's content.
 */
export function Sheet({ title, onClose, footer, isFullHeight = false, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const backdropHandlers = useTapThroughGuard(() => onClose());
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withSpring(0, springConfig)), [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withSpring(0, springConfig));
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
    });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onClose()}
    >
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.backdrop, { paddingTop: insets.top + spacing.gap }]}
        >
          <Pressable accessible={false} tabIndex={-1} {...backdropHandlers} style={StyleSheet.absoluteFill} />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.panel, isFullHeight && styles.fill, { paddingBottom: insets.bottom }, offsetStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View style={contentStyles.column}>
                <View style={styles.grabber} />
                <View style={styles.header}>
                  <Text
                    role="heading"
                    variant="subheading"
                    numberOfLines={2}
                    maxFontSizeMultiplier={1.4}
                    style={styles.fill}
                  >
                    {title}
                  </Text>
                  <IconButton label="Close" icon="close" onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            {isFullHeight ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[contentStyles.column, contentStyles.scrollContent]}
              >
                {children}
              </ScrollView>
            )}
            {footer ? <View style={[contentStyles.column, styles.footer]}>{footer}</View> : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyleHook((colors) => ({
  fill: { flex: 1 },
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    borderTopLeftRadius: spacing.section,
    borderTopRightRadius: spacing.section,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.separator}`,
  },
  grabber: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: spacing.small,
    borderRadius: radius.round,
    backgroundColor: colors.separator,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, paddingVertical: spacing.small },
  footer: { gap: spacing.small, paddingTop: spacing.tiny, paddingBottom: spacing.gap },
}));
