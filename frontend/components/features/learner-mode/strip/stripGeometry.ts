export const STRIP_GAP = 8;
/** Room for the check badges, which extend past their tiles. */
export const STRIP_PADDING = 4;
const CURRENT_TILE_SCALE = 1.3;

export interface StripLayout {
  itemCount: number;
  currentIndex: number;
  tileSize: number;
  viewportWidth: number;
}

export function getCurrentTileSize(tileSize: number): number {
  return Math.round(tileSize * CURRENT_TILE_SCALE);
}

/**
 * Returns the tile size for a row of `tileCount` tiles, one of them current. A row that overflows ends on
 * half a tile: one that ends between two tiles would look complete.
 */
export function getFittedTileSize(tileCount: number, rowWidth: number, maxTileSize: number): number {
  if ((tileCount - 1) * (maxTileSize + STRIP_GAP) + getCurrentTileSize(maxTileSize) <= rowWidth) return maxTileSize;
  const partialTileCount = CURRENT_TILE_SCALE - 1 + 0.5;
  const wholeTileCount = Math.ceil((rowWidth - partialTileCount * maxTileSize) / (maxTileSize + STRIP_GAP));
  return Math.floor((rowWidth - wholeTileCount * STRIP_GAP) / (wholeTileCount + partialTileCount));
}

/** Returns the scroll offset that shows the previous tile, the current one and as many upcoming ones as fit. */
export function getStripOffset({ itemCount, currentIndex, tileSize, viewportWidth }: StripLayout): number {
  const contentWidth = (itemCount - 1) * (tileSize + STRIP_GAP) + getCurrentTileSize(tileSize) + STRIP_PADDING;
  return Math.max(0, Math.min((currentIndex - 1) * (tileSize + STRIP_GAP), contentWidth - viewportWidth));
}

/** Returns the horizontal center of the tile before the current one, from the strip's left edge. */
export function getPreviousTileCenter(layout: StripLayout): number {
  return (layout.currentIndex - 1) * (layout.tileSize + STRIP_GAP) + layout.tileSize / 2 - getStripOffset(layout);
}
