import { useMemo } from 'react';

import { type Period, type Span, spanOf } from '@/domain/mistakes/period';

import { useToday } from './use-clock';
import { useSetting } from './use-data';

/** The bounds of a period that ends today. They move on when the day does. */
export function useSpan(period: Period): Span {
  const today = useToday();
  const dayStartHour = useSetting('dayStartHour');
  return useMemo(() => spanOf(period, today, dayStartHour), [period, today, dayStartHour]);
}
