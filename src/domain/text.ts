import { countGraphemes } from 'unicode-segmenter/grapheme';

export function cleanText(text: string): string {
  return text.normalize('NFC').trim();
}

/** Equal for labels that differ only in case or spacing. */
export function labelKey(text: string): string {
  return cleanText(text).replace(/\s+/g, ' ').toLowerCase();
}

/** Counts characters as a reader sees them, so that an emoji is one. */
export function fitsLength(text: string, limit: number): boolean {
  return text.length <= limit || countGraphemes(text) <= limit;
}
