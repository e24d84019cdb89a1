import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLearner } from '@/components/features/learners/useLearner';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { spacing } from '@/constants/layout';
import { useAdapters } from '@/hooks/useAdapters';
import { useNow } from '@/hooks/useNow';
import { getZonedTime } from '@/utils/dates';

import { formatStartTime } from '../scheduleText';

interface StartTimeRowProps {
  startTime: string | null;
  isDisabled?: boolean;
  onChange: (startTime: string | null) => void;
}

/** Picks or clears a time of day in the learner's time zone. */
export function StartTimeRow({ startTime, isDisabled, onChange }: StartTimeRowProps): ReactNode {
  const { learner } = useLearner();
  const { DateTimePicker } = useAdapters();
  const now = useNow();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmTime(time: string): void {
    setIsPickerOpen(false);
    onChange(time);
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Row
          icon="time"
          label="Start time"
          value={formatStartTime(startTime)}
          trailing={startTime === null ? undefined : null}
          isDisabled={isDisabled}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {startTime !== null && (
        <View style={styles.clearButton}>
          <IconButton
            label="Clear start time"
            icon="close-circle-outline"
            isDisabled={isDisabled}
            onPress={() => onChange(null)}
          />
        </View>
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title="Start time"
          value={startTime ?? getZonedTime(now, learner.time_zone)}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  clearButton: { marginLeft: -spacing.card, marginRight: spacing.tiny },
});
