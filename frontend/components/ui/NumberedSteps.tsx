import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';

import { Surface } from './Surface';
import { Text } from './Text';

export function NumberedSteps({ steps }: { steps: readonly string[] }): ReactNode {
  const styles = useStyles();
  return (
    <Surface role="list">
      {steps.map((step, index) => (
        <View key={step} accessible role="listitem" style={styles.step}>
          <View style={styles.marker}>
            <Text variant="label" color="accent" style={styles.number}>
              {index + 1}
            </Text>
          </View>
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
    </Surface>
  );
}

const useStyles = createStyleHook((colors) => ({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.gap },
  marker: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.small,
    borderRadius: radius.round,
    backgroundColor: colors.accentTint,
  },
  number: { fontVariant: ['tabular-nums'] },
  text: { flex: 1, paddingTop: 2 },
}));
