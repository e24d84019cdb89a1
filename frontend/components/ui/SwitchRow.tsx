import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { useColors } from '@/hooks/useColors';

import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'label' | 'description' | 'icon' | 'isDisabled'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <Row
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.label}
          value={isOn}
          disabled={isDisabled}
          onValueChange={onChange}
          trackColor={{ true: colors.success, false: colors.outline }}
          thumbColor={colors.switchThumb}
        />
      }
    />
  );
}
