import * as v from 'valibot';

import { admissionCycle } from '@/domain/day';
import { schoolSchema } from '@/domain/schools/school';
import { naverLinks } from '@/domain/schools/site';
import { addCatalogueTarget } from '@/domain/targets/changes';
import { copySchedule } from '@/domain/targets/dates';
import { apply, dataWith } from '@tests/support/data';

import sources from '../../docs/catalogue-sources.json';
import { BUNDLED_SCHOOLS } from './source';

function repeated(values: string[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

test('ids, names and aliases each name one school', () => {
  expect(BUNDLED_SCHOOLS.length).toBeGreaterThanOrEqual(42);
  expect(repeated(BUNDLED_SCHOOLS.map(({ id }) => id))).toEqual([]);
  expect(repeated(BUNDLED_SCHOOLS.map(({ shortNameEn }) => shortNameEn))).toEqual([]);
  expect(
    repeated(BUNDLED_SCHOOLS.flatMap(({ name, nameEn, aliases }) => [name, nameEn, ...aliases])),
  ).toEqual([]);
});

describe.each(BUNDLED_SCHOOLS)('$id', (school) => {
  test('is well formed and clean, with its pin in Korea', () => {
    expect(v.parse(schoolSchema, school)).toEqual(school);
    expect(naverLinks(school, school.name, 'app').app).not.toBeNull();
  });

  test('has one schedule a year, whose dates lie in that cycle and can be copied', () => {
    expect(repeated(school.schedules.map(({ year }) => String(year)))).toEqual([]);
    for (const schedule of school.schedules) {
      const days = schedule.dates.flatMap(({ date, endDate }) => [date, endDate ?? date]);
      expect(new Set(days.map(admissionCycle))).toEqual(new Set([schedule.year]));
      apply(apply(dataWith({}), addCatalogueTarget('t', school)), copySchedule('t', schedule));
    }
  });

  test('has a source for each fact', () => {
    const facts = [
      'coordinates',
      'guidelineUrl',
      school.admissionHomeUrl && 'admissionHomeUrl',
      school.selection && 'selection',
      school.eligibility && 'eligibility',
      school.yearlyStats.length > 0 && 'yearlyStats',
      ...school.schedules.map(({ year }) => `schedule${year}`),
    ].filter(Boolean);
    const recorded: Record<string, string> = Reflect.get(sources.schools, school.id);
    expect(Object.keys(recorded)).toEqual(expect.arrayContaining(facts));
    const cited = Object.values(recorded).flatMap((text) => text.match(/(?<=\[)[a-z-]+(?=\])/g) ?? []);
    expect(Object.keys(sources.sources)).toEqual(expect.arrayContaining(cited));
  });
});
