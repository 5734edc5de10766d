import { addDays, type Day, daysBetween } from '../day';
import { exact } from '../numbers';
import { percentOf, type WeightedLeaf } from './roll-up';

const PACE_DAYS = 28;
const PACE_MIN_TICK_DAYS = 3;
const PACE_MIN_SPAN = 7;
const HORIZON_DAYS = 730;
const TREND_STEPS = 26;

export interface Pace {
  readonly kind: 'pace';
  /** The length of the period that it was measured over. */
  readonly days: number;
  readonly perWeek: number;
  readonly left: number;
  /** Null when it is too far off to mean anything. */
  readonly finishOn: Day | null;
}

interface TooLittle {
  readonly kind: 'tooLittle';
  /** The further days with a tick that a pace needs. With none left, it needs a week to have passed. */
  readonly tickDaysNeeded: number;
}

export type Forecast = Pace | TooLittle | { readonly kind: 'finished' };

/** The day of each tick up to today, earlier passes included. An imported tick may have no day. */
function tickDays(leaves: readonly WeightedLeaf[], today: Day): Day[] {
  const days: Day[] = [];
  for (const { leaf } of leaves) {
    for (const { doneOn } of leaf.done ? [...leaf.earlierTicks, leaf] : leaf.earlierTicks) {
      if (doneOn !== null && doneOn <= today) days.push(doneOn);
    }
  }
  return days;
}

function earliest(days: readonly Day[], today: Day): Day {
  return days.reduce((first, day) => (day < first ? day : first), today);
}

export function forecast(leaves: readonly WeightedLeaf[], today: Day): Forecast {
  const left = leaves.filter(({ leaf }) => !leaf.done).length;
  if (left === 0 && leaves.length > 0) return { kind: 'finished' };

  const ticks = tickDays(leaves, today);
  // The first day's ticks catch up on months of earlier work, so the pace is measured from its end.
  const days = Math.min(PACE_DAYS, daysBetween(earliest(ticks, today), today));
  const start = addDays(today, -days);
  const recent = ticks.filter((day) => day > start);
  const tickDaysNeeded = Math.max(0, PACE_MIN_TICK_DAYS - new Set(recent).size) + Number(ticks.length === 0);
  if (days < PACE_MIN_SPAN || tickDaysNeeded > 0) return { kind: 'tooLittle', tickDaysNeeded };

  const daysLeft = Math.ceil((left * days) / recent.length);
  const finishOn = daysLeft > HORIZON_DAYS ? null : addDays(today, daysLeft);
  return { kind: 'pace', days, perWeek: (recent.length * 7) / days, left, finishOn };
}

/** The items a week that would finish on the eve of an exam. Null when under a week is left. */
export function weeklyPaceFor(left: number, today: Day, exam: Day): number | null {
  const days = daysBetween(today, exam) - 1;
  return days < 7 ? null : Math.ceil((left * 7) / days);
}

export interface TrendPoint {
  readonly day: Day;
  readonly percent: number;
}

function wasDone({ leaf }: WeightedLeaf, day: Day): boolean {
  const by = (doneOn: Day | null): boolean => doneOn === null || doneOn <= day;
  return (
    (leaf.done && by(leaf.doneOn)) ||
    leaf.earlierTicks.some(({ doneOn, clearedOn }) => by(doneOn) && day < clearedOn)
  );
}

/** Overall progress through today's syllabus, at even steps up to today. Empty until ticks span two days. */
export function trend(leaves: readonly WeightedLeaf[], today: Day, percentNow: number): TrendPoint[] {
  const ticks = tickDays(leaves, today);
  if (new Set(ticks).size < 2) return [];
  const span = daysBetween(earliest(ticks, today), today);
  const step = Math.ceil(span / TREND_STEPS);
  const steps = Math.floor(span / step);

  const past = Array.from({ length: steps }, (_, index) => {
    const day = addDays(today, (index - steps) * step);
    const done = leaves.filter((leaf) => wasDone(leaf, day));
    // Summed weights drift from 1, which a finished syllabus must show exactly.
    const share = exact(done.reduce((sum, { weight }) => sum + weight, 0));
    return { day, percent: percentOf({ share, done: done.length, total: leaves.length }) };
  });
  return [...past, { day: today, percent: percentNow }];
}
