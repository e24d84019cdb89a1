import type { ReactNode } from 'react';

import { radius, sizes } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconButton({ label, icon, onPress, isDisabled }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
}));
