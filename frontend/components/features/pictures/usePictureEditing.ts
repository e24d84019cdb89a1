import { useRef } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { FALLBACK_SYMBOL_ID } from '@/utils/symbols';

import { isSamePicture, type CaptionedPicture, type CaptionedPictureUpdate } from './captionedPicture';
import type { PictureSource } from './Picture';
import { loadSymbolSuggestions } from './symbolSuggestions';

const SUGGESTION_DEBOUNCE_MS = 250;

interface PictureEditing {
  changeText: (text: string) => void;
  choosePicture: (picture: PictureSource) => void;
  /** Takes the next-best symbol for the text. Resolves to false when there is no other. */
  regeneratePicture: () => Promise<boolean>;
}

/**
 * Edits a text with its picture. The picture follows the text until the caregiver chooses one. A stored picture
 * counts as chosen when it is a photo, or a symbol other than the best suggestion for its text.
 */
export function usePictureEditing(
  value: CaptionedPicture,
  onChange: (update: CaptionedPictureUpdate) => void,
): PictureEditing {
  const dispatch = useAppDispatch();
  const isChosen = useRef(false);
  // Not cancelled on unmount: a card whose sheet closes right after typing still gets its picture.
  const pendingEdit = useRef<{ previousValue: CaptionedPicture; timer: ReturnType<typeof setTimeout> }>(null);

  /** Applies a symbol from a slow request, unless the text or picture no longer equals `expectedValue`. */
  function replaceSymbol(expectedValue: CaptionedPicture, symbolId: string | null): void {
    onChange((current) => {
      const isUnchanged = current.text === expectedValue.text && isSamePicture(current, expectedValue);
      return isUnchanged ? { ...current, symbol_id: symbolId, image_id: null } : current;
    });
  }

  async function suggestPicture(previousValue: CaptionedPicture, text: string): Promise<void> {
    const edit = pendingEdit.current;
    const [[previousBestId], [bestId = null]] = await Promise.all([
      dispatch(loadSymbolSuggestions(previousValue.text)),
      dispatch(loadSymbolSuggestions(text)),
    ]);
    if (edit !== pendingEdit.current || isChosen.current) return;
    pendingEdit.current = null;
    if ([null, FALLBACK_SYMBOL_ID, previousBestId].includes(previousValue.symbol_id)) {
      replaceSymbol({ ...previousValue, text }, bestId);
    }
  }

  function changeText(text: string): void {
    onChange((current) => ({ ...current, text }));
    // Removing a reward removes its chosen picture too.
    if (value.symbol_id === null) isChosen.current = false;
    if (isChosen.current || value.image_id !== null) return;
    const previousValue = pendingEdit.current?.previousValue ?? { ...value };
    clearTimeout(pendingEdit.current?.timer);
    const timer = setTimeout(() => void suggestPicture(previousValue, text), SUGGESTION_DEBOUNCE_MS);
    pendingEdit.current = { previousValue, timer };
  }

  function choosePicture(picture: PictureSource): void {
    isChosen.current = true;
    onChange((current) => ({ ...current, ...picture }));
  }

  async function regeneratePicture(): Promise<boolean> {
    const symbolIds = await dispatch(loadSymbolSuggestions(value.text));
    const visibleSymbolId = value.image_id === null ? value.symbol_id : null;
    const nextId = symbolIds[(symbolIds.findIndex((id) => id === visibleSymbolId) + 1) % symbolIds.length];
    if (nextId === undefined || nextId === visibleSymbolId) return false;
    isChosen.current = true;
    replaceSymbol(value, nextId);
    return true;
  }

  return { changeText, choosePicture, regeneratePicture };
}
