import { searchMatcher } from '../search';
import { namesOf } from './catalogue';
import type { School } from './school';

/** By name, English name, alias or 초성. A whole alias comes first: 성대 finds 성균관대 before 한성대. */
export function searchSchools(schools: readonly School[], query: string): School[] {
  const matches = searchMatcher(query);
  const typed = query.normalize('NFC').replace(/\s+/g, '');
  const isExact = ({ aliases }: School): boolean =>
    aliases.some((alias) => alias.length === typed.length && matches(alias));
  return schools
    .filter((school) => [...namesOf(school), school.shortNameEn, school.id].some(matches))
    .sort((a, b) => Number(isExact(b)) - Number(isExact(a)));
}
