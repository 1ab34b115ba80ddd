/** Counts code points, as the server does; `text.length` counts an emoji as two. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
