export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Trims `text` and cuts it to `maxLength` code points without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text.trim()).slice(0, maxLength).join('').trim();
}

/** Returns "1 note" or "3 notes". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
