import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius } from '@/constants/layout';
import { springConfig } from '@/constants/motion';
import { createStyleHook } from '@/hooks/useColors';
import { formatDate, LONG_DATE_PATTERN, shiftDate } from '@/utils/dates';

import { DAYS_PER_WEEK, getWeekDates } from './weekdays';
import { WeekRow } from './WeekRow';

const SWIPE_ACTIVATION_DISTANCE = 15;
const WEEK_CHANGE_DISTANCE = 50;

export interface DateSelectionProps {
  selectedDate: string;
  today: string;
  onSelect: (date: string) => void;
}

/** The seven days around `selectedDate`. A horizontal swipe selects the same weekday in the adjacent week. */
export function WeekSelector({ selectedDate, today, onSelect }: DateSelectionProps): ReactNode {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function shiftWeek(weekCount: number): void {
    onSelect(shiftDate(selectedDate, weekCount * DAYS_PER_WEEK));
  }

  const swipeGesture = Gesture.Pan()
    .withTestId('week-swipe')
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > WEEK_CHANGE_DISTANCE) {
        scheduleOnRN(shiftWeek, -Math.sign(translationX));
        offset.set(-translationX);
      }
      offset.set(withSpring(0, springConfig));
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <Animated.View style={offsetStyle}>
        <WeekRow>
          {getWeekDates(selectedDate).map((date) => {
            const isSelected = date === selectedDate;
            const isToday = date === today;
            const labelParts = [formatDate(date, LONG_DATE_PATTERN), isToday && 'today', isSelected && 'selected'];
            return (
              <Touchable
                key={date}
                aria-label={labelParts.filter(Boolean).join(', ')}
                onPress={() => onSelect(date)}
                style={[styles.day, isSelected && styles.selectedDay]}
              >
                <Text variant="badge" color={isSelected ? 'accent' : 'textSecondary'} maxFontSizeMultiplier={1.5}>
                  {formatDate(date, 'EEEEE')}
                </Text>
                <Text variant="row" color={isSelected || isToday ? 'accent' : 'text'} maxFontSizeMultiplier={1.5}>
                  {formatDate(date, 'd')}
                </Text>
                {isToday && !isSelected && <View style={styles.todayMarker} />}
              </Touchable>
            );
          })}
        </WeekRow>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook((colors) => ({
  day: { flex: 1, maxWidth: 47, alignItems: 'center', gap: 2, paddingVertical: 9, borderRadius: radius.card },
  selectedDay: { backgroundColor: colors.accentTint },
  todayMarker: {
    position: 'absolute',
    bottom: 3,
    width: 4,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
