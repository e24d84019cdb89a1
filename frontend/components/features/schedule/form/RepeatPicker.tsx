import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useColors';

import { WEEKDAYS } from '../calendar/weekdays';
import { WeekRow } from '../calendar/WeekRow';
import { formatRepeatDays, REPEAT_PRESETS } from '../scheduleText';

interface RepeatPickerProps {
  repeatDays: number[];
  onChange: (repeatDays: number[]) => void;
}

export function RepeatPicker({ repeatDays, onChange }: RepeatPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      <SectionTitle>Repeat every week on</SectionTitle>
      <WeekRow>
        {WEEKDAYS.map(({ isoWeekday, name, initial }) => {
          const isSelected = repeatDays.includes(isoWeekday);
          const otherDays = repeatDays.filter((day) => day !== isoWeekday);
          return (
            <Touchable
              key={isoWeekday}
              role="checkbox"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => onChange(isSelected ? otherDays : [...otherDays, isoWeekday])}
              style={[styles.circle, isSelected && styles.selectedCircle]}
            >
              <Text variant="row" color={isSelected ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.5}>
                {initial}
              </Text>
            </Touchable>
          );
        })}
      </WeekRow>
      <ChipGroup>
        {REPEAT_PRESETS.map((preset) => {
          const isSelected = preset.label === formatRepeatDays(repeatDays);
          return (
            <Chip
              key={preset.label}
              label={preset.label}
              isWide
              variant={isSelected ? 'selected' : 'outlined'}
              onPress={() => onChange(isSelected ? [] : preset.repeatDays)}
            />
          );
        })}
      </ChipGroup>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.background,
    backgroundColor: colors.surface,
  },
  selectedCircle: { backgroundColor: colors.accent },
}));
