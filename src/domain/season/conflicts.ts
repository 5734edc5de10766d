import { MINUTE_MS } from '../instant';
import type { SeasonEvent } from './events';
import { endOf, isRange, isSitting, lastDay, startOf } from './when';

const TIGHT_MINUTES = 120;

export interface Conflict {
  readonly kind: 'clash' | 'tight' | 'sameDay';
  readonly first: SeasonEvent;
  readonly second: SeasonEvent;
  /** The minutes between the two, when they are tight. */
  readonly gap: number | null;
}

function conflictOf(a: SeasonEvent, b: SeasonEvent): Conflict | null {
  if (lastDay(a) < b.date || lastDay(b) < a.date) return null;
  const [first, second] = startOf(b) < startOf(a) ? [b, a] : [a, b];
  const conflict = (kind: Conflict['kind'], gap: number | null = null): Conflict => ({
    kind,
    first,
    second,
    gap,
  });

  // A sitting given as a range falls on a day that is not known yet.
  if (!first.time || !second.time || isRange(first) || isRange(second)) return conflict('sameDay');
  if (first.time === second.time) return conflict('clash');
  if (!first.endTime) return conflict('sameDay');
  const gap = (startOf(second) - endOf(first)) / MINUTE_MS;
  if (gap < 0) return conflict('clash');
  if (gap < TIGHT_MINUTES) return conflict('tight', gap);
  return second.endTime ? null : conflict('sameDay');
}

/** How one exam or interview stands with other targets'. A target's own papers are timed to fit. */
export function conflictsWith(event: SeasonEvent, others: readonly SeasonEvent[]): Conflict[] {
  if (!isSitting(event)) return [];
  return others.flatMap(
    (other) => (isSitting(other) && other.target.id !== event.target.id && conflictOf(event, other)) || [],
  );
}

export function conflictsAmong(events: readonly SeasonEvent[]): Conflict[] {
  const sittings = events.filter(isSitting);
  return sittings.flatMap((event, index) => conflictsWith(event, sittings.slice(index + 1)));
}
