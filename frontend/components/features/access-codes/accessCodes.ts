export const INVITE_CODE_LENGTH = 6;
export const LINK_CODE_LENGTH = 8;
/** Must match backend/apps/core/credentials.py. */
const CODE_ALPHABET = '34679ACDEFGHJKMNPRTWXY';

export function splitCode(code: string): [string, string] {
  return [code.slice(0, code.length / 2), code.slice(code.length / 2)];
}

/** `formatCode('ACD346')` returns "ACD-346". */
export function formatCode(code: string): string {
  return splitCode(code).join('-');
}

/** Ignores case, full-width forms, spaces and punctuation. */
export function normalizeCode(text: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
}

/** Returns the code in a pasted message, or null. The last match wins, since an invitation names the learner first. */
export function findCodeInMessage(text: string, codeLength: number): string | null {
  const groupPattern = `[${CODE_ALPHABET}]{${codeLength / 2}}`;
  const codePattern = new RegExp(`^${groupPattern}-?${groupPattern}$`);
  const words = text.match(/\w+(?:-\w+)*/g) ?? [];
  return words.filter((word) => codePattern.test(word)).at(-1) ?? null;
}
