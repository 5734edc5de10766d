import { DATE_KINDS, type TargetSchool, type TargetStatus } from '../targets/schema';
import { type Dated, type EventKind, isPast } from './when';

const UP_TO_RESULT = ['apply', 'exam', 'stage1', 'interview', 'first'] as const;
const EVERYTHING = [...DATE_KINDS, 'checklist'] as const;

// Documents stay until the application is over, since originals are sent after an offer.
const SETTLED_KINDS: Record<TargetStatus, readonly EventKind[]> = {
  interested: [],
  applied: ['apply'],
  sat: ['apply', 'exam'],
  stage1: ['apply', 'exam', 'stage1'],
  waiting: [...UP_TO_RESULT, 'register'],
  offer: [...UP_TO_RESULT, 'extra'],
  lateOffer: [...UP_TO_RESULT, 'extra'],
  registered: [...UP_TO_RESULT, 'extra', 'register'],
  rejected: EVERYTHING,
  withdrawn: EVERYTHING,
};

/** Whether the target's status has made the date pointless. */
export function isSettled(dated: Dated, { status, dates }: TargetSchool): boolean {
  // Where stage 1 is a review of documents, the written exam comes after it.
  const examFollows =
    status === 'stage1' &&
    dated.kind === 'exam' &&
    dates.some(({ kind, date }) => kind === 'stage1' && date < dated.date);
  // A waiting student cannot pay with the first round, but may have to after an additional one.
  const paymentFollows =
    status === 'waiting' &&
    dated.kind === 'register' &&
    dates.some(({ kind, date }) => kind === 'extra' && date <= dated.date);
  return !examFollows && !paymentFollows && SETTLED_KINDS[status].includes(dated.kind);
}

/** Whether a first offer may still come, so that the fit has something to say. */
export function isUndecided({ status }: TargetSchool): boolean {
  return !SETTLED_KINDS[status].includes('first');
}

/** What the student has left out that could cost a deadline: the day to pay an offer, or whether they applied. */
export function missingStep(target: TargetSchool, now: number): 'payment' | 'application' | null {
  const { status, dates } = target;
  const ahead = dates.filter((date) => !isPast(date, now)).map(({ kind }) => kind);
  if (status === 'offer' || status === 'lateOffer') return ahead.includes('register') ? null : 'payment';
  const closed = dates.some(({ kind }) => kind === 'apply') && !ahead.includes('apply');
  return status === 'interested' && closed && ahead.length > 0 ? 'application' : null;
}
