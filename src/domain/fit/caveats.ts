import { admissionCycle, type Day, daysBetween } from '../day';
import { isAhead } from '../exams/records';
import type { ExamRecord } from '../exams/schema';
import { type Caveat, RESULTS_USED } from './reading';
import type { Reference } from './references';

// Academies hold a mock each month, so 60 days is two that were missed.
const STALE_DAYS = 60;
const OLD_DAYS = 180;
const OLD_YEARS = 3;

/** Each series is in order, and the weakest of them sets the caveat. */
export function scoreCaveats(series: readonly (readonly ExamRecord[])[], today: Day): Caveat[] {
  const ageAt = (index: number): number =>
    Math.max(...series.map((exams) => daysBetween(exams.at(index)?.date ?? today, today)));
  const caveats: Caveat[] = series.some((exams) => exams.length < RESULTS_USED) ? [{ what: 'thin' }] : [];
  const [newest, oldest] = [ageAt(-1), ageAt(0)];
  if (newest > STALE_DAYS) caveats.push({ what: 'staleScores', days: newest });
  else if (oldest > OLD_DAYS) caveats.push({ what: 'oldScore', days: oldest });
  if (series.flat().some(({ date }) => isAhead(date, today))) caveats.push({ what: 'futureScore' });
  return caveats;
}

export function isOldYear(year: number, today: Day): boolean {
  return admissionCycle(today) - year > OLD_YEARS;
}

/** For figures that stand in for the paper that the student will sit. */
export function ageCaveats({ year }: Reference, all: readonly Reference[], today: Day): Caveat[] {
  const latest = all[0]?.year ?? year;
  const caveats: Caveat[] = latest > year ? [{ what: 'skippedYear', year, skipped: latest }] : [];
  return isOldYear(year, today) ? [...caveats, { what: 'oldFigures', year }] : caveats;
}

export function estimateCaveats(used: readonly Reference[]): Caveat[] {
  return used.some(({ sdEstimated }) => sdEstimated) ? [{ what: 'estimatedSd' }] : [];
}
