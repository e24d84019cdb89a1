import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import type { LearnerSummary } from '@/services/api/generated';
import { countCodePoints } from '@/utils/text';

import { formatLearnerStatus } from './learnerStatus';

/** A longer nickname, or a larger text size, needs the space of the count, which then moves beside the bar. */
const INLINE_LIMITS = { nicknameLength: 10, fontScale: 1.2 };

export const LearnerCard = memo(function LearnerCard({ learner }: { learner: LearnerSummary }): ReactNode {
  const { id, nickname, avatar, done_count, total_count } = learner;
  const { fontScale } = useWindowDimensions();
  const isCountInline =
    countCodePoints(nickname) <= INLINE_LIMITS.nicknameLength && fontScale <= INLINE_LIMITS.fontScale;
  const status = formatLearnerStatus(learner);
  const count = (
    <View style={styles.count}>
      <Text variant="button">{`${done_count}/${total_count}`}</Text>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </View>
  );

  return (
    <Touchable
      aria-label={`${nickname}, ${status}, ${done_count} of ${total_count} cards done`}
      onPress={() => router.navigate(`/learner/${id}/today`)}
    >
      <Surface style={styles.card}>
        <View style={styles.line}>
          <Avatar symbolId={avatar} size={56} />
          <View style={styles.fill}>
            <Text variant="subheading">{nickname}</Text>
            <Text variant="caption" color="textSecondary">
              {status}
            </Text>
          </View>
          {isCountInline && count}
        </View>
        <View style={styles.line}>
          <View style={styles.fill}>
            <ProgressBar doneCount={done_count} totalCount={total_count} />
          </View>
          {!isCountInline && count}
        </View>
      </Surface>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: 14 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  fill: { flex: 1 },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
});
