import type { ReactNode } from 'react';

import { CheckMark } from '@/components/ui/CheckMark';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';

import { useLearnerLayout } from '../useLearnerLayout';

const labelByKind = { done: 'Done', start: 'Start now', next: 'Next' };

interface LargeButtonProps {
  kind: keyof typeof labelByKind;
  onPress: () => void;
}

export function LargeButton({ kind, onPress }: LargeButtonProps): ReactNode {
  const styles = useStyles();
  const { buttonHeight } = useLearnerLayout();
  const fontSize = Math.round(buttonHeight / 3);
  return (
    <Touchable
      aria-label={labelByKind[kind]}
      onPress={onPress}
      style={[styles.button, kind === 'done' && styles.doneButton, { height: buttonHeight }]}
    >
      {kind === 'done' && <CheckMark size={fontSize} />}
      {kind === 'start' && <Icon name="play" size={fontSize} color="successText" />}
      <Text
        variant="sentence"
        color={kind === 'done' ? 'onSuccess' : 'text'}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {labelByKind[kind]}
      </Text>
      {kind === 'next' && <Icon name="arrow-forward" size={fontSize} />}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    width: '100%',
    maxWidth: 760,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  doneButton: { borderWidth: 0, backgroundColor: colors.success },
}));
