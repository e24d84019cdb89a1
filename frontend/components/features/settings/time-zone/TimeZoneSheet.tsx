import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useLearner } from '@/components/features/learners/useLearner';
import { ErrorNotice } from '@/components/features/requests/ErrorNotice';
import { QueryPlaceholder } from '@/components/features/requests/QueryPlaceholder';
import { contentStyles } from '@/components/layout/contentStyles';
import { Sheet } from '@/components/layout/Sheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/layout';
import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useNow';
import { useListTimeZonesQuery, useUpdateLearnerMutation } from '@/services/api/generated';
import { getDeviceTimeZone } from '@/utils/dates';

import { TimeZoneRow } from './TimeZoneRow';
import { searchTimeZones } from './timeZones';

export function TimeZoneSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { learner } = useLearner();
  const now = useNow();
  const query = useListTimeZonesQuery();
  const [updateLearner] = useUpdateLearnerMutation();
  const [searchText, setSearchText] = useState('');
  const matches = useMemo(() => searchTimeZones(query.data ?? [], searchText), [query.data, searchText]);
  const deviceTimeZone = getDeviceTimeZone();

  const selection = useAction(async (time_zone: string) => {
    await updateLearner({ id: learner.id, patchedUpdateLearnerRequest: { time_zone } }).unwrap();
    onClose();
  });

  function renderRow(name: string, description: string): ReactElement {
    return (
      <TimeZoneRow
        name={name}
        description={description}
        now={now}
        isSelected={name === learner.time_zone}
        isDisabled={selection.isRunning}
        onSelect={selection.runAction}
      />
    );
  }

  return (
    <Sheet title="Time zone" isFullHeight onClose={onClose}>
      <View style={[contentStyles.column, styles.rows, styles.search]}>
        <TextField
          label="City or country"
          placeholder="Search"
          hint="The time zone decides when a new day starts."
          value={searchText}
          onChangeText={setSearchText}
          autoCorrect={false}
          enterKeyHint="search"
        />
        <ErrorNotice error={selection.error} />
      </View>
      <FlatList
        data={matches}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => renderRow(item.name, [item.country, item.region].filter(Boolean).join(' · '))}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyles.column, contentStyles.scrollContent, styles.rows]}
        ListHeaderComponent={
          searchText.trim() === '' ? (
            <View style={styles.rows}>
              {renderRow(learner.time_zone, 'In use now')}
              {deviceTimeZone !== learner.time_zone && renderRow(deviceTimeZone, 'This phone’s time zone')}
              <SectionTitle>All time zones</SectionTitle>
            </View>
          ) : null
        }
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              symbolId="globe-showing-americas"
              title="No match"
              message="Try the country, or a big city nearby."
            />
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.small },
  search: { paddingBottom: spacing.gap },
});
