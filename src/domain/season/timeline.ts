import { addDays, addMonths, admissionCycle, type Day, daysBetween, monthOf } from '../day';
import type { TargetSchool } from '../targets/schema';
import type { SeasonEvent } from './events';
import { lastDay } from './when';

const MARGIN_DAYS = 3;
/** Further off than this, today would squeeze the season into a corner. */
const TODAY_WITHIN_DAYS = 21;

export interface Timeline {
  readonly from: Day;
  readonly to: Day;
  readonly lanes: readonly { readonly target: TargetSchool; readonly events: readonly SeasonEvent[] }[];
  /** The days on which something starts or ends, in order. */
  readonly stops: readonly Day[];
}

/** One lane for each target that has dates in this cycle, or null when none has. */
export function timelineOf(
  targets: readonly TargetSchool[],
  events: readonly SeasonEvent[],
  today: Day,
): Timeline | null {
  const current = events.filter((event) => admissionCycle(lastDay(event)) >= admissionCycle(today));
  const stops = [...new Set(current.flatMap((event) => [event.date, lastDay(event)]))].sort();
  const [first] = stops;
  const last = stops.at(-1);
  if (first === undefined || last === undefined) return null;
  const showsToday = today < first && daysBetween(today, first) <= TODAY_WITHIN_DAYS;
  return {
    from: addDays(showsToday ? today : first, -MARGIN_DAYS),
    to: addDays(last, MARGIN_DAYS),
    lanes: targets
      .map((target) => ({ target, events: current.filter((event) => event.target.id === target.id) }))
      .filter((lane) => lane.events.length > 0),
    stops,
  };
}

/** The first days of the months within a span, evenly thinned to at most `most`. */
export function monthStarts(from: Day, to: Day, most: number): Day[] {
  const every = Math.ceil(daysBetween(from, to) / 30 / Math.max(1, most));
  const starts: Day[] = [];
  for (
    let month = addMonths(monthOf(addDays(from, -1)), 1);
    month <= monthOf(to);
    month = addMonths(month, every)
  ) {
    starts.push(`${month}-01`);
  }
  return starts;
}
