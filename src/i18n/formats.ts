import { type Day, type Month, weekday } from '@/domain/day';
import { joined } from '@/domain/joined';
import type { Language } from '@/domain/settings/schema';

import { i18n, useLanguage } from '.';
import { withSeparators } from './separators';

export interface Formats {
  /** 1월 10일 (토) */
  day(day: Day): string;
  /** 1월 10일 */
  shortDay(day: Day): string;
  /** 2026년 1월 10일 (토) */
  fullDay(day: Day): string;
  month(month: Month): string;
  shortMonth(month: Month): string;
  /** 0 is Monday. */
  weekday(index: number): string;
  /** 8시간 20분 */
  duration(minutes: number): string;
  /** With thousands separators and at most two decimals, unless fewer are asked for. */
  number(value: number, decimals?: number): string;
}

type DateFormats = Omit<Formats, 'duration' | 'number'>;

const KO_WEEKDAYS = [...'월화수목금토일'];
const EN_WEEKDAYS = 'Mon Tue Wed Thu Fri Sat Sun'.split(' ');
const EN_MONTHS =
  'January February March April May June July August September October November December'.split(' ');

const yearOf = (day: Day): string => day.slice(0, 4);
const monthNumber = (day: Day): number => Number(day.slice(5, 7));
const dateOf = (day: Day): number => Number(day.slice(8));

// Plain templates: a graph names every point on each redraw, and a pattern formatter made that slow.
const ko: DateFormats = {
  day: (day) => `${ko.shortDay(day)} (${ko.weekday(weekday(day))})`,
  shortDay: (day) => `${ko.shortMonth(day)} ${dateOf(day)}일`,
  fullDay: (day) => `${yearOf(day)}년 ${ko.day(day)}`,
  month: (month) => `${yearOf(month)}년 ${ko.shortMonth(month)}`,
  shortMonth: (month) => `${monthNumber(month)}월`,
  weekday: (index) => KO_WEEKDAYS[index] ?? '',
};

const en: DateFormats = {
  day: (day) => `${en.weekday(weekday(day))}, ${en.shortDay(day)}`,
  shortDay: (day) => `${dateOf(day)} ${en.shortMonth(day)}`,
  fullDay: (day) => `${en.day(day)} ${yearOf(day)}`,
  month: (month) => `${EN_MONTHS[monthNumber(month) - 1]} ${yearOf(month)}`,
  shortMonth: (month) => en.month(month).slice(0, 3),
  weekday: (index) => EN_WEEKDAYS[index] ?? '',
};

function formatsFor(language: Language): Formats {
  const t = i18n.getFixedT(language);
  return {
    ...{ ko, en }[language],
    duration: (total) => {
      const hours = Math.floor(total / 60);
      const minutes = total % 60;
      const parts = [
        hours > 0 && t('common.hours', { hours }),
        (minutes > 0 || hours === 0) && t('common.minutes', { minutes }),
      ];
      return joined(parts, ' ');
    },
    number: (value, decimals = 2) => withSeparators(Number(value.toFixed(decimals))),
  };
}

export const FORMATS = { ko: formatsFor('ko'), en: formatsFor('en') };

export function useFormats(): Formats {
  return FORMATS[useLanguage()];
}
