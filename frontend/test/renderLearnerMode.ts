import { fireEvent, screen } from '@testing-library/react-native';

import type { TestStoreOptions } from './createTestStore';
import { buildEntry, buildLearner, buildSync } from './factories';
import { advanceTime, renderApp } from './renderApp';

interface LearnerModeOptions extends TestStoreOptions {
  entries?: object[];
  settings?: object;
}

export function renderLearnerMode({
  entries = [buildEntry()],
  settings,
  handlers,
  ...options
}: LearnerModeOptions = {}) {
  return renderApp('/', {
    session: 'learnerMode',
    handlers: { 'GET /sync': buildSync({ entries, learner: buildLearner(settings) }), ...handlers },
    ...options,
  });
}

export async function holdLock(durationMs = 2000) {
  const lock = screen.getByRole('button', { name: 'Caregiver lock' });
  fireEvent(lock, 'pressIn');
  await advanceTime(durationMs);
  fireEvent(lock, 'pressOut');
}

export async function enterDigits(digits: string) {
  for (const digit of digits) {
    fireEvent.press(screen.getByLabelText(digit));
    await advanceTime(0);
  }
  await advanceTime();
}
