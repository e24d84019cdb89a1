import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CheckMark } from '@/components/ui/CheckMark';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/colors';
import { radius, sizes } from '@/constants/layout';
import { createStyleHook, useColors } from '@/hooks/useColors';
import type { ProgressDay } from '@/services/api/generated';
import { formatDate, LONG_DATE_PATTERN } from '@/utils/dates';

import { sumProgress } from './progressTotals';

function getCellColors(percent: number): { background: ColorName; content: ColorName } {
  if (percent === 0) return { background: 'background', content: 'textSecondary' };
  if (percent === 100) return { background: 'success', content: 'onSuccess' };
  return { background: percent < 50 ? 'heatmapLow' : 'heatmapHigh', content: 'text' };
}

interface HeatmapCellProps {
  day: ProgressDay;
  isSelected: boolean;
  onPress: () => void;
}

/** One day. Besides its color, a finished day has a check mark and an unfinished one a bar. */
export function HeatmapCell({ day, isSelected, onPress }: HeatmapCellProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { doneCount, totalCount, percent } = sumProgress(day.routines);
  const { background, content } = getCellColors(percent);
  const status = totalCount === 0 ? 'nothing planned' : `${doneCount} of ${totalCount} done`;

  return (
    <Touchable
      role="radio"
      aria-label={`${formatDate(day.date, LONG_DATE_PATTERN)}, ${status}`}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.target, isSelected && styles.selectedTarget]}
    >
      <View style={[styles.cell, { backgroundColor: colors[background] }]}>
        <Text variant="badge" color={content} maxFontSizeMultiplier={1.5}>
          {formatDate(day.date, 'd')}
        </Text>
        {percent === 100 && <CheckMark size={10} />}
        {percent < 100 && totalCount > 0 && (
          <View style={styles.track}>
            <View style={[styles.fill, { width: `${percent}%` }]} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    padding: 1,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radius.tile,
  },
  selectedTarget: { borderColor: colors.accent },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 2,
    borderRadius: radius.tile - 3,
  },
  track: {
    width: 18,
    height: 4,
    marginVertical: 3,
    borderRadius: radius.round,
    backgroundColor: colors.heatmapTrack,
    overflow: 'hidden',
  },
  fill: { height: '100%', backgroundColor: colors.successText },
}));
