import { useState, type ReactNode } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStyleHook, useColors } from '@/hooks/useColors';
import { PIN_LENGTH } from '@/utils/pin';

import { PinKeypad } from './PinKeypad';

const FULL_LAYOUT_MIN_HEIGHT = 780;

interface PinPadProps {
  title: string;
  icon?: IconName;
  hint?: string;
  error?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  footer?: ReactNode;
  onComplete: (pin: string) => void;
  onClose: () => void;
}

/** A full screen that collects one PIN at a time. */
export function PinPad({
  title,
  icon = 'lock-closed',
  hint,
  error,
  isDisabled = false,
  isLoading = false,
  footer,
  onComplete,
  onClose,
}: PinPadProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isCompact = useWindowDimensions().height < FULL_LAYOUT_MIN_HEIGHT;
  const [digits, setDigits] = useState('');

  useAnnouncement(error);

  function appendDigit(digit: string): void {
    const pin = digits + digit;
    setDigits(pin.length < PIN_LENGTH ? pin : '');
    if (pin.length === PIN_LENGTH) onComplete(pin);
  }

  return (
    <ScrollScreen header={<ScreenHeader dismissal="close" onDismiss={onClose} />} footer={footer}>
      <View style={styles.content}>
        {!isCompact && (
          <View style={styles.icon}>
            <Icon name={icon} size={32} color="accent" />
          </View>
        )}
        <Text role="heading" variant={isCompact ? 'subheading' : 'heading'} isCentered maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <View accessible role="img" aria-label={`${digits.length} of ${PIN_LENGTH} digits entered`} style={styles.dots}>
          {isLoading ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            Array.from({ length: PIN_LENGTH }, (_, index) => (
              <View key={index} style={[styles.dot, index < digits.length && styles.filledDot]} />
            ))
          )}
        </View>
        <Text
          variant="label"
          color={error === undefined ? 'textSecondary' : 'accent'}
          isCentered
          style={styles.message}
        >
          {error ?? hint}
        </Text>
        <PinKeypad
          keyHeight={isCompact ? 58 : 80}
          isDisabled={isDisabled || isLoading}
          onDigit={appendDigit}
          onDelete={() => setDigits(digits.slice(0, -1))}
        />
      </View>
    </ScrollScreen>
  );
}

const useStyles = createStyleHook((colors) => ({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.gap },
  icon: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accentTint,
  },
  dots: { height: 28, flexDirection: 'row', alignItems: 'center', gap: spacing.card },
  dot: { width: 16, height: 16, borderRadius: radius.round, borderWidth: 2, borderColor: colors.textSecondary },
  filledDot: { borderColor: colors.text, backgroundColor: colors.text },
  // Two lines are reserved, so that the keys stay in position when a message appears.
  message: { minHeight: 38 },
}));
