import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/layout';
import { typography } from '@/constants/typography';
import { createStyleHook } from '@/hooks/useColors';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface PinKeypadProps {
  keyHeight: number;
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

export function PinKeypad({ keyHeight, isDisabled, onDigit, onDelete }: PinKeypadProps): ReactNode {
  const styles = useStyles();
  const rowStyle = [styles.row, { height: keyHeight }];

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Touchable
        key={digit}
        aria-label={digit}
        disabled={isDisabled}
        onPress={() => onDigit(digit)}
        style={[styles.key, styles.digitKey]}
      >
        <Text variant="sentence" maxFontSizeMultiplier={1.3} style={styles.digit}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={{ gap: keyHeight / 5 }}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits.join('')} style={rowStyle}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={rowStyle}>
        <View style={styles.key} />
        {renderDigitKey('0')}
        <Touchable aria-label="Delete last digit" disabled={isDisabled} onPress={onDelete} style={styles.key}>
          <Icon name="backspace-outline" size={28} />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.screen },
  key: { width: 80, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  digitKey: { backgroundColor: colors.surface },
  digit: { fontFamily: typography.rowLight.fontFamily, fontSize: 30 },
}));
