import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { radius, spacing } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';

// Rates are handled as whole percentages, because repeated steps of 0.1 accumulate rounding errors.
const MIN_PERCENT = 50;
const MAX_PERCENT = 150;
const STEP_PERCENT = 10;

function formatRate(rate: number): string {
  if (rate === 1) return 'Normal';
  return `${rate < 1 ? 'Slower' : 'Faster'} · ${rate}×`;
}

export function SpeechRateRow({ rate, onChange }: { rate: number; onChange: (rate: number) => void }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(rate * 100);
  return (
    <Row
      icon="speedometer"
      label="Speed"
      description={formatRate(rate)}
      trailing={
        <View style={styles.stepper}>
          <IconButton
            label="Slower"
            icon="remove"
            isDisabled={percent <= MIN_PERCENT}
            onPress={() => onChange(Math.max(MIN_PERCENT, percent - STEP_PERCENT) / 100)}
          />
          <IconButton
            label="Faster"
            icon="add"
            isDisabled={percent >= MAX_PERCENT}
            onPress={() => onChange(Math.min(MAX_PERCENT, percent + STEP_PERCENT) / 100)}
          />
        </View>
      }
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  stepper: {
    flexDirection: 'row',
    gap: spacing.tiny,
    padding: 2,
    marginVertical: -spacing.tiny,
    borderRadius: radius.round,
    backgroundColor: colors.separator,
  },
}));
