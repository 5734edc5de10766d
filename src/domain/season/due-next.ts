import { type Day, daysBetween } from '../day';
import { isImminent, type SeasonEvent, upcoming } from './events';
import { isUndecided } from './standing';
import { isDeadline, isSitting, koreaDay, lastDay } from './when';

const PRESSING_DAYS = 3;

export interface DueNext {
  /** Within three days, the soonest first. */
  readonly pressing: readonly SeasonEvent[];
  readonly later: readonly SeasonEvent[];
  /** Further deadlines on their last day, which the first would otherwise hide. */
  readonly moreToday: number;
}

/** Nobody pays before the result is out. */
function awaitsResult({ kind, target }: SeasonEvent, today: Day): boolean {
  return (
    kind === 'register' &&
    isUndecided(target) &&
    target.dates.some((other) => other.kind === 'first' && other.date > today)
  );
}

/**
 * What Today shows: the next sitting, any other that is imminent, the next deadline, and today's results.
 * A waiting student may be called on any day of the additional offers.
 */
export function dueNext(events: readonly SeasonEvent[], now: number): DueNext {
  const today = koreaDay(now);
  const ahead = upcoming(events, now).filter((event) => !awaitsResult(event, today));
  const [deadline, ...laterDeadlines] = ahead.filter(isDeadline);
  const next = [ahead.find(isSitting), deadline];
  const isUnderWay = (event: SeasonEvent): boolean =>
    !isDeadline(event) && (event.date === today || (event.target.status === 'waiting' && event.date < today));
  const due = ahead.filter((event) => next.includes(event) || isImminent(event, now) || isUnderWay(event));
  const isPressing = (event: SeasonEvent): boolean =>
    daysBetween(today, isDeadline(event) ? lastDay(event) : event.date) <= PRESSING_DAYS;
  return {
    pressing: due.filter(isPressing),
    later: due.filter((event) => !isPressing(event)),
    moreToday: laterDeadlines.filter((event) => lastDay(event) === today).length,
  };
}
