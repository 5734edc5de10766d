import { sum } from 'd3-array';

import type { Data } from '../data/data';
import { compareText } from '../data/order';
import { rowById } from '../data/table';
import { addDays, type Day } from '../day';
import { isWithin, monthsWithin, spanOf } from '../mistakes/period';
import type { Mistake } from '../mistakes/schema';
import { percentOf } from '../progress/roll-up';
import type { ProgressNode } from '../progress/schema';
import { topicOf } from '../progress/tree';
import type { Subject } from '../subjects/schema';
import { minutesIn, studiedBetween } from '../time/totals';

export const FOCUS_DAYS = 30;
export const FOCUS_MIN_HOURS = 5;
export const FOCUS_MIN_MISTAKES = 10;
/** Percentage points by which mistakes must outweigh hours before an area is singled out. */
const NOTABLE_GAP = 10;

export type FocusLevel = 'subjects' | 'topics';
export type FocusData = Pick<Data, 'subjects' | 'progressNodes' | 'studySessions' | 'mistakes'>;

export interface FocusArea {
  readonly id: string;
  readonly name: string;
  readonly subject: Subject;
  readonly timePercent: number;
  readonly mistakePercent: number;
}

export interface Focus {
  /** The most neglected first. */
  readonly areas: readonly FocusArea[];
  readonly neglected: FocusArea | null;
  readonly minutes: number;
  readonly mistakes: number;
}

interface Load {
  readonly subject: Subject;
  readonly topic: ProgressNode | undefined;
  minutes: number;
  mistakes: number;
}

function gapOf(area: FocusArea): number {
  return area.mistakePercent - area.timePercent;
}

/**
 * Sets each area's share of recent study time against its share of recent mistakes. By topic, both shares are
 * of the records that have a topic, since time with none is unknown and not zero. Null with too little data.
 */
export function focusOf(data: FocusData, level: FocusLevel, today: Day, dayStartHour: number): Focus | null {
  const from = addDays(today, 1 - FOCUS_DAYS);
  const loads = new Map<string, Load>();
  const add = (
    { subjectId, nodeId }: Pick<Mistake, 'subjectId' | 'nodeId'>,
    field: 'minutes' | 'mistakes',
    amount: number,
  ): void => {
    const subject = rowById(data.subjects, subjectId);
    const topic = level === 'topics' ? topicOf(data.progressNodes, nodeId) : undefined;
    if (!subject || subject.archived || (level === 'topics' && (!topic || topic.outOfScope))) return;
    const { id } = topic ?? subject;
    const load = loads.get(id) ?? { subject, topic, minutes: 0, mistakes: 0 };
    load[field] += amount;
    loads.set(id, load);
  };

  for (const studied of studiedBetween(data.studySessions, from, today, dayStartHour)) {
    add(studied.session, 'minutes', minutesIn([studied]));
  }
  const span = spanOf(FOCUS_DAYS, today, dayStartHour);
  for (const month of monthsWithin(data.mistakes, span)) {
    month.forEach((mistake) => isWithin(mistake.createdAt, span) && add(mistake, 'mistakes', 1));
  }

  const minutes = sum(loads.values(), (load) => load.minutes);
  const mistakes = sum(loads.values(), (load) => load.mistakes);
  if (loads.size < 2 || minutes < FOCUS_MIN_HOURS * 60 || mistakes < FOCUS_MIN_MISTAKES) return null;

  const areas = [...loads]
    .map(([id, load]) => ({
      id,
      name: load.topic?.title ?? load.subject.name,
      subject: load.subject,
      timePercent: percentOf({ share: load.minutes / minutes, done: load.minutes, total: minutes }),
      mistakePercent: percentOf({ share: load.mistakes / mistakes, done: load.mistakes, total: mistakes }),
    }))
    .sort((a, b) => gapOf(b) - gapOf(a) || compareText(a.name, b.name));
  return { areas, neglected: areas.find((area) => gapOf(area) >= NOTABLE_GAP) ?? null, minutes, mistakes };
}
