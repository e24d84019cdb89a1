import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/layout';
import { useAdapters } from '@/hooks/useAdapters';
import { formatDate, formatRelativeDate } from '@/utils/dates';

import { getWeekDates } from './weekdays';
import { WeekSelector, type DateSelectionProps } from './WeekSelector';

/** The selected day's title, with the date picker and the week selector. */
export function DateHeading({ selectedDate, today, onSelect }: DateSelectionProps): ReactNode {
  const { DateTimePicker } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isCurrentYear = formatDate(selectedDate, 'yyyy') === formatDate(today, 'yyyy');
  const dateLabel = formatDate(selectedDate, isCurrentYear ? 'MMM d' : 'MMM d, yyyy');

  function confirmDate(date: string): void {
    setIsPickerOpen(false);
    onSelect(date);
  }

  return (
    <View style={styles.container}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title">
          {formatRelativeDate(selectedDate, today, 'EEEE')}
        </Text>
        <Touchable
          aria-label={`${dateLabel}, choose a date`}
          onPress={() => setIsPickerOpen(true)}
          style={styles.dateButton}
        >
          <Text variant="row" color="accent">
            {dateLabel}
          </Text>
          <Icon name="chevron-down" size={16} color="accent" />
        </Touchable>
      </View>
      <WeekSelector selectedDate={selectedDate} today={today} onSelect={onSelect} />
      {!getWeekDates(selectedDate).includes(today) && (
        <Button label="Back to today" variant="plain" icon="today-outline" isCompact onPress={() => onSelect(today)} />
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title="Choose a date"
          value={selectedDate}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.small },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', justifyContent: 'space-between' },
  dateButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingTop: 14,
  },
});
