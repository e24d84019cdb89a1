import { getFittedTileSize, getPreviousTileCenter, getStripOffset } from './stripGeometry';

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

it('keeps the full tile size in a row that fits', () => {
  expect(getFittedTileSize(5, 350, 58)).toBe(58);
});

it.each([
  [292, 46, 43],
  [350, 58, 53],
  [390, 58, 50],
])('ends an overflowing row of width %i on half a tile', (rowWidth, maxTileSize, expectedTileSize) => {
  expect(getFittedTileSize(8, rowWidth, maxTileSize)).toBe(expectedTileSize);
});

it('locates the finished card at the left edge of a scrolled strip', () => {
  expect(getPreviousTileCenter({ ...layout, currentIndex: 10 })).toBe(25);
});
