import type { Period } from '@/domain/time/periods';
import type { Formats } from '@/i18n/formats';

export function periodName({ from, to }: Period, formats: Formats): string {
  return from === to ? formats.day(from) : `${formats.shortDay(from)} – ${formats.shortDay(to)}`;
}
