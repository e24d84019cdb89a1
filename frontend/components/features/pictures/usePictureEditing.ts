import { useRef } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { FALLBACK_SYMBOL_ID } from '@/utils/symbols';

import type { PictureSource } from './Picture';
import { loadSymbolSuggestions } from './symbolSuggestions';

const SUGGESTION_DEBOUNCE_MS = 250;

/** A card or a reward. */
export interface CaptionedPicture extends PictureSource {
  text: string;
}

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
  onChange: (changes: Partial<CaptionedPicture>) => void,
): PictureEditing {
  const dispatch = useAppDispatch();
  const isChosen = useRef(false);
  // Not cancelled on unmount: a card whose sheet closes right after typing still gets its picture.
  const pendingEdit = useRef<{ previousValue: CaptionedPicture; timer: ReturnType<typeof setTimeout> }>(null);

  async function suggestPicture(previousValue: CaptionedPicture, text: string): Promise<void> {
    const edit = pendingEdit.current;
    const [[previousBestId], [bestId = null]] = await Promise.all([
      dispatch(loadSymbolSuggestions(previousValue.text)),
      dispatch(loadSymbolSuggestions(text)),
    ]);
    if (edit !== pendingEdit.current || isChosen.current) return;
    pendingEdit.current = null;
    if ([null, FALLBACK_SYMBOL_ID, previousBestId].includes(previousValue.symbol_id)) onChange({ symbol_id: bestId });
  }

  function changeText(text: string): void {
    onChange({ text });
    if (isChosen.current || value.image_id !== null) return;
    const previousValue = pendingEdit.current?.previousValue ?? { ...value };
    clearTimeout(pendingEdit.current?.timer);
    const timer = setTimeout(() => void suggestPicture(previousValue, text), SUGGESTION_DEBOUNCE_MS);
    pendingEdit.current = { previousValue, timer };
  }

  function choosePicture(picture: PictureSource): void {
    isChosen.current = true;
    onChange(picture);
  }

  async function regeneratePicture(): Promise<boolean> {
    const symbolIds = await dispatch(loadSymbolSuggestions(value.text));
    const visibleSymbolId = value.image_id === null ? value.symbol_id : null;
    const nextId = symbolIds[(symbolIds.findIndex((id) => id === visibleSymbolId) + 1) % symbolIds.length];
    if (nextId === undefined || nextId === visibleSymbolId) return false;
    choosePicture({ symbol_id: nextId, image_id: null });
    return true;
  }

  return { changeText, choosePicture, regeneratePicture };
}
