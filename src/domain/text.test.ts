import { searchMatcher } from './search';
import { cleanText, fitsLength, labelKey } from './text';

test('text is trimmed and composed', () => {
  expect(cleanText(` ${'영어'.normalize('NFD')}\n`)).toBe('영어');
});

test('labels compare without case or repeated spaces', () => {
  expect(labelKey(' Careless   Error')).toBe(labelKey('careless error'));
});

test('length counts characters as a reader sees them', () => {
  expect(fitsLength('👩‍👩‍👧'.repeat(30), 30)).toBe(true);
  expect(fitsLength('가'.repeat(31), 30)).toBe(false);
});

test.each([
  ['ㅎㅇㄷ', '한양대학교', true],
  ['한ㅇ', '한양대학교', true],
  ['ㅎㅇㄷ', '한국외대', false],
  ['선형 대수', '선형대수', true],
  ['선형대수', '선형 대수', true],
  ['HANYANG', 'Hanyang University', true],
  ['(erica', '한양대학교(ERICA)', true],
  ['a.c', 'abc', false],
  ['', '무엇이든', true],
])('searching %p in %p gives %p', (query, text, found) => expect(searchMatcher(query)(text)).toBe(found));
