import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DAYS_PER_WEEK } from '@/components/features/schedule/calendar/weekdays';
import { Surface } from '@/components/ui/Surface';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/layout';

import { Heatmap, type HeatmapProps } from './Heatmap';
import { sumProgress } from './progressTotals';

const HEATMAP_INSET = 15;
/** Below this window width the heatmap gives up its inset for larger touch targets. */
const MIN_INSET_WINDOW_WIDTH = DAYS_PER_WEEK * sizes.touchTarget + 2 * (HEATMAP_INSET + spacing.screen);

function Statistic({ value, label }: { value: string | number; label: string }): ReactNode {
  return (
    <View accessible role="group" aria-label={`${value} ${label}`} style={styles.statistic}>
      <Text variant="heading">{value}</Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

/** The totals of `days`, above their heatmap. */
export function ProgressBoard(props: HeatmapProps): ReactNode {
  const isNarrow = useWindowDimensions().width < MIN_INSET_WINDOW_WIDTH;
  const { percent, rewardCount } = sumProgress(props.days.flatMap(({ routines }) => routines));
  const activeDayCount = props.days.filter(({ routines }) => sumProgress(routines).doneCount > 0).length;
  return (
    <Surface style={styles.board}>
      <View style={styles.statistics}>
        <Statistic value={`${percent}%`} label="cards done" />
        <Statistic value={rewardCount} label={rewardCount === 1 ? 'reward' : 'rewards'} />
        <Statistic value={activeDayCount} label={activeDayCount === 1 ? 'active day' : 'active days'} />
      </View>
      <View style={{ paddingHorizontal: isNarrow ? 6 : HEATMAP_INSET }}>
        <Heatmap {...props} />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  board: { gap: 16, paddingHorizontal: 0, paddingBottom: HEATMAP_INSET },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap, paddingHorizontal: spacing.card },
  statistic: { flexGrow: 1 },
});
