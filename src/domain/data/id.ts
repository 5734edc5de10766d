/**
 * Two random 32-bit numbers as 14 letters and digits. Ids are most of what start-up reads, so they are shorter
 * than a UUID. In a table of 100,000 rows, the chance that any two are equal is under one in a billion.
 */
export function idFrom(words: Iterable<number>): string {
  return Array.from(words, (word) => word.toString(36).padStart(7, '0')).join('');
}
