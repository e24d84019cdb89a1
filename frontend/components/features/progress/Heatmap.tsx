import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getWeekDates, WEEKDAYS } from '@/components/features/schedule/calendar/weekdays';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import type { ProgressDay } from '@/services/api/generated';

import { HeatmapCell } from './HeatmapCell';

export interface HeatmapProps {
  /** Oldest first. */
  days: ProgressDay[];
  selectedDate: string;
  onSelect: (date: string) => void;
}

function getCalendarWeeks(days: ProgressDay[]): string[][] {
  const weeks: string[][] = [];
  for (const { date } of days) {
    if (!weeks.at(-1)?.includes(date)) weeks.push(getWeekDates(date));
  }
  return weeks;
}

/** Lays `days` out as a calendar, with one column for each weekday. */
export function Heatmap({ days, selectedDate, onSelect }: HeatmapProps): ReactNode {
  const dayByDate = new Map(days.map((day) => [day.date, day]));
  return (
    <View role="radiogroup" aria-label="Days">
      <View aria-hidden style={[styles.week, styles.weekdayInitials]}>
        {WEEKDAYS.map(({ name, initial }) => (
          <Text key={name} variant="badge" color="textSecondary" isCentered style={styles.column}>
            {initial}
          </Text>
        ))}
      </View>
      {getCalendarWeeks(days).map((weekDates) => (
        <View key={weekDates[0]} style={styles.week}>
          {weekDates.map((date) => {
            const day = dayByDate.get(date);
            return (
              <View key={date} style={styles.column}>
                {day && <HeatmapCell day={day} isSelected={date === selectedDate} onPress={() => onSelect(date)} />}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekdayInitials: { marginBottom: spacing.tiny },
  column: { flex: 1 },
});
