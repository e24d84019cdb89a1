/** Counts as the server does; `String.length` counts an emoji as two. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** `formatCount(2, 'card')` returns "2 cards". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}
