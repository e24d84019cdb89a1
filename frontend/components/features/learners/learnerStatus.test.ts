import { buildLearnerSummary } from '@/test/factories';

import { formatLearnerStatus } from './learnerStatus';

it.each([
  [{ total_count: 0 }, 'No tasks today'],
  [{ routine_count: 2, total_count: 8 }, '2 routines today'],
  [{ done_count: 2, total_count: 8, current_card_text: 'Dry your face' }, 'Now: Dry your face'],
  [{ done_count: 7, total_count: 8 }, '1 card to go'],
  [{ done_count: 8, total_count: 8 }, 'All done today'],
])('formats %j as "%s"', (progress, expectedStatus) => {
  expect(formatLearnerStatus(buildLearnerSummary(progress))).toBe(expectedStatus);
});
