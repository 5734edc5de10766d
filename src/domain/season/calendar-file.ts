import { ICalAlarmRelatesTo, ICalAlarmType, ICalCalendar, type ICalEventData } from 'ical-generator';

import { addDays } from '../day';
import { MINUTE_MS } from '../instant';
import type { SeasonEvent } from './events';
import { closingTime, endOf, isDeadline, isRange, isSitting, koreaMoment, lastDay, startOf } from './when';

const HOUR_MS = 60 * MINUTE_MS;
const EVENING = '20:00';
const MORNING = '09:00';

export interface EventWords {
  readonly summary: string;
  readonly description: string;
  readonly location: string | null;
}

/** An event with a single time is that moment, and has no length. */
function momentOf(event: SeasonEvent): number | null {
  const only = event.time && event.endTime ? null : (event.time ?? event.endTime);
  return only && !isRange(event) ? koreaMoment(event.date, only) : null;
}

function spanOf(event: SeasonEvent): Pick<ICalEventData, 'start' | 'end' | 'allDay'> {
  if (!event.time && !event.endTime) {
    // The end of an all-day event is the day after its last.
    return { allDay: true, start: new Date(event.date), end: new Date(addDays(lastDay(event), 1)) };
  }
  const moment = momentOf(event);
  return { start: new Date(moment ?? startOf(event)), end: new Date(moment ?? endOf(event)) };
}

function alarmMoments(event: SeasonEvent): number[] {
  const eveOfStart = koreaMoment(addDays(event.date, -1), EVENING);
  if (isSitting(event)) return event.time ? [eveOfStart, startOf(event) - 3 * HOUR_MS] : [eveOfStart];
  if (!isDeadline(event)) return [koreaMoment(event.date, event.time ?? MORNING)];
  const lastCall = closingTime(event) ? endOf(event) - 3 * HOUR_MS : koreaMoment(lastDay(event), MORNING);
  return [...new Set([eveOfStart, koreaMoment(addDays(lastDay(event), -1), EVENING), lastCall])];
}

/** Times are written in UTC, which every calendar reads without a definition of Korea's zone. */
export function calendarFile(
  name: string,
  events: readonly SeasonEvent[],
  wordsOf: (event: SeasonEvent) => EventWords,
  now: number,
): string {
  const calendar = new ICalCalendar({ name, prodId: '//transfer-exam-study-planner//season//EN' });
  for (const event of events) {
    const start = momentOf(event) ?? startOf(event);
    calendar.createEvent({
      ...wordsOf(event),
      ...spanOf(event),
      id: `${event.key}@transfer-exam-study-planner`,
      stamp: new Date(now),
      // A calendar replaces an event that it knows only with one of a higher sequence.
      sequence: Math.floor(now / MINUTE_MS),
      alarms: alarmMoments(event).map((moment) => ({
        type: ICalAlarmType.display,
        relatesTo: ICalAlarmRelatesTo.start,
        trigger: (start - moment) / 1000,
      })),
    });
  }
  return `${calendar.toString()}\r\n`;
}
