import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Completion, SyncEntry } from '@/services/api/generated';
import type { LearnerActivityState } from '@/store/slices/learnerActivitySlice';
import { getZonedDate, getZonedDateTime, shiftDate } from '@/utils/dates';
import { compareCheckTimes, getEntriesOnDate } from '@/utils/progress';

import { getRoutineState, type RoutineState } from './routineState';

const IDLE_TIMEOUT_MS = 30 * 60_000;
const OVERDUE_AFTER_MS = 3 * 60 * 60_000;

// A check changes one entry, so the day's other routines are not derived again.
const getCachedRoutineState = weakMapMemoize(getRoutineState);

export type LearnerView = {
  /** Today's routines, in order. */
  dayRoutines: RoutineState[];
} & (
  | { kind: 'card'; routine: RoutineState }
  | { kind: 'reward'; routine: FinishedRoutine; nextEntryId: string | undefined }
  | { kind: 'waiting'; routine: RoutineState; startTime: string }
  | { kind: 'allDone' }
  | { kind: 'empty' | 'outsideCache' }
);

type FinishedRoutine = RoutineState & { finishingCompletion: Completion };

interface LearnerViewInput extends LearnerActivityState {
  now: number;
  timeZone: string;
  entries: readonly SyncEntry[];
  windowEnd: string;
}

function isFinished(routine: RoutineState): routine is FinishedRoutine {
  return routine.finishingCompletion !== null;
}

function isRecentlyActive({ lastActivityAt }: RoutineState, now: number): boolean {
  return now - lastActivityAt < IDLE_TIMEOUT_MS;
}

/** Checking yesterday's card in the morning is a caregiver's correction, not a routine in progress. */
function isActiveSinceItsDate(routine: RoutineState, { now, timeZone }: LearnerViewInput): boolean {
  let activeSince = now;
  for (const activityTime of routine.activityTimes) {
    if (activeSince - activityTime < IDLE_TIMEOUT_MS) activeSince = activityTime;
  }
  return activeSince < now && getZonedDate(activeSince, timeZone) === routine.entry.date;
}

/** Wall-clock milliseconds since the start time: negative before it, and -Infinity for an untimed routine. */
function getMsSinceStartTime({ entry }: RoutineState, wallClock: string): number {
  if (entry.start_time === null) return -Infinity;
  return Date.parse(`${wallClock}Z`) - Date.parse(`${entry.date}T${entry.start_time}Z`);
}

function isStartTimeReached(routine: RoutineState, wallClock: string): boolean {
  return getMsSinceStartTime(routine, wallClock) >= 0;
}

function isDue(routine: RoutineState, wallClock: string): boolean {
  return routine.entry.start_time === null || routine.lastActivityAt > 0 || isStartTimeReached(routine, wallClock);
}

/** True when `routine` is more than OVERDUE_AFTER_MS late and a later start time has passed. */
function isSuperseded(routine: RoutineState, dayRoutines: RoutineState[], wallClock: string): boolean {
  const elapsedMs = getMsSinceStartTime(routine, wallClock);
  return (
    elapsedMs > OVERDUE_AFTER_MS &&
    dayRoutines.some(
      (other) => isStartTimeReached(other, wallClock) && getMsSinceStartTime(other, wallClock) < elapsedMs,
    )
  );
}

function hasBecomeDueSince(routine: RoutineState, instant: number, { now, timeZone }: LearnerViewInput): boolean {
  const wallClock = getZonedDateTime(now, timeZone);
  if (!isDue(routine, wallClock)) return false;
  if (Math.max(routine.lastActivityAt, Date.parse(routine.entry.created_at)) > instant) return true;
  return isStartTimeReached(routine, wallClock) && !isStartTimeReached(routine, getZonedDateTime(instant, timeZone));
}

function findOpenReward(routines: RoutineState[], input: LearnerViewInput): FinishedRoutine | undefined {
  const lastFinished = routines
    .filter(isFinished)
    .sort((first, second) => compareCheckTimes(first.finishingCompletion, second.finishingCompletion))
    .at(-1);
  if (!lastFinished || input.dismissedRewardIds.includes(lastFinished.finishingCompletion.id)) return undefined;

  const finishedAt = Date.parse(lastFinished.finishingCompletion.checked_at);
  const isReplaced = routines.some((routine) => !isFinished(routine) && hasBecomeDueSince(routine, finishedAt, input));
  return isReplaced ? undefined : lastFinished;
}

/** Decides what Learner mode shows. */
export function getLearnerView(input: LearnerViewInput): LearnerView {
  const wallClock = getZonedDateTime(input.now, input.timeZone);
  const today = getZonedDate(input.now, input.timeZone);
  const getRoutinesOn = (date: string): RoutineState[] =>
    getEntriesOnDate(input.entries, date).map((entry) => getCachedRoutineState(entry, input.manualStarts));
  const dayRoutines = getRoutinesOn(today);
  const overnightRoutines = getRoutinesOn(shiftDate(today, -1)).filter((routine) =>
    isActiveSinceItsDate(routine, input),
  );
  const routines = [...overnightRoutines, ...dayRoutines];

  const [inProgress] = routines
    .filter((routine) => !isFinished(routine) && isRecentlyActive(routine, input.now))
    .sort((first, second) => second.lastActivityAt - first.lastActivityAt);
  const remaining = dayRoutines.filter(
    (routine) => !isFinished(routine) && !isSuperseded(routine, dayRoutines, wallClock),
  );
  const current = inProgress ?? remaining.find((routine) => isDue(routine, wallClock));
  const [upcoming] = remaining;

  const rewarded = findOpenReward(routines, input);
  if (rewarded) return { kind: 'reward', routine: rewarded, nextEntryId: (current ?? upcoming)?.entry.id, dayRoutines };
  if (current) return { kind: 'card', routine: current, dayRoutines };
  if (upcoming?.entry.start_time) {
    return { kind: 'waiting', routine: upcoming, startTime: upcoming.entry.start_time, dayRoutines };
  }
  if (dayRoutines.length > 0) return { kind: 'allDone', dayRoutines };
  return { kind: today > input.windowEnd ? 'outsideCache' : 'empty', dayRoutines };
}
