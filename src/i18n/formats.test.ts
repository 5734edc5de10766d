import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';

import { dayRange, monthOf } from '@/domain/day';

import { FORMATS } from './formats';

test.each([
  ['ko', ko, 'M월 d일 (EEE)|M월 d일|yyyy년 M월 d일 (EEE)|yyyy년 M월|M월'],
  ['en', enUS, 'EEE, d MMM|d MMM|EEE, d MMM yyyy|MMMM yyyy|MMM'],
] as const)(
  'every day of a leap year is written in %s as date-fns writes it',
  (language, locale, pattern) => {
    const { day, shortDay, fullDay, month, shortMonth } = FORMATS[language];
    for (const date of dayRange('2028-01-01', '2028-12-31')) {
      const written = [
        day(date),
        shortDay(date),
        fullDay(date),
        month(monthOf(date)),
        shortMonth(monthOf(date)),
      ];
      expect(written.join('|')).toBe(format(new Date(`${date}T12:00`), pattern, { locale }));
    }
  },
);

test('durations and numbers read as students write them', () => {
  expect([0, 20, 480, 500].map(FORMATS.ko.duration)).toEqual(['0분', '20분', '8시간', '8시간 20분']);
  expect([70000, 72.5, 75.333].map((value) => FORMATS.ko.number(value))).toEqual(['70,000', '72.5', '75.33']);
});
