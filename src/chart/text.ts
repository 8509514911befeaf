export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Trims `text` and cuts it to `maxLength` code points without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text.trim()).slice(0, maxLength).join('').trim();
}
