import { symbolArtwork, symbolCategories } from '@/assets/symbols.generated';

export const FALLBACK_SYMBOL_ID = 'do-next-step';

const artworkBySymbolId = new Map(Object.entries(symbolArtwork));
const actionSymbolIds = new Set(
  symbolCategories.filter(({ source }) => source === 'original').flatMap(({ symbols }) => symbols.map(({ id }) => id)),
);
const labelBySymbolId = new Map(symbolCategories.flatMap(({ symbols }) => symbols.map(({ id, label }) => [id, label])));

/** Returns SVG source. An ID from a newer catalog gets the fallback symbol. */
export function getSymbolArtwork(symbolId: string): string {
  return artworkBySymbolId.get(symbolId) ?? symbolArtwork[FALLBACK_SYMBOL_ID];
}

export function isActionSymbol(symbolId: string): boolean {
  return actionSymbolIds.has(symbolId);
}

/** Returns undefined for an ID from a newer catalog. */
export function findSymbolLabel(symbolId: string): string | undefined {
  return labelBySymbolId.get(symbolId);
}
