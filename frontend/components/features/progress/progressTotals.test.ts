import { sumProgress } from './progressTotals';

it.each([
  [0, 0, 0],
  [0, 5, 0],
  [1, 300, 1],
  [2, 6, 33],
  [299, 300, 99],
  [5, 5, 100],
])('reports %i of %i cards as %i percent', (done_count, total_count, expectedPercent) => {
  expect(sumProgress([{ done_count, total_count }]).percent).toBe(expectedPercent);
});
