import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LearnerHeader } from '@/components/features/learners/LearnerHeader';
import { useLearner } from '@/components/features/learners/useLearner';
import { OfflineNotice } from '@/components/features/requests/OfflineNotice';
import { QueryPlaceholder } from '@/components/features/requests/QueryPlaceholder';
import { TimeZoneNote } from '@/components/features/schedule/calendar/TimeZoneNote';
import { ListScreen } from '@/components/layout/ListScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';

import { ProgressBoard } from './ProgressBoard';
import { PROGRESS_DAY_COUNT } from './progressDays';
import { ProgressDaySection } from './ProgressDaySection';
import { useProgressDays } from './useProgressDays';

/** The list starts at the selected day, whose routines are expanded, and continues into the past. */
export function ProgressScreen(): ReactNode {
  const { learner, today } = useLearner();
  const { days, query } = useProgressDays();
  const [pickedDate, setPickedDate] = useState<string | null>(null);
  const [isExpandedByEntryId, setIsExpandedByEntryId] = useState<Record<string, boolean>>({});
  const selectedDate = days?.find(({ date }) => date === pickedDate)?.date ?? today;
  const hasRoutines = days !== undefined && days.some(({ routines }) => routines.length > 0);
  const visibleDays = hasRoutines
    ? days
        .filter(({ date, routines }) => date === selectedDate || (date < selectedDate && routines.length > 0))
        .reverse()
    : [];

  function selectDate(date: string): void {
    setPickedDate(date === today ? null : date);
    setIsExpandedByEntryId({});
  }

  const emptyState = (
    <EmptyState
      symbolId="seedling"
      title="No progress yet"
      message={`Schedule a routine, and each card that ${learner.nickname} checks shows up here.`}
      action={{
        label: 'New routine',
        icon: 'add',
        onPress: () => router.navigate(`/learner/${learner.id}/new-routine`),
      }}
    />
  );

  return (
    <ListScreen
      header={<LearnerHeader learner={learner} />}
      data={visibleDays}
      keyExtractor={({ date }) => date}
      initialNumToRender={3}
      renderItem={({ item: day }) => (
        <ProgressDaySection
          day={day}
          isEntryExpanded={(entryId) => isExpandedByEntryId[entryId] ?? day.date === selectedDate}
          onExpandedChange={(entryId, isExpanded) =>
            setIsExpandedByEntryId({ ...isExpandedByEntryId, [entryId]: isExpanded })
          }
        />
      )}
      onRefresh={query.refetch}
      ListHeaderComponent={
        <>
          <View style={styles.titleRow}>
            <Text role="heading" variant="title">
              Progress
            </Text>
            <Text variant="label" color="textSecondary">{`Last ${PROGRESS_DAY_COUNT} days`}</Text>
          </View>
          {days && <OfflineNotice />}
          {hasRoutines && (
            <>
              <ProgressBoard days={days} selectedDate={selectedDate} onSelect={selectDate} />
              <TimeZoneNote />
            </>
          )}
        </>
      }
      ListEmptyComponent={days ? emptyState : <QueryPlaceholder query={query} />}
    />
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
  },
});
