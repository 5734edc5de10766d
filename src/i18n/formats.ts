import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';

import { addDays, type Day, type Month } from '@/domain/day';
import type { Language } from '@/domain/settings/schema';

import { i18n, useLanguage } from '.';
import { withSeparators } from './separators';

const PATTERNS = {
  ko: {
    day: 'M월 d일 (EEE)',
    short: 'M월 d일',
    full: 'yyyy년 M월 d일 (EEE)',
    month: 'yyyy년 M월',
    shortMonth: 'M월',
  },
  en: { day: 'EEE, d MMM', short: 'd MMM', full: 'EEE, d MMM yyyy', month: 'MMMM yyyy', shortMonth: 'MMM' },
};
const LOCALES = { ko, en: enUS };
const A_MONDAY = '2024-01-01';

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

function formatsFor(language: Language): Formats {
  const patterns = PATTERNS[language];
  const t = i18n.getFixedT(language);
  const write = (day: Day, pattern: string): string =>
    format(new Date(`${day}T12:00:00`), pattern, { locale: LOCALES[language] });
  return {
    day: (day) => write(day, patterns.day),
    shortDay: (day) => write(day, patterns.short),
    fullDay: (day) => write(day, patterns.full),
    month: (month) => write(`${month}-01`, patterns.month),
    shortMonth: (month) => write(`${month}-01`, patterns.shortMonth),
    weekday: (index) => write(addDays(A_MONDAY, index), 'EEE'),
    duration: (total) => {
      const hours = Math.floor(total / 60);
      const minutes = total % 60;
      const parts = [
        hours > 0 && t('common.hours', { hours }),
        (minutes > 0 || hours === 0) && t('common.minutes', { minutes }),
      ];
      return parts.filter(Boolean).join(' ');
    },
    number: (value, decimals = 2) => withSeparators(Number(value.toFixed(decimals))),
  };
}

const FORMATS = { ko: formatsFor('ko'), en: formatsFor('en') };

export function useFormats(): Formats {
  return FORMATS[useLanguage()];
}
