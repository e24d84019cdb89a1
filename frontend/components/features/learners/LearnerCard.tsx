import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import type { LearnerSummary } from '@/services/api/generated';

import { formatLearnerStatus } from './learnerStatus';

export const LearnerCard = memo(function LearnerCard({ learner }: { learner: LearnerSummary }): ReactNode {
  const { id, nickname, avatar, done_count, total_count } = learner;
  const status = formatLearnerStatus(learner);
  return (
    <Touchable
      aria-label={`${nickname}, ${status}, ${done_count} of ${total_count} cards done`}
      onPress={() => router.navigate(`/learner/${id}/today`)}
    >
      <Surface style={styles.card}>
        <View style={styles.summary}>
          <Avatar symbolId={avatar} size={60} />
          <View style={styles.texts}>
            <View style={styles.nameLine}>
              <Text variant="subheading" style={styles.nickname}>
                {nickname}
              </Text>
              <View style={styles.count}>
                <Text variant="button">{`${done_count}/${total_count}`}</Text>
                <Icon name="chevron-forward" size={18} color="textSecondary" />
              </View>
            </View>
            <Text variant="caption" color="textSecondary">
              {status}
            </Text>
          </View>
        </View>
        <ProgressBar doneCount={done_count} totalCount={total_count} />
      </Surface>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: 14 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1, gap: 2 },
  nameLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.small },
  nickname: { flexGrow: 1, flexShrink: 1 },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
});
