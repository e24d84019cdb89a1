import type { TestStoreOptions } from './createTestStore';
import { buildEntry, buildLearner, buildSync } from './factories';
import { renderApp } from './renderApp';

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
