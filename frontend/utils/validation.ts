import * as z from 'zod/mini';

import { countCodePoints } from './text';

interface TextRule {
  minLength?: number;
  maxLength: number;
  /** Shown when the trimmed text is shorter than `minLength`. */
  tooShortMessage?: string;
}

/** Builds a form field schema that trims its text and counts code points. */
export function createTextSchema({ minLength = 0, maxLength, tooShortMessage }: TextRule): z.ZodMiniString<string> {
  return z.string().check(
    z.trim(),
    z.refine((text) => countCodePoints(text) >= minLength, tooShortMessage),
    z.refine((text) => countCodePoints(text) <= maxLength, `Use ${maxLength} characters or fewer.`),
  );
}
