import { symbolArtwork, symbolCategories } from '@/assets/symbols.generated';

export const FALLBACK_SYMBOL_ID = 'star';

const artworkBySymbolId = new Map(Object.entries(symbolArtwork));
const actionSymbolIds = new Set(
  symbolCategories.filter(({ source }) => source === 'original').flatMap(({ symbols }) => symbols.map(({ id }) => id)),
);

/** Returns SVG source. An ID from a newer catalog gets the fallback symbol. */
export function getSymbolArtwork(symbolId: string): string {
  return artworkBySymbolId.get(symbolId) ?? symbolArtwork[FALLBACK_SYMBOL_ID];
}

export function isActionSymbol(symbolId: string): boolean {
  return actionSymbolIds.has(symbolId);
}
