import { getChoseong } from 'es-hangul';

const INITIAL = /[ㄱ-ㅎ]/;
const FIRST_SYLLABLE = 0xac00;
const SYLLABLES_PER_INITIAL = 588;

const syllablesByInitial = new Map(
  Array.from({ length: 19 }, (_, index) => {
    const first = FIRST_SYLLABLE + index * SYLLABLES_PER_INITIAL;
    const range = `${String.fromCharCode(first)}-${String.fromCharCode(first + SYLLABLES_PER_INITIAL - 1)}`;
    return [getChoseong(String.fromCharCode(first)), range];
  }),
);

function characterPattern(character: string): string {
  if (INITIAL.test(character)) return `[${character}${syllablesByInitial.get(character) ?? ''}]`;
  return character.replace(/[.*+?^${}()|[\]\\]/, '\\$&');
}

/**
 * Matches regardless of case and spacing. A lone consonant (초성) stands for any syllable that starts
 * with it, so both `ㅎㅇㄷ` and the half-typed `한ㅇ` find 한양대.
 */
export function searchMatcher(query: string): (text: string) => boolean {
  const characters = [...query.normalize('NFC').replace(/\s+/g, '')];
  const pattern = new RegExp(characters.map(characterPattern).join('\\s*'), 'i');
  return (text) => pattern.test(text);
}
