import { useMemo, type ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatTime, getZonedTime } from '@/utils/dates';

import { formatTimeZoneName, isTimeZoneSupported } from './timeZones';

interface TimeZoneRowProps {
  name: string;
  description: string;
  now: number;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: (name: string) => void;
}

export function TimeZoneRow({ name, description, now, isSelected, isDisabled, onSelect }: TimeZoneRowProps): ReactNode {
  const isSupported = useMemo(() => isTimeZoneSupported(name), [name]);
  return (
    <RowGroup>
      <Row
        label={formatTimeZoneName(name)}
        value={isSupported ? formatTime(getZonedTime(now, name)) : undefined}
        description={isSupported ? description : 'Not available on this phone'}
        leading={isSelected && <Icon name="checkmark-circle" size={24} color="successText" />}
        trailing={null}
        isDisabled={isDisabled || !isSupported}
        onPress={() => onSelect(name)}
      />
    </RowGroup>
  );
}
