import { getPreviousTileCenter, getStripOffset } from './stripGeometry';

const layout = { itemCount: 20, tileSize: 50, viewportWidth: 300 };

it.each([
  [0, 0],
  [1, 0],
  [10, 522],
  [19, 871],
])('scrolls card index %i into view at offset %i', (currentIndex, expectedOffset) => {
  expect(getStripOffset({ ...layout, currentIndex })).toBe(expectedOffset);
});

it('does not scroll a strip that fits', () => {
  expect(getStripOffset({ ...layout, itemCount: 4, currentIndex: 3 })).toBe(0);
});

it('locates the finished card at the left edge of a scrolled strip', () => {
  expect(getPreviousTileCenter({ ...layout, currentIndex: 10 })).toBe(25);
});
