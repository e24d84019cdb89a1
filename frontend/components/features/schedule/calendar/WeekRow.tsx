import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '@/constants/layout';

import { DAYS_PER_WEEK } from './weekdays';

/** Lays out seven controls. On a narrow phone it extends into the side padding, so each target keeps its size. */
export function WeekRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    minWidth: DAYS_PER_WEEK * sizes.touchTarget,
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
