import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLearner } from '@/components/features/learners/useLearner';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';

import type { DayEntry } from './dayEntries';
import { EntryHeading } from './EntryHeading';
import { formatScheduleSummary } from '../scheduleText';

interface WaitingEntryCardProps {
  entry: DayEntry;
  onReview: () => void;
  onOpenOptions: () => void;
}

/** A scheduled routine that has no approved snapshot yet. */
export function WaitingEntryCard({ entry, onReview, onOpenOptions }: WaitingEntryCardProps): ReactNode {
  const { learner } = useLearner();
  const summary = formatScheduleSummary(entry);
  return (
    <View>
      <Touchable aria-label={`${entry.title}, waiting for review, ${summary}`} onPress={() => onReview()}>
        <Surface>
          <View style={styles.heading}>
            <EntryHeading title={entry.title} caption={summary} badge={<Badge label="Waiting for review" />} />
          </View>
          <View style={styles.footer}>
            <Text variant="caption" color="textSecondary" style={styles.hint}>
              {`${learner.nickname} can’t see this yet`}
            </Text>
            <View style={styles.link}>
              <Text variant="label" color="accent">
                Review
              </Text>
              <Icon name="chevron-forward" size={16} color="accent" />
            </View>
          </View>
        </Surface>
      </Touchable>
      <View style={styles.optionsButton}>
        <IconButton label={`Options for ${entry.title}`} icon="ellipsis-horizontal" onPress={onOpenOptions} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingRight: 36 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  hint: { flex: 1 },
  link: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  optionsButton: { position: 'absolute', top: 16, right: spacing.small },
});
