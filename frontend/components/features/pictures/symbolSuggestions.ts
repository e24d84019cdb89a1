import {
  api,
  useSuggestSymbolsQuery,
  type SuggestSymbolsApiArg,
  type SymbolSuggestions,
} from '@/services/api/generated';
import type { AppThunk } from '@/store/types';
import { findSymbolLabel } from '@/utils/symbols';
import { searchSymbols } from '@/utils/symbolSearch';

const MAX_SUGGESTION_COUNT = 12;

function buildQueryArgument(text: string): SuggestSymbolsApiArg {
  return { suggestSymbolsRequest: { text: text.trim() } };
}

/** Keeps the symbols that this build can draw. Without a response, the local search ranks `text`. */
function getSuggestedIds(text: string, response: SymbolSuggestions | undefined): string[] {
  return (response?.symbol_ids ?? searchSymbols(text)).filter(findSymbolLabel).slice(0, MAX_SUGGESTION_COUNT);
}

/** Resolves to the symbol IDs for `text`, best first. */
export function loadSymbolSuggestions(text: string): AppThunk<Promise<string[]>> {
  return async (dispatch) => {
    if (text.trim() === '') return [];
    const request = api.endpoints.suggestSymbols.initiate(buildQueryArgument(text), { subscribe: false });
    return getSuggestedIds(text, (await dispatch(request)).data);
  };
}

/** Returns the symbol IDs for `text`, best first. */
export function useSymbolSuggestions(text: string): string[] {
  const { currentData } = useSuggestSymbolsQuery(buildQueryArgument(text), { skip: text.trim() === '' });
  return getSuggestedIds(text, currentData);
}
