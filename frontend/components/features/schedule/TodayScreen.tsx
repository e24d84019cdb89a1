import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';

import { AlertsOffer } from '@/components/features/alerts/AlertsOffer';
import { LinkedPhoneStatus } from '@/components/features/device-link/LinkedPhoneStatus';
import { LearnerHeader } from '@/components/features/learners/LearnerHeader';
import { useLearner } from '@/components/features/learners/useLearner';
import { VoiceNotice } from '@/components/features/learners/VoiceNotice';
import { StartLearnerModeButton } from '@/components/features/pin/StartLearnerModeButton';
import { OfflineNotice } from '@/components/features/requests/OfflineNotice';
import { QueryPlaceholder } from '@/components/features/requests/QueryPlaceholder';
import { ListScreen } from '@/components/layout/ListScreen';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';

import { DateHeading } from './calendar/DateHeading';
import { useSelectedDate } from './calendar/selectedDate';
import { TimeZoneNote } from './calendar/TimeZoneNote';
import { EmptyDay } from './EmptyDay';
import { isApprovedEntry, type DayEntry } from './entries/dayEntries';
import { EntryCard } from './entries/EntryCard';
import { EntrySheet } from './entries/EntrySheet';
import { UpdateCopyBanner } from './entries/UpdateCopyBanner';
import { useDayEntries } from './entries/useDayEntries';
import { WaitingEntryCard } from './entries/WaitingEntryCard';

export function TodayScreen(): ReactNode {
  const { learner, today } = useLearner();
  const { date, selectDate } = useSelectedDate();
  const { entries, query } = useDayEntries(date);
  const [openEntryId, setOpenEntryId] = useState<string | null>(null);
  const openEntry = entries?.find(({ id }) => id === openEntryId);

  function openRoutineEditor(entry: DayEntry): void {
    setOpenEntryId(null);
    router.navigate(`/learner/${learner.id}/routine/${entry.routine_id}`);
  }

  function renderEntry({ item: entry }: { item: DayEntry }): ReactElement {
    const openSheet = (): void => setOpenEntryId(entry.id);
    if (isApprovedEntry(entry)) return <EntryCard entry={entry} onPress={openSheet} />;
    return <WaitingEntryCard entry={entry} onReview={() => openRoutineEditor(entry)} onOpenOptions={openSheet} />;
  }

  const membersButton = (
    <Chip
      label="Members"
      icon="people"
      variant="filled"
      onPress={() => router.navigate(`/learner/${learner.id}/members`)}
    />
  );

  return (
    <>
      <ListScreen
        header={<LearnerHeader learner={learner} trailing={membersButton} />}
        data={entries}
        renderItem={renderEntry}
        onRefresh={query.refetch}
        ListHeaderComponent={
          <>
            <DateHeading selectedDate={date} today={today} onSelect={selectDate} />
            <StartLearnerModeButton learner={learner} />
            <OfflineNotice />
            <TimeZoneNote />
            <VoiceNotice />
            {entries?.filter(isApprovedEntry).map((entry) => (
              <UpdateCopyBanner key={entry.id} entry={entry} />
            ))}
          </>
        }
        ListEmptyComponent={entries ? <EmptyDay date={date} /> : <QueryPlaceholder query={query} rowCount={2} />}
        ListFooterComponent={
          <>
            <ChipGroup>
              <Chip
                label="Reuse past routine"
                icon="repeat"
                isWide
                onPress={() => router.navigate(`/learner/${learner.id}/reuse?date=${date}`)}
              />
              <Chip
                label="Link learner phone"
                icon="phone-portrait-outline"
                isWide
                onPress={() => router.navigate(`/learner/${learner.id}/link-phone`)}
              />
            </ChipGroup>
            <LinkedPhoneStatus />
            <AlertsOffer />
          </>
        }
      />
      {openEntry && (
        <EntrySheet
          entry={openEntry}
          onEditRoutine={() => openRoutineEditor(openEntry)}
          onClose={() => setOpenEntryId(null)}
        />
      )}
    </>
  );
}
