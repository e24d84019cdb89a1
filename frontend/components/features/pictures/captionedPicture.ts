import type { PictureSource } from './Picture';

/** A card or a reward. */
export interface CaptionedPicture extends PictureSource {
  text: string;
}

export type CaptionedPictureUpdate = (current: CaptionedPicture) => CaptionedPicture;

export function isSamePicture(first: PictureSource, second: PictureSource): boolean {
  return first.symbol_id === second.symbol_id && first.image_id === second.image_id;
}
