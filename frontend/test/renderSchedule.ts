import { fireEvent, screen } from '@testing-library/react-native';

import type { TestStoreOptions } from './createTestStore';
import { buildEntry, buildLearner, buildSync, LEARNER_ID } from './factories';
import { advanceTime, renderApp } from './renderApp';

const SYNC_WINDOW_START = '2027-01-11';

interface ScheduleOptions extends TestStoreOptions {
  entries?: ReturnType<typeof buildEntry>[];
  settings?: object;
}

/** Renders one of the learner's screens over a server that lists and syncs the same `entries`. */
export function renderSchedule(
  screenPath: string,
  { entries = [buildEntry()], settings, handlers, ...options }: ScheduleOptions = {},
) {
  const learner = buildLearner(settings);
  const syncedEntries = entries.filter(({ date, snapshot }) => snapshot && date >= SYNC_WINDOW_START);
  return renderApp(`/learner/${LEARNER_ID}/${screenPath}`, {
    handlers: {
      [`GET /learners/${LEARNER_ID}`]: learner,
      'GET /sync': buildSync({ entries: syncedEntries, learner }),
      'GET /schedule': ({ params }) => entries.filter(({ date }) => date === params.date),
      ...handlers,
    },
    ...options,
  });
}

export async function confirmPickerValue(value: string) {
  fireEvent.changeText(screen.getByTestId('date-time-picker'), value);
  await advanceTime();
}
