import { fsrs, Rating } from 'ts-fsrs';

import { type Change, editRow } from '../data/change';
import { rowById } from '../data/table';
import { addDays, type Day, daysBetween } from '../day';
import { wallDay } from '../instant';
import { Problem } from '../problem';
import { type Mistake, SOLVES_TO_RESOLVE } from './schema';

export type Answer = 'solved' | 'missed';
type Review = NonNullable<Mistake['review']>;

// Whole days only: solving a question again minutes after seeing its answer proves nothing.
const scheduler = fsrs({ enable_short_term: false, enable_fuzz: false });
// Getting the question wrong was itself the first review.
const FIRST_MISS = scheduler.next_state(null, 0, Rating.Again);

export function reviewAfter({ review, createdAt }: Mistake, answer: Answer, today: Day): Review {
  const elapsed = Math.max(1, daysBetween(review?.answeredOn ?? wallDay(createdAt), today));
  const solved = answer === 'solved';
  const memory = scheduler.next_state(review ?? FIRST_MISS, elapsed, solved ? Rating.Good : Rating.Again);
  return {
    ...memory,
    answeredOn: today,
    dueOn: addDays(today, scheduler.next_interval(memory.stability, elapsed)),
    streak: solved ? Math.min(SOLVES_TO_RESOLVE, (review?.streak ?? 0) + 1) : 0,
  };
}

export function answerMistake(id: string, answer: Answer): Change {
  return (data, { today }) => {
    const mistake = rowById(data.mistakes, id);
    if (!mistake) return new Problem('missingReference');
    const review = reviewAfter(mistake, answer, today);
    return editRow(data, 'mistakes', id, { review, resolved: review.streak === SOLVES_TO_RESOLVE });
  };
}
