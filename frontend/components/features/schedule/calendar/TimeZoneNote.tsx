import type { ReactNode } from 'react';

import { useLearner } from '@/components/features/learners/useLearner';
import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/hooks/useNow';
import { formatDate, formatTime, getDeviceTimeZone, getZonedDateTime, getZonedTime } from '@/utils/dates';

/** Shows the learner's local time when it differs from this phone's. */
export function TimeZoneNote(): ReactNode {
  const { learner, today } = useLearner();
  const now = useNow();
  if (getZonedDateTime(now, learner.time_zone) === getZonedDateTime(now, getDeviceTimeZone())) return null;
  const localTime = `${formatDate(today, 'EEEE')}, ${formatTime(getZonedTime(now, learner.time_zone))}`;
  return (
    <Notice icon="earth" message={`Days and times are in ${learner.nickname}’s time zone, where it’s ${localTime}.`} />
  );
}
