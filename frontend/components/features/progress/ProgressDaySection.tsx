import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLearner } from '@/components/features/learners/useLearner';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import type { ProgressDay } from '@/services/api/generated';
import { formatRelativeDate, LONG_DATE_PATTERN } from '@/utils/dates';

import { ProgressRoutineCard } from './ProgressRoutineCard';

interface ProgressDaySectionProps {
  day: ProgressDay;
  isEntryExpanded: (entryId: string) => boolean;
  onExpandedChange: (entryId: string, isExpanded: boolean) => void;
}

export function ProgressDaySection({ day, isEntryExpanded, onExpandedChange }: ProgressDaySectionProps): ReactNode {
  const { today } = useLearner();
  return (
    <View style={styles.section}>
      <SectionTitle>{formatRelativeDate(day.date, today, LONG_DATE_PATTERN)}</SectionTitle>
      {day.routines.map((routine) => (
        <ProgressRoutineCard
          key={routine.entry_id}
          date={day.date}
          routine={routine}
          isExpanded={isEntryExpanded(routine.entry_id)}
          onToggle={() => onExpandedChange(routine.entry_id, !isEntryExpanded(routine.entry_id))}
        />
      ))}
      {day.routines.length === 0 && (
        <Surface>
          <Text color="textSecondary">Nothing planned on this day.</Text>
        </Surface>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.small },
});
